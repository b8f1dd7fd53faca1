import { createStore } from 'zustand/vanilla';
import { getFormDraftId } from '../database/formDraft';
import { getLoadFailure } from './actionFailures';
import { type DraftStores, recoverCapture } from './captureRecovery';
import type { FormDraft } from './formDraftsState';
import { capturePhoto, type CaptureResult } from './photoCapture';
import type { PhotoSize, PhotosState } from './photosState';
import type { StoreContext } from './storeContext';

export function createPhotosStore(context: StoreContext, draftStores: DraftStores) {
  const { adapters, work, downloads } = context;

  function getPhotoUri(photoId: string, size: PhotoSize): string | null {
    return work.photos.hasFile(photoId)
      ? adapters.documentFiles.getFileUri(work.photos.getFilePath(photoId))
      : downloads.findUri(photoId, size);
  }

  async function captureFormPhoto(draft?: FormDraft): Promise<CaptureResult> {
    if (!draft) return capturePhoto(context, null);
    const saveResult = draftStores.formDrafts.getState().saveFormDraft(draft);
    if (!saveResult.ok) return saveResult;
    return capturePhoto(context, { formDraftId: getFormDraftId(draft) });
  }

  return createStore<PhotosState>(() => ({
    getPhotoUri,
    capturePhoto: captureFormPhoto,
    recoverCapture: () => recoverCapture(context, draftStores),
    openCameraSettings: () => adapters.camera.openSettings(),
    loadPhotoUri: async (photoId, size) => {
      try {
        const uri = getPhotoUri(photoId, size) ?? (await downloads.downloadPhoto(photoId, size));
        return { ok: true, uri };
      } catch (error) {
        return getLoadFailure(adapters, error);
      }
    },
  }));
}
