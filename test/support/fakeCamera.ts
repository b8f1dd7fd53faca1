import sharp from 'sharp';
import { type MemoryDisk, writeTemporaryFile } from './memoryStorage';

const BASE_JPEG = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'gray' } })
  .jpeg()
  .toBuffer();

/** Returns a valid JPEG whose comment segment holds `serialNumber`, so each has its own hash. */
function createNumberedJpeg(serialNumber: number) {
  const commentSegment = Buffer.from([0xff, 0xfe, 0, 6, 0, 0, 0, 0]);
  commentSegment.writeUInt32BE(serialNumber, 4);
  return Buffer.concat([BASE_JPEG.subarray(0, 2), commentSegment, BASE_JPEG.subarray(2)]);
}

export function createFakeCamera(disk: MemoryDisk) {
  const camera = {
    isPermissionGranted: true,
    /** Makes `captureImage` leave its image pending and never resolve, as when Android kills the app. */
    leavesImagePending: false,
    pendingImage: null,
    lastImageBytes: null as Uint8Array | null,
    createImageBytes: (): Uint8Array => createNumberedJpeg(disk.temporaryFileCount),

    requestPermission: async () => camera.isPermissionGranted,
    openSettings: async () => {},
    resetLauncher: async () => {},
    resizeImage: async (image) => image.uri,

    async captureImage() {
      camera.lastImageBytes = camera.createImageBytes();
      const image = { uri: writeTemporaryFile(disk, camera.lastImageBytes), width: 8, height: 8 };
      if (!camera.leavesImagePending) return image;
      camera.pendingImage = image;
      return new Promise<never>(() => {});
    },

    async getPendingImage() {
      const image = camera.pendingImage;
      camera.pendingImage = null;
      return image;
    },
  };
  return camera;
}
