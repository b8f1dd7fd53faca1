import { File, Paths } from 'expo-file-system';
import { AppRegistry, AppState } from 'react-native';
import { createFakeServer } from '../../../../test/support/fakeServer';
import { createNativeAdapters } from '../../src/platform/native/nativeAdapters';
import { systemClock } from '../../src/platform/systemClock';
import { createAppRuntime } from '../../src/store/appRuntime';

export const QUEUED_INSPECTION_COUNT = 3;

const camera = {
  requestPermission: async () => true,
  captureImage: async () => ({}),
  async resizeImage() {
    const file = new File(Paths.cache, 'resized.jpg');
    file.write(Uint8Array.of(0xff, 0xd8, 1, 0xff, 0xd9));
    return file.uri;
  },
};

/** Leaves inspections with a photo each in the native storage, as a process that has ended would. */
export async function queueWorkInEarlierProcess() {
  const server = createFakeServer({ clock: systemClock });
  const user = server.putUser();
  const area = server.putArea({ siteId: server.putSite({}).id });
  const template = server.putTemplate({ itemCount: 1 });
  const target = { siteId: area.siteId, areaId: area.id, templateId: template.id };
  const httpTransport = { sendRequest: server.handleRequest };
  const { sessionStore, startRuntime, stopRuntime } = createAppRuntime(
    { ...createNativeAdapters(), httpTransport, camera },
    { serverUrl: 'https://server.invalid', allowsCleartext: false },
  );
  await startRuntime();
  await sessionStore.getState().signIn(user);
  const { drafts, sync, notifications } = sessionStore.getState().userStores;
  await sync.getState().syncNow();
  httpTransport.sendRequest = httpTransport.uploadFile = () => new Promise(() => {});
  const { startDraft, setRating, addPhoto, submitDraft } = drafts.getState();
  for (let index = 0; index < QUEUED_INSPECTION_COUNT; index++) {
    const { draftId } = startDraft(target);
    setRating(draftId, template.items[0].id, 5);
    await addPhoto(draftId, template.items[0].id);
    submitDraft(draftId);
  }
  await notifications.getState().updateNotifications();
  stopRuntime();
  server.requestLog.length = 0;
  const countRequests = (prefix) =>
    server.requestLog.filter((line) => line.startsWith(prefix)).length;
  return { server, countRequests };
}

/** Loads the entry point with no screen, and returns the component that it registered. */
export function loadEntryPointInBackground() {
  AppState.currentState = 'background';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  return registerComponent.mock.lastCall[1]();
}
