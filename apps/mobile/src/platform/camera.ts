/** A full-size image in a temporary file, as the system camera wrote it. */
export interface CapturedImage {
  uri: string;
  width: number;
  height: number;
}

export interface Camera {
  /** Resolves to whether camera access is granted, asking the user if the system allows it. */
  requestPermission(): Promise<boolean>;
  /** Opens the full-screen camera. Resolves to `null` when the user cancels. */
  captureImage(): Promise<CapturedImage | null>;
  /** Resolves to the image taken while Android had killed the app or its activity behind the camera. */
  getPendingImage(): Promise<CapturedImage | null>;
  /** Reloads the app if an interrupted capture has left the camera unable to open. Never rejects. */
  resetLauncher(): Promise<void>;
  /**
   * Writes a temporary JPEG without EXIF whose longer side is at most `maxSidePx`, and resolves to
   * its URI.
   */
  resizeImage(image: CapturedImage, maxSidePx: number): Promise<string>;
  openSettings(): Promise<void>;
}
