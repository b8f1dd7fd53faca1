import type { FormDraft } from '../database/formDraft';
import type { PhotoSize } from '../services/api/serverApi';
import type { DeviceErrorCode } from '../services/deviceErrors';
import type { ActionResult } from './actionResult';

export type { PhotoSize };

export type CaptureErrorCode =
  'cancelled' | 'permission_denied' | 'camera_failed' | DeviceErrorCode;

/** Why a record or a photo that the phone does not hold could not be fetched. */
export type LoadErrorCode =
  'offline' | 'unreachable' | 'needs_sign_in' | 'unavailable' | DeviceErrorCode;

export interface RecoveredCapture {
  /** Where the user opened the camera. */
  location: { draftId: string; itemIndex: number } | { formDraft: FormDraft };
  /** Whether a photo was added there. */
  hasPhoto: boolean;
}

export interface PhotosState {
  /** Returns `null` unless the phone holds the file. */
  getPhotoUri: (photoId: string, size: PhotoSize) => string | null;
  /** Like `getPhotoUri`, but downloads a file that the phone does not hold. */
  loadPhotoUri: (
    photoId: string,
    size: PhotoSize,
  ) => Promise<ActionResult<LoadErrorCode, { uri: string }>>;
  /**
   * Takes a photo for a work order, after saving `draft` as the target of `recoverCapture`.
   * A photo that no draft or saved work refers to is deleted at start-up.
   */
  capturePhoto: (draft?: FormDraft) => Promise<ActionResult<CaptureErrorCode, { photoId: string }>>;
  /**
   * Completes a capture during which the system killed the app or its activity. Call it only once a
   * screen is shown: until then the camera can still be open.
   */
  recoverCapture: () => Promise<RecoveredCapture | null>;
  openCameraSettings: () => Promise<void>;
}
