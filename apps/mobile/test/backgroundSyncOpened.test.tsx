// A file of its own, because the entry point loads once in each.
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { systemClock } from '../src/platform/systemClock';
import { setAppState } from './support/appState';
import { notificationById, runRegisteredTask, tapNotification } from './support/backgroundModules';
import {
  loadEntryPointInBackground,
  QUEUED_INSPECTION_COUNT,
  queueWorkInEarlierProcess,
} from './support/backgroundStart';
import { connectNetwork } from './support/nativeRequests';

test('opening the app from its reminder halfway through the task sends each record once', async () => {
  const { server, countRequests } = await queueWorkInEarlierProcess();
  // The held request must not time out, however long the first render takes.
  jest.spyOn(systemClock, 'startTimer').mockReturnValue(() => {});
  let releaseReply;
  connectNetwork({
    async handleRequest(request) {
      const response = await server.handleRequest(request);
      if (countRequests('PUT') === 2 && !releaseReply) {
        await new Promise((resolve) => (releaseReply = resolve));
      }
      return response;
    },
  });
  const RootComponent = loadEntryPointInBackground();
  const task = runRegisteredTask();
  await waitFor(() => expect(releaseReply).toBeDefined());

  tapNotification([...notificationById.values()][0]);
  setAppState('active');
  render(<RootComponent />);
  await screen.findByRole('heading', { name: 'Sync and settings' });
  server.expireAccessTokens();
  releaseReply();
  await act(() => task);

  expect(countRequests('PUT')).toBe(QUEUED_INSPECTION_COUNT);
  // One upload meets the expired token.
  expect(countRequests('POST /photos')).toBe(QUEUED_INSPECTION_COUNT + 1);
  expect([countRequests('POST /auth/refresh'), notificationById.size]).toEqual([1, 0]);
});
