import { BackgroundTaskResult } from 'expo-background-task';
import {
  notificationById,
  optionsByTaskName,
  runRegisteredTask,
} from './support/backgroundModules';
import {
  loadEntryPointInBackground,
  QUEUED_INSPECTION_COUNT,
  queueWorkInEarlierProcess,
} from './support/backgroundStart';
import { connectNetwork } from './support/nativeRequests';

test('the task refreshes an expired token and drains the queue with no screen mounted', async () => {
  const { server, countRequests } = await queueWorkInEarlierProcess();
  expect([...optionsByTaskName.values()]).toEqual([{ minimumInterval: 15 }]);
  expect([...notificationById.values()]).toMatchObject([{ trigger: { type: 'timeInterval' } }]);
  server.expireAccessTokens();
  connectNetwork(server);
  const consoleError = jest.spyOn(console, 'error');

  loadEntryPointInBackground();
  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Success);

  expect(server.records.inspections.size).toBe(QUEUED_INSPECTION_COUNT);
  expect(server.records.photos.size).toBe(QUEUED_INSPECTION_COUNT);
  expect(countRequests('POST /auth/refresh')).toBe(1);
  expect(countRequests('GET /sync/changes')).toBeGreaterThan(0);
  expect(notificationById.size).toBe(0);
  expect(consoleError).not.toHaveBeenCalled();
});
