import attempt from 'lodash/attempt.js';
import { createStore } from 'zustand/vanilla';
import type { PendingForm } from '../database/workDatabase';
import { getLoadFailure } from './actionFailures';
import { capturePhoto, type CaptureResult, importImage } from './photoCapture';
import type { PhotoSize, PhotosState } from './state';
import type { StoreContext } from './storeContext';

export function createPhotosStore(context: StoreContext) {
  const { adapters, work, downloads } = context;

  function getPhotoUri(photoId: string, size: PhotoSize): string | null {
    return work.photos.hasFile(photoId)
      ? adapters.documentFiles.getFileUri(work.photos.getFilePath(photoId))
      : downloads.findUri(photoId, size);
  }

  async function captureFormPhoto(form: PendingForm | null = null): Promise<CaptureResult> {
    if (attempt(work.pendingForm.setValue, form) instanceof Error) {
      return { ok: false, errorCode: 'storage_failed' };
    }
    const result = await capturePhoto(context);
    attempt(work.pendingForm.setValue, null);
    return result;
  }

  async function recoverForm(): Promise<PendingForm | null> {
    const form = work.pendingForm.getValue();
    if (!form) return null;
    const capture = await importImage(context, () => adapters.camera.getPendingImage());
    const photoIds = form.input.photoIds.concat(capture.ok ? capture.photoId : []);
    attempt(work.pendingForm.setValue, null);
    return { ...form, input: { ...form.input, photoIds } };
  }

  return createStore<PhotosState>(() => ({
    getPhotoUri,
    recoverForm,
    capturePhoto: captureFormPhoto,
    openCameraSettings: () => adapters.camera.openSettings(),
    loadPhotoUri: async (photoId, size) => {
      try {
        const uri = getPhotoUri(photoId, size) ?? (await downloads.downloadPhoto(photoId, size));
        return { ok: true, uri };
      } catch (error) {
        return getLoadFailure(error);
      }
    },
  }));
}
