import attempt from 'lodash/attempt.js';
import isEqual from 'lodash/isEqual.js';
import partition from 'lodash/partition.js';
import type { KeyValueStore } from './storage';
import type { Clock, ErrorLog, ErrorLogEntry } from './system';

const ENTRIES_KEY = 'errors';
const MAX_ENTRY_COUNT = 50;
const MAX_FRAME_COUNT = 8;
const IDENTIFIER_PATTERN = /^\w{1,60}$/;
const FRAME_PATTERN = /^\s+at (?:async |new )?(?:([\w$.<>]+) \()?.*?(:\d+:\d+)\)?$/;

/** Leaves out the message, which can quote a note, a name or an address. */
function describeError(error: unknown): Pick<ErrorLogEntry, 'errorName' | 'frames'> {
  if (!(error instanceof Error)) return { errorName: typeof error, frames: [] };
  const names = [error.name, 'code' in error ? String(error.code) : ''];
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .flatMap((line) => FRAME_PATTERN.exec(line)?.slice(1).join('') ?? []);
  return {
    errorName: names.filter((name) => IDENTIFIER_PATTERN.test(name)).join(' '),
    frames: frames.slice(0, MAX_FRAME_COUNT),
  };
}

/** Keeps the latest errors. Never throws, because its callers are handling an error already. */
export function createStoredErrorLog(
  getStore: () => Pick<KeyValueStore, 'getString' | 'setString'>,
  clock: Pick<Clock, 'getTimeMs'>,
): ErrorLog {
  let entries: ErrorLogEntry[] | undefined;

  function getEntries(): ErrorLogEntry[] {
    if (entries) return entries;
    const stored = attempt(
      () => JSON.parse(getStore().getString(ENTRIES_KEY) ?? '[]') as ErrorLogEntry[],
    );
    return Array.isArray(stored) ? stored : [];
  }

  function logError(code: string, error: unknown): void {
    // eslint-disable-next-line no-console -- React Native forwards the console to the system log.
    console.error(code, error);
    const description = { code, ...describeError(error) };
    const [[repeatedEntry], otherEntries] = partition(getEntries(), ({ at, count, ...entry }) =>
      isEqual(entry, description),
    );
    const at = new Date(clock.getTimeMs()).toISOString();
    const count = (repeatedEntry?.count ?? 0) + 1;
    entries = [{ ...description, at, count }, ...otherEntries].slice(0, MAX_ENTRY_COUNT);
    attempt(() => getStore().setString(ENTRIES_KEY, JSON.stringify(entries)));
  }

  return { logError, getEntries };
}
