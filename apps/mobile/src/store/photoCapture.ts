import attempt from 'lodash/attempt.js';
import type { CaptureTarget } from '../database/workDatabase';
import type { CapturedImage } from '../platform/camera';
import { classifyDeviceError } from '../services/deviceErrors';
import { createId } from '../services/identifiers';
import { getTimestamp } from '../services/timestamps';
import type { ActionResult } from './actionResult';
import type { CaptureErrorCode } from './photosState';
import { type StoreContext, tryWrite } from './storeContext';

const MAX_PHOTO_SIDE_PX = 1600;

export type CaptureResult = ActionResult<CaptureErrorCode, { photoId: string }>;

/** Resolves with `ok` only once the resized file is in the documents directory. */
export async function importImage(
  { adapters, work }: StoreContext,
  getImage: () => Promise<CapturedImage | null>,
): Promise<CaptureResult> {
  let image: CapturedImage | null;
  try {
    image = await getImage();
  } catch (error) {
    adapters.errorLog.logError('camera_failed', error);
    return { ok: false, errorCode: 'camera_failed' };
  }
  if (!image) return { ok: false, errorCode: 'cancelled' };
  try {
    const resizedUri = await adapters.camera.resizeImage(image, MAX_PHOTO_SIDE_PX);
    const photoId = createId(adapters);
    await work.photos.importPhoto(photoId, resizedUri, getTimestamp(adapters.clock));
    return { ok: true, photoId };
  } catch (error) {
    return { ok: false, errorCode: classifyDeviceError(adapters, error) };
  }
}

/** Stores `target` while the camera is open, for `recoverCapture`. */
export async function capturePhoto(
  context: StoreContext,
  target: CaptureTarget | null,
): Promise<CaptureResult> {
  const { camera } = context.adapters;
  const { pendingCapture } = context.work;
  const errorCode = tryWrite(context, () => pendingCapture.setValue(target));
  if (errorCode) return { ok: false, errorCode };
  const isGranted = await camera.requestPermission().catch(() => false);
  const result: CaptureResult = isGranted
    ? await importImage(context, () => camera.captureImage())
    : { ok: false, errorCode: 'permission_denied' };
  attempt(pendingCapture.setValue, null);
  return result;
}
