import type { Camera } from '@tallywalk/mobile/src/platform/camera';
import type { SwitchStore } from '../switchStore';
import { readBlob } from './documentFiles';

function chooseImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

export function createCamera(switchStore: SwitchStore): Camera {
  return {
    requestPermission: async () => switchStore.getState().cameraPermission,
    async captureImage() {
      const file = await chooseImageFile();
      if (!file) return null;
      const { width, height } = await createImageBitmap(file);
      return { uri: URL.createObjectURL(file), width, height };
    },
    getPendingImage: async () => null,
    resetLauncher: async () => {},
    async resizeImage({ uri, width, height }, maxSidePx) {
      const scale = Math.min(1, maxSidePx / Math.max(width, height));
      const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale));
      const bitmap = await createImageBitmap(await readBlob(uri));
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
      URL.revokeObjectURL(uri);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
    },
    async openSettings() {
      const cameraPermission = window.confirm('Settings: allow Tallywalk to use the camera?');
      switchStore.setState({ cameraPermission });
    },
  };
}
