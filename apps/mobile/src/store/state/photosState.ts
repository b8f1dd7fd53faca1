import type { PendingForm } from '../../database/workDatabase';
import type { PhotoSize } from '../../services/api/serverApi';
import type { ActionResult } from './actionResult';

export type { PhotoSize };

export type CaptureErrorCode =
  'cancelled' | 'permission_denied' | 'camera_failed' | 'storage_failed';

/** Why a record or a photo that the phone does not hold could not be fetched. */
export type LoadErrorCode = 'unreachable' | 'needs_sign_in' | 'unavailable';

export interface PhotosState {
  /** Returns `null` unless the phone holds the file. */
  getPhotoUri: (photoId: string, size: PhotoSize) => string | null;
  /** Like `getPhotoUri`, but downloads a file that the phone does not hold. */
  loadPhotoUri: (
    photoId: string,
    size: PhotoSize,
  ) => Promise<ActionResult<LoadErrorCode, { uri: string }>>;
  /** Takes a photo for a work order. One that no saved work refers to is deleted at start-up. */
  capturePhoto: (
    form?: PendingForm,
  ) => Promise<ActionResult<CaptureErrorCode, { photoId: string }>>;
  /** After the system killed the app behind the camera, resolves to `form` with that photo added. */
  recoverForm: () => Promise<PendingForm | null>;
  openCameraSettings: () => Promise<void>;
}
