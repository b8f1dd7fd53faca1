import { reloadAppAsync } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import maxBy from 'lodash/maxBy.js';
import noop from 'lodash/noop.js';
import { Linking } from 'react-native';
import type { Camera } from '../camera';
import { deleteFileIfPresent } from './fileUris';

const JPEG_QUALITY = 0.8;
const RELOAD_TIMEOUT_MS = 5000;
/** Thrown by every launch after Android has recreated the activity (expo/expo#50386). */
const UNREGISTERED_LAUNCHER_MESSAGE = 'unregistered ActivityResultLauncher';

/** expo-image-picker creates an empty file here, and the camera app writes the photo into it. */
function listPickerFiles(): File[] {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  return (directory.exists ? directory.list() : []).filter((entry) => entry instanceof File);
}

/** A reload creates the native modules again. This resolves only if the reload did not happen. */
async function reloadApp(): Promise<void> {
  await reloadAppAsync('the camera launcher is unusable').catch(noop);
  await new Promise<void>((resolve) => setTimeout(resolve, RELOAD_TIMEOUT_MS));
}

async function decodeImage<Result>(
  uri: string,
  size: { width: number } | { height: number } | null,
  readImage: (image: ImageRef) => Result | Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(uri);
  if (size) context.resize(size);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    // Each holds a decoded bitmap until it is released or garbage-collected.
    context.release();
    image?.release();
  }
}

export function createCamera(): Camera {
  /**
   * A launch never settles when Android destroys the activity behind the camera. The library then
   * considers its picker open, and answers every later launch with `canceled`.
   */
  let isLaunchPending = false;

  async function resetLauncher(): Promise<void> {
    if (isLaunchPending) await reloadApp();
  }

  return {
    requestPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

    async captureImage() {
      await resetLauncher();
      // `getPendingImage` must not find the file of an earlier capture.
      for (const file of listPickerFiles()) file.delete();
      isLaunchPending = true;
      try {
        const result = await ImagePicker.launchCameraAsync({
          mediaTypes: ['images'],
          presentationStyle: ImagePicker.UIImagePickerPresentationStyle.FULL_SCREEN,
        });
        return result.assets?.[0] ?? null;
      } catch (error) {
        if (String(error).includes(UNREGISTERED_LAUNCHER_MESSAGE)) await reloadApp();
        throw error;
      } finally {
        isLaunchPending = false;
      }
    },

    /** `getPendingResultAsync` is of no use: the library keeps its result in memory only. */
    async getPendingImage() {
      // A kill while the library copies the photo leaves a second, shorter file.
      const file = maxBy(listPickerFiles(), ({ size }) => size);
      if (!file?.size) return null;
      return decodeImage(file.uri, null, ({ width, height }) => ({ uri: file.uri, width, height }));
    },

    /** Import the pending image first: a reload cancels the launch, which deletes its file. */
    resetLauncher,

    /** A small image is encoded again too, because that removes its EXIF data. */
    async resizeImage({ uri, width, height }, maxSidePx) {
      const isTooLarge = Math.max(width, height) > maxSidePx;
      const size = width >= height ? { width: maxSidePx } : { height: maxSidePx };
      try {
        const saved = await decodeImage(uri, isTooLarge ? size : null, (image) =>
          image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
        );
        return saved.uri;
      } finally {
        deleteFileIfPresent(uri);
      }
    },

    openSettings: () => Linking.openSettings(),
  };
}
