import { type ItemResult, LIMITS } from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import type { PendingCapture } from '../database/workDatabase';
import { capturePhoto, type CaptureResult, importImage } from './photoCapture';
import type { DraftsState } from './state';
import type { StoreContext } from './storeContext';

interface ResultAccess {
  getResult: (draftId: string, itemId: string) => ItemResult | undefined;
  /** Returns whether the change was stored. */
  updateResult: (draftId: string, itemId: string, changes: Partial<ItemResult>) => boolean;
}

type AddPhotoResult = Awaited<ReturnType<DraftsState['addPhoto']>>;

export function createDraftPhotoActions(
  context: StoreContext,
  { getResult, updateResult }: ResultAccess,
) {
  const { work, adapters } = context;
  let isCameraOpen = false;

  function attachPhoto(
    { draftId, itemId }: PendingCapture,
    capture: CaptureResult,
  ): AddPhotoResult {
    const result = getResult(draftId, itemId);
    if (!capture.ok) return capture;
    if (!result) return { ok: false, errorCode: 'cancelled' };
    const photoIds = [...result.photoIds, capture.photoId];
    if (photoIds.length > LIMITS.itemPhotoCount) return { ok: false, errorCode: 'photo_limit' };
    const isSaved = updateResult(draftId, itemId, { photoIds });
    return isSaved ? { ok: true } : { ok: false, errorCode: 'storage_failed' };
  }

  async function finishCapture(target: PendingCapture, capture: Promise<CaptureResult>) {
    isCameraOpen = true;
    const outcome = attachPhoto(target, await capture);
    isCameraOpen = false;
    attempt(work.pendingCapture.setValue, null);
    return outcome;
  }

  async function addPhoto(draftId: string, itemId: string): Promise<AddPhotoResult> {
    const result = getResult(draftId, itemId);
    if (!result || isCameraOpen) return { ok: false, errorCode: 'cancelled' };
    if (result.photoIds.length >= LIMITS.itemPhotoCount) {
      return { ok: false, errorCode: 'photo_limit' };
    }
    const target = { draftId, itemId };
    if (attempt(work.pendingCapture.setValue, target) instanceof Error) {
      return { ok: false, errorCode: 'storage_failed' };
    }
    return finishCapture(target, capturePhoto(context));
  }

  function removePhoto(draftId: string, itemId: string, photoId: string): void {
    const photoIds = getResult(draftId, itemId)?.photoIds.filter((id) => id !== photoId);
    if (photoIds && updateResult(draftId, itemId, { photoIds })) {
      attempt(work.releasePhotos, [photoId]);
    }
  }

  /** Attaches the photo that was taken while the system had killed the app behind the camera. */
  async function recoverCapture(): Promise<void> {
    const target = work.pendingCapture.getValue();
    const getImage = () => adapters.camera.getPendingImage();
    if (target) await finishCapture(target, importImage(context, getImage));
  }

  return { addPhoto, removePhoto, recoverCapture };
}
