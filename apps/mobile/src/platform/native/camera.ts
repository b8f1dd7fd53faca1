import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import type { Camera } from '../camera';
import { deleteFileIfPresent } from './fileUris';

const JPEG_QUALITY = 0.8;

export const camera: Camera = {
  requestPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  async captureImage() {
    const result = await ImagePicker.launchCameraAsync({
      mediaTypes: ['images'],
      presentationStyle: ImagePicker.UIImagePickerPresentationStyle.FULL_SCREEN,
    });
    return result.assets?.[0] ?? null;
  },

  async getPendingImage() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && 'code' in result) throw new Error(`${result.code}: ${result.message}`);
    return result?.assets?.[0] ?? null;
  },

  /** A small image is encoded again too, because that removes its EXIF data. */
  async resizeImage({ uri, width, height }, maxSidePx) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > maxSidePx) {
      context.resize(width >= height ? { width: maxSidePx } : { height: maxSidePx });
    }
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // Each holds a decoded bitmap until it is released or garbage-collected.
    context.release();
    image.release();
    deleteFileIfPresent(uri);
    return saved.uri;
  },

  openSettings: () => Linking.openSettings(),
};
