import { type ItemResult, LIMITS } from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import type { DeviceErrorCode } from '../services/deviceErrors';
import type { AddPhotoResult } from './draftsState';
import { capturePhoto } from './photoCapture';
import type { StoreContext } from './storeContext';

interface ResultAccess {
  getResult: (draftId: string, itemId: string) => ItemResult | undefined;
  /** Returns the cause of a failed write, or `null`. */
  updateResult: (
    draftId: string,
    itemId: string,
    changes: Partial<ItemResult>,
  ) => DeviceErrorCode | null;
}

export function createDraftPhotoActions(
  context: StoreContext,
  { getResult, updateResult }: ResultAccess,
) {
  let isCameraOpen = false;

  function attachPhoto(draftId: string, itemId: string, photoId: string): AddPhotoResult {
    const result = getResult(draftId, itemId);
    if (!result) return { ok: false, errorCode: 'cancelled' };
    const photoIds = [...result.photoIds, photoId];
    if (photoIds.length > LIMITS.itemPhotoCount) return { ok: false, errorCode: 'photo_limit' };
    const errorCode = updateResult(draftId, itemId, { photoIds });
    return errorCode ? { ok: false, errorCode } : { ok: true };
  }

  async function addPhoto(draftId: string, itemId: string): Promise<AddPhotoResult> {
    const result = getResult(draftId, itemId);
    if (!result || isCameraOpen) return { ok: false, errorCode: 'cancelled' };
    if (result.photoIds.length >= LIMITS.itemPhotoCount) {
      return { ok: false, errorCode: 'photo_limit' };
    }
    isCameraOpen = true;
    const capture = await capturePhoto(context, { draftId, itemId });
    isCameraOpen = false;
    return capture.ok ? attachPhoto(draftId, itemId, capture.photoId) : capture;
  }

  function removePhoto(draftId: string, itemId: string, photoId: string): void {
    const photoIds = getResult(draftId, itemId)?.photoIds.filter((id) => id !== photoId);
    if (photoIds && updateResult(draftId, itemId, { photoIds }) === null) {
      attempt(context.work.releasePhotos, [photoId]);
    }
  }

  return { addPhoto, attachPhoto, removePhoto };
}
