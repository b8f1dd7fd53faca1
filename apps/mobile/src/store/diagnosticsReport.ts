import countBy from 'lodash/countBy.js';
import type { SyncFailure } from '../database/syncItem';
import type { PlatformAdapters } from '../platform/adapters';
import type { SessionState, UserStores } from './sessionState';

/** Leaves out `detail`, which can quote the server's address or a record's text. */
function describeFailure(failure: SyncFailure | null): string {
  return failure ? [failure.kind, failure.code].filter(Boolean).join(' ') : 'none';
}

function describeSync(userStores: UserStores): string[] {
  const { connection, lastSyncAt, lastError, getPendingRecords } = userStores.sync.getState();
  const records = getPendingRecords();
  const countByDescription = countBy(
    records,
    (record) => `${record.entity}, ${record.state}, error: ${describeFailure(record.lastError)}`,
  );
  return [
    `Notifications: ${userStores.notifications.getState().permission}`,
    `Connection: ${connection}`,
    `Last sync: ${lastSyncAt ?? 'never'}`,
    `Last sync error: ${describeFailure(lastError)}`,
    `Pending records: ${records.length}`,
    ...Object.entries(countByDescription).map(([text, count]) => `  ${count} x ${text}`),
  ];
}

/** Technical text for whoever supports the app. It has no name, address, id or note. */
export function createDiagnosticsReport(adapters: PlatformAdapters, session: SessionState): string {
  const errorEntries = adapters.errorLog.getEntries();
  return [
    `Tallywalk ${adapters.appVersion}, ${adapters.systemName}`,
    `Device time: ${new Date(adapters.clock.getTimeMs()).toISOString()}`,
    `Clock offset: ${session.clockOffsetMs} ms`,
    `Free space: ${Math.round(adapters.documentFiles.getFreeByteCount() / 1e6)} MB`,
    `Session: ${session.needsSignIn ? 'expired' : (session.startErrorCode ?? session.phase)}`,
    ...(session.userStores ? describeSync(session.userStores) : []),
    `Logged errors: ${errorEntries.length}`,
    ...errorEntries.flatMap(({ at, count, code, errorName, frames }) => [
      `  ${at} ${count} x ${code}: ${errorName}`,
      ...frames.map((frame) => `    at ${frame}`),
    ]),
  ].join('\n');
}
