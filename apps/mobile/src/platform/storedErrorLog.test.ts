import { beforeEach, expect, test, vi } from 'vitest';
import { createMemoryDisk, createMemoryStorage } from '../../../../test/support/memoryStorage';
import { createStoredErrorLog } from './storedErrorLog';
import { systemClock } from './systemClock';

beforeEach(() => {
  const spy = vi.spyOn(console, 'error').mockImplementation(() => {});
  return () => spy.mockRestore();
});

function openLog(disk) {
  const { keyValueStorage } = createMemoryStorage(disk);
  return createStoredErrorLog(() => keyValueStorage.openStore('log', ''), systemClock);
}

test("keeps an error's type and frames over a restart, and none of its text", () => {
  const disk = createMemoryDisk();
  function saveNote() {
    const message = 'Ines wrote:\n    at Harbour (ines@example.org:1:2)';
    return Object.assign(new TypeError(message), { code: 'ERR_FILE' });
  }
  openLog(disk).logError('unexpected', saveNote());
  openLog(disk).logError('camera_failed', 'Ines');

  const entries = openLog(disk).getEntries();
  expect(entries).toMatchObject([{ code: 'camera_failed' }, { errorName: 'TypeError ERR_FILE' }]);
  expect(entries[1].frames[0]).toMatch(/^saveNote:\d+:\d+$/);
  expect(JSON.stringify(entries)).not.toMatch(/ines|harbour|\//i);
});

test('counts repeats, keeps the latest 50 errors, and works on a full disk', () => {
  const log = openLog({ ...createMemoryDisk(), isFull: true });
  const error = new Error();
  for (let index = 0; index < 70; index++) log.logError(`code_${Math.min(index, 60)}`, error);

  expect(log.getEntries()).toHaveLength(50);
  expect(log.getEntries()[0]).toMatchObject({ code: 'code_60', count: 10 });
});
