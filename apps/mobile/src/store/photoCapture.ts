import attempt from 'lodash/attempt.js';
import type { CaptureTarget } from '../database/workDatabase';
import type { CapturedImage } from '../platform/camera';
import { createId } from '../services/identifiers';
import { getTimestamp } from '../services/timestamps';
import type { ActionResult, CaptureErrorCode } from './state';
import type { StoreContext } from './storeContext';

const MAX_PHOTO_SIDE_PX = 1600;

export type CaptureResult = ActionResult<CaptureErrorCode, { photoId: string }>;

/** Resolves with `ok` only once the resized file is in the documents directory. */
export async function importImage(
  { adapters, work }: StoreContext,
  getImage: () => Promise<CapturedImage | null>,
): Promise<CaptureResult> {
  let errorCode: CaptureErrorCode = 'camera_failed';
  try {
    const image = await getImage();
    if (!image) return { ok: false, errorCode: 'cancelled' };
    errorCode = 'storage_failed';
    const resizedUri = await adapters.camera.resizeImage(image, MAX_PHOTO_SIDE_PX);
    const photoId = createId(adapters);
    await work.photos.importPhoto(photoId, resizedUri, getTimestamp(adapters.clock));
    return { ok: true, photoId };
  } catch {
    return { ok: false, errorCode };
  }
}

/** Stores `target` while the camera is open, for `recoverCapture`. */
export async function capturePhoto(
  context: StoreContext,
  target: CaptureTarget | null,
): Promise<CaptureResult> {
  const { camera } = context.adapters;
  const { pendingCapture } = context.work;
  if (attempt(pendingCapture.setValue, target) instanceof Error) {
    return { ok: false, errorCode: 'storage_failed' };
  }
  const isGranted = await camera.requestPermission().catch(() => false);
  const result: CaptureResult = isGranted
    ? await importImage(context, () => camera.captureImage())
    : { ok: false, errorCode: 'permission_denied' };
  attempt(pendingCapture.setValue, null);
  return result;
}
