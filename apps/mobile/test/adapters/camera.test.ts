import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { createCamera } from '../../src/platform/native/camera';
import { imageManipulatorModule, imagePickerModule } from '../support/nativeModules';

const camera = createCamera();
const IMAGE = { uri: new File(Paths.cache, 'original.jpg').uri, width: 4000, height: 3000 };

test('reports a denied permission, and opens the system settings', async () => {
  imagePickerModule.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await camera.requestPermission()).toBe(false);
  await camera.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('returns the captured image, or null when the user cancels', async () => {
  imagePickerModule.launchCameraAsync
    .mockResolvedValueOnce({ canceled: false, assets: [IMAGE] })
    .mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await camera.captureImage()).toEqual(IMAGE);
  expect(await camera.captureImage()).toBeNull();
});

test.each([
  { width: 4000, height: 3000, expectedSizes: [{ width: 1600 }] },
  { width: 3000, height: 4000, expectedSizes: [{ height: 1600 }] },
  { width: 800, height: 600, expectedSizes: [] },
])(
  'encodes a $width × $height image as a new JPEG and deletes the original with its EXIF data',
  async ({ width, height, expectedSizes }) => {
    const original = new File(IMAGE.uri);
    original.write('jpeg with a location');
    const image = { saveAsync: jest.fn(async () => ({ uri: 'resized' })), release: jest.fn() };
    const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
    imageManipulatorModule.manipulate.mockReturnValueOnce(context);

    expect(await camera.resizeImage({ ...IMAGE, width, height }, 1600)).toBe('resized');

    expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    expect(image.release).toHaveBeenCalled();
    expect(original.exists).toBe(false);
  },
);
