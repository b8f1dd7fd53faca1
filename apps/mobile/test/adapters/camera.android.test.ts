import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { createCamera } from '../../src/platform/native/camera';
import { installAndroidCamera } from '../support/androidCamera';

let system;
let camera;

beforeEach(() => {
  jest.useFakeTimers();
  system = installAndroidCamera();
  camera = createCamera();
});
afterEach(() => jest.useRealTimers());

const readPhoto = (image) => new File(image.uri).textSync();

async function openCamera() {
  const capture = camera.captureImage();
  await waitFor(() => expect(system.isCameraOpen()).toBe(true));
  return { capture };
}

async function expectCameraWorks() {
  const { capture } = await openCamera();
  system.takePhoto('next photo');
  system.closeCamera();
  expect(readPhoto(await capture)).toBe('next photo');
}

async function waitForReload() {
  await waitFor(() => expect(system.reloadApp).toHaveBeenCalledTimes(1));
  camera = createCamera();
}

test('recovers the photo and its size after a process kill, without a reload', async () => {
  await openCamera();
  system.takePhoto('leak');
  system.killProcess();
  camera = createCamera();

  const image = await camera.getPendingImage();
  expect(image).toMatchObject({ width: 3000, height: 4000 });
  expect(readPhoto(image)).toBe('leak');
  await camera.resetLauncher();
  expect(system.reloadApp).not.toHaveBeenCalled();
});

test("recovers neither an empty file nor an earlier capture's photo", async () => {
  expect(await camera.getPendingImage()).toBeNull();
  await expectCameraWorks();
  await openCamera();
  system.killProcess();

  expect(await createCamera().getPendingImage()).toBeNull();
});

test('recovers the photo after the activity is destroyed, and reloads to close the picker', async () => {
  await openCamera();
  system.destroyActivity();
  system.takePhoto('leak');
  system.closeCamera();

  expect(readPhoto(await camera.getPendingImage())).toBe('leak');
  void camera.resetLauncher();
  await waitForReload();
  await expectCameraWorks();
});

test('reloads when a recreated activity has unregistered the launcher', async () => {
  system.recreateActivity();
  const onSettled = jest.fn();
  camera.captureImage().then(onSettled, onSettled);

  await waitForReload();
  await expectCameraWorks();
  // A settled capture would clear the stored target, from which the app reopens its screen.
  expect(onSettled).not.toHaveBeenCalled();
});

test('reports the failed launch when the reload does not happen', async () => {
  system.recreateActivity();
  system.reloadApp.mockRejectedValueOnce(new Error('no current activity'));
  const rejection = expect(camera.captureImage()).rejects.toThrow('unregistered');

  await jest.advanceTimersByTimeAsync(5000);
  await rejection;
});
