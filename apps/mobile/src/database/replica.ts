import type { KeyValueStore } from '../platform/storage';

/** JSON has no raw line break, so a value's last one starts its trailer. */
const TRAILER_SEPARATOR = '\n';
const TRAILER_PATTERN = /^(\d+) (\d+)$/;

/** Ends each stored value, so that a replica can be verified without a second write. */
export interface Trailer {
  /** Counts the writes to the whole store. A value that version 1.0.0 wrote has revision 0. */
  revision: number;
  /** The sum of `getChecksumTerm` over the replica's values after the write. */
  checksum: number;
}

export interface ReplicaState extends Trailer {
  replica: KeyValueStore;
  /** Whether the replica holds exactly what it held after the write of `revision`. */
  isConsistent: boolean;
}

export function encodeValue(value: string, { revision, checksum }: Trailer): string {
  return `${value}${TRAILER_SEPARATOR}${revision} ${checksum}`;
}

export function decodeValue(text: string): Trailer & { value: string } {
  const separatorIndex = text.lastIndexOf(TRAILER_SEPARATOR);
  const match = separatorIndex >= 0 && TRAILER_PATTERN.exec(text.slice(separatorIndex + 1));
  if (!match) return { value: text, revision: 0, checksum: 0 };
  const value = text.slice(0, separatorIndex);
  return { value, revision: Number(match[1]), checksum: Number(match[2]) };
}

/** Returns -1 for an absent value. */
export function getRevision(text: string | undefined): number {
  return text === undefined ? -1 : decodeValue(text).revision;
}

/** An FNV-1a hash. In a plain sum of revisions, a later value could make up for a lost one. */
export function getChecksumTerm(key: string, revision: number): number {
  if (revision < 0) return 0;
  const text = `${revision} ${key}`;
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** MMKV decodes random keys from a damaged file. */
export function isValidKey(key: string): boolean {
  return /^[A-Za-z]+\/[ -~]+$/.test(key);
}

export function readReplicaState(replica: KeyValueStore): ReplicaState {
  let latest: Trailer = { revision: 0, checksum: 0 };
  let checksum = 0;
  const keys = replica.listKeys();
  for (const key of keys) {
    const trailer = decodeValue(replica.getString(key) ?? '');
    checksum += getChecksumTerm(key, trailer.revision);
    if (trailer.revision > latest.revision) latest = trailer;
  }
  const { revision } = latest;
  const isConsistent = revision > 0 && checksum === latest.checksum && keys.every(isValidKey);
  return { replica, revision, checksum, isConsistent };
}

/** Makes `target` equal to `source`, and writes only what differs. */
export function copyReplica(source: KeyValueStore, target: KeyValueStore): void {
  const sourceKeys = new Set(source.listKeys());
  for (const key of target.listKeys()) if (!sourceKeys.has(key)) target.deleteKey(key);
  for (const key of sourceKeys) {
    const text = source.getString(key);
    if (text !== undefined && text !== target.getString(key)) target.setString(key, text);
  }
}
