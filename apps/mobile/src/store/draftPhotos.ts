import { type ItemResult, LIMITS } from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import type { DeviceErrorCode } from '../services/deviceErrors';
import type { AddPhotoResult } from './draftsState';
import { capturePhoto } from './photoCapture';
import type { StoreContext } from './storeContext';
import type { InspectionItemReference } from './workOrdersState';

/** Returns `false` if the item has an active work order that could not take the photo. */
export type AddPhotoToOrder = (source: InspectionItemReference, photoId: string) => boolean;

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
  addPhotoToOrder: AddPhotoToOrder,
) {
  let isCameraOpen = false;

  function attachPhoto(draftId: string, itemId: string, photoId: string): AddPhotoResult {
    const result = getResult(draftId, itemId);
    if (!result) return { ok: false, errorCode: 'cancelled' };
    const photoIds = [...result.photoIds, photoId];
    if (photoIds.length > LIMITS.itemPhotoCount) return { ok: false, errorCode: 'photo_limit' };
    const errorCode = updateResult(draftId, itemId, { photoIds });
    // A draft keeps the photo in memory after a failed write, so its order gets it in either case.
    const isOrderCurrent = addPhotoToOrder({ inspectionId: draftId, itemId }, photoId);
    if (errorCode) return { ok: false, errorCode };
    return isOrderCurrent ? { ok: true } : { ok: false, errorCode: 'order_not_updated' };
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
