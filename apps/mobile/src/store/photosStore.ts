import { createStore } from 'zustand/vanilla';
import { capturePhoto } from './photoCapture';
import type { PhotoSize, PhotosState } from './state';
import { getLoadFailure, type StoreContext } from './storeContext';

export function createPhotosStore(context: StoreContext) {
  const { adapters, work, downloads } = context;

  function getPhotoUri(photoId: string, size: PhotoSize): string | null {
    return work.photos.hasFile(photoId)
      ? adapters.documentFiles.getFileUri(work.photos.getFilePath(photoId))
      : downloads.findUri(photoId, size);
  }

  return createStore<PhotosState>(() => ({
    getPhotoUri,
    capturePhoto: () => capturePhoto(context),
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
