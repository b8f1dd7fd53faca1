import { DAY_MS } from '@tallywalk/core';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import type { PhotoRepository } from './photoRepository';
import type { SyncQueue } from './syncQueue';

const MAX_SENT_PHOTO_BYTE_COUNT = 500_000_000;
const ORPHAN_RETENTION_MS = 30 * DAY_MS;

interface PhotoOwner {
  photoIds?: readonly string[];
}

function collectPhotoIds(owners: readonly PhotoOwner[]): Set<string> {
  return new Set(owners.flatMap((owner) => owner.photoIds ?? []));
}

/** Decides when one of the user's own photos is deleted. */
export function createPhotoRetention(
  photos: PhotoRepository,
  queue: SyncQueue,
  getDraftOwners: () => PhotoOwner[],
) {
  const getReferencedIds = () => collectPhotoIds([...getDraftOwners(), ...queue.getAllItems()]);

  /** Deletes each of `photoIds` that none of the user's own work refers to. */
  function releasePhotos(photoIds: readonly string[]): void {
    if (photoIds.length === 0) return;
    const referencedIds = getReferencedIds();
    for (const photoId of photoIds) {
      if (!referencedIds.has(photoId)) photos.deletePhoto(photoId);
    }
  }

  /**
   * An unsent photo that nothing refers to may belong to a record that the store has lost, so it
   * stays for 30 days from `nowMs`. `expiryTimeMs` is a time that has certainly been reached.
   */
  function expireOrphanPhotos(nowMs: number, expiryTimeMs: number): void {
    const referencedIds = getReferencedIds();
    for (const photoId of photos.getPhotoIds()) {
      if (referencedIds.has(photoId)) continue;
      const { uploaded, orphanedAtMs } = photos.getPhoto(photoId) ?? {};
      const ageMs = expiryTimeMs - (orphanedAtMs ?? Infinity);
      if (uploaded || ageMs > ORPHAN_RETENTION_MS) photos.deletePhoto(photoId);
      else if (orphanedAtMs === undefined) photos.markOrphaned(photoId, nowMs);
    }
  }

  /** Deletes the oldest sent photos beyond the limit, but none that unsent work refers to. */
  function evictSentPhotos(): void {
    const unsentIds = collectPhotoIds([...getDraftOwners(), ...queue.getPendingItems()]);
    const queuedIds = collectPhotoIds(sortBy(queue.getAllItems(), 'sequence'));
    const sentIds = [...queuedIds].filter((id) => !unsentIds.has(id) && photos.isUploaded(id));
    let excessByteCount = sumBy(sentIds, photos.getByteCount) - MAX_SENT_PHOTO_BYTE_COUNT;
    for (const photoId of sentIds) {
      if (excessByteCount <= 0) break;
      const byteCount = photos.getByteCount(photoId);
      if (byteCount > 0) photos.deletePhoto(photoId);
      excessByteCount -= byteCount;
    }
  }

  return { getReferencedIds, releasePhotos, expireOrphanPhotos, evictSentPhotos };
}
