import { EventEmitter } from 'node:events';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';

type Queryable = PgDatabase<NodePgQueryResultHKT>;
type CommitEventName = 'emailQueued';

export interface CommitEventSource {
  /** Signals within this process. */
  commitEvents: EventEmitter<Record<CommitEventName, []>>;
}

/** Keyed by Drizzle's session, which a transaction shares with its savepoints. */
const emitBySession = new WeakMap<object, (eventName: CommitEventName) => void>();

/** Adds `commitEvents` to `db`. Each transaction emits its events on it once it has committed. */
export function addCommitEvents<Db extends Queryable>(db: Db): Db & CommitEventSource {
  const commitEvents: CommitEventSource['commitEvents'] = new EventEmitter();
  const runTransaction = db.transaction.bind(db);
  emitBySession.set(db._.session, (eventName) => commitEvents.emit(eventName));

  db.transaction = async (operation, config) => {
    const eventNames = new Set<CommitEventName>();
    const result = await runTransaction((transaction) => {
      emitBySession.set(transaction._.session, (eventName) => eventNames.add(eventName));
      return operation(transaction);
    }, config);
    for (const eventName of eventNames) commitEvents.emit(eventName);
    return result;
  };
  return Object.assign(db, { commitEvents });
}

/** Emits `eventName` when the transaction `db` commits, or at once if `db` is the pool. */
export function emitAfterCommit(db: Queryable, eventName: CommitEventName): void {
  emitBySession.get(db._.session)?.(eventName);
}
