import attempt from 'lodash/attempt.js';
import maxBy from 'lodash/maxBy.js';
import type { KeyValueStore } from '../platform/storage';
import type { ErrorLog } from '../platform/system';
import {
  copyReplica,
  decodeValue,
  encodeValue,
  getChecksumTerm,
  getRevision,
  isValidKey,
  readReplicaState,
  type ReplicaState,
  type Trailer,
} from './replica';

/** Holds the trailer of a change that leaves no value to hold it, such as a deletion. */
const TRAILER_KEY = 'replica/trailer';

function writeTrailer(replica: KeyValueStore, trailer: Trailer): void {
  replica.setString(TRAILER_KEY, encodeValue('null', trailer));
}

/** The key that a change writes, and the one that it deletes. */
type ChangedKeys = [writtenKey: string, ...deletedKeys: string[]];

function getNextTrailer(state: ReplicaState, changedKeys: ChangedKeys): Trailer {
  const revision = state.revision + 1;
  const checksum = changedKeys.reduce(
    (sum, key) => sum - getChecksumTerm(key, getRevision(state.replica.getString(key))),
    state.checksum + getChecksumTerm(changedKeys[0], revision),
  );
  return { revision, checksum };
}

/** Gives `mirror` the later value of every key. Leaves `primary`, as 1.0.0 wrote it, unchanged. */
function mergeIntoMirror(primary: KeyValueStore, mirror: KeyValueStore): ReplicaState {
  for (const key of mirror.listKeys()) if (!isValidKey(key)) mirror.deleteKey(key);
  for (const key of primary.listKeys()) {
    const [text, mirrorText] = [primary.getString(key), mirror.getString(key)];
    if (text === undefined || text === mirrorText || !isValidKey(key)) continue;
    if (getRevision(text) >= getRevision(mirrorText)) mirror.setString(key, text);
  }
  writeTrailer(mirror, getNextTrailer(readReplicaState(mirror), [TRAILER_KEY]));
  return readReplicaState(mirror);
}

/** Returns the replica that holds every completed write, merging the two if neither does. */
function selectSource(primary: KeyValueStore, mirror: KeyValueStore, errorLog: ErrorLog) {
  // The mirror wins a tie, because the primary may have held a write that then failed.
  const states = [mirror, primary].map(readReplicaState);
  const latestRevision = Math.max(...states.map((state) => state.revision));
  // A replica that lacks only the latest write is intact: that write had not returned.
  const intactStates = states.filter(
    (state) => state.isConsistent && state.revision >= latestRevision - 1,
  );
  if (latestRevision > 0 && intactStates.length < states.length) {
    const message = `${intactStates.length} of 2 replicas are intact at revision ${latestRevision}`;
    errorLog.logError('replica_repaired', new Error(message));
  }
  return maxBy(intactStates, 'revision') ?? mergeIntoMirror(primary, mirror);
}

/**
 * A kill while MMKV compacts a file can empty it or roll it back, with no error. This writes each
 * change to `primary` and then to `mirror`, and to neither unless the other is complete.
 */
export function openMirroredStore(
  primary: KeyValueStore,
  mirror: KeyValueStore,
  errorLog: ErrorLog,
): KeyValueStore {
  let source = selectSource(primary, mirror, errorLog);
  let needsRepair = true;

  function repairReplica(): void {
    if (needsRepair) copyReplica(source.replica, source.replica === primary ? mirror : primary);
    needsRepair = false;
  }

  function writeReplicas(
    changedKeys: ChangedKeys,
    writeReplica: (replica: KeyValueStore, trailer: Trailer) => void,
  ): void {
    repairReplica();
    const trailer = getNextTrailer(source, changedKeys);
    try {
      writeReplica(primary, trailer);
      writeReplica(mirror, trailer);
    } catch (error) {
      // The caller reports the write as failed, so it is undone wherever the mirror allows that.
      const mirrorState = readReplicaState(mirror);
      const isUnchanged = mirrorState.isConsistent && mirrorState.revision === source.revision;
      source = isUnchanged ? mirrorState : readReplicaState(primary);
      needsRepair = true;
      attempt(repairReplica);
      throw error;
    }
    source = { ...source, ...trailer };
  }

  // A full disk must not keep the work from opening. The next write repeats the repair.
  attempt(repairReplica);

  return {
    getString(key) {
      const text = source.replica.getString(key);
      return text === undefined ? undefined : decodeValue(text).value;
    },
    setString: (key, value) =>
      writeReplicas([key], (replica, trailer) =>
        replica.setString(key, encodeValue(value, trailer)),
      ),
    deleteKey: (key) =>
      writeReplicas([TRAILER_KEY, key], (replica, trailer) => {
        replica.deleteKey(key);
        writeTrailer(replica, trailer);
      }),
    listKeys: () => source.replica.listKeys().filter((key) => key !== TRAILER_KEY),
  };
}
