// Follows ImagePickerModule.kt of expo-image-picker and AppContextActivityResultRegistry.kt of
// expo-modules-core. A photo is the text of its file.
import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { imageManipulatorModule, imagePickerModule } from './nativeModules';

const CANCELLED_RESULT = { canceled: true, assets: null };
const IMAGE_SIZE = { width: 3000, height: 4000 };

export function installAndroidCamera() {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  if (directory.exists) directory.delete();
  let openLaunch = null;
  let isLauncherRegistered = true;

  function createOutputFile() {
    directory.create({ idempotent: true });
    const file = new File(directory, `${randomUUID()}.jpeg`);
    file.create();
    return file;
  }

  function createNativeModules() {
    openLaunch = null;
    isLauncherRegistered = true;
  }

  imagePickerModule.launchCameraAsync.mockImplementation(async () => {
    const cameraFile = createOutputFile();
    try {
      if (openLaunch) return CANCELLED_RESULT;
      if (!isLauncherRegistered) {
        throw new Error(
          'java.lang.IllegalStateException: Attempting to launch an unregistered ActivityResultLauncher',
        );
      }
      await new Promise((resolve) => (openLaunch = { cameraFile, deliverResult: resolve }));
      openLaunch = null;
      if (!cameraFile.size) return CANCELLED_RESULT;
      const exportedFile = createOutputFile();
      exportedFile.write(cameraFile.textSync());
      return { canceled: false, assets: [{ uri: exportedFile.uri, ...IMAGE_SIZE }] };
    } finally {
      cameraFile.delete();
    }
  });

  imageManipulatorModule.manipulate.mockImplementation(() => ({
    renderAsync: async () => ({ ...IMAGE_SIZE, release() {} }),
    release() {},
  }));

  // A reload cancels the coroutine of an open launch, whose `finally` deletes the camera's file.
  const reloadApp = jest.fn(async () => {
    if (openLaunch?.cameraFile.exists) openLaunch.cameraFile.delete();
    createNativeModules();
  });
  globalThis.expo.reloadAppAsync = reloadApp;

  return {
    reloadApp,
    isCameraOpen: () => openLaunch !== null,
    takePhoto: (photo) => openLaunch.cameraFile.write(photo),
    closeCamera: () => openLaunch.deliverResult?.(),
    /** The JavaScript runtime and the module live on, but the registry drops the launch's callback. */
    destroyActivity: () => void (openLaunch.deliverResult = null),
    /** After a configuration change that the manifest does not declare. */
    recreateActivity: () => void (isLauncherRegistered = false),
    killProcess: createNativeModules,
  };
}
