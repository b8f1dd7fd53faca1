import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { AppRegistry, Platform } from 'react-native';
import { createFakeServer } from '../../../test/support/fakeServer';
import { systemClock } from '../src/platform/systemClock';
import { setAppState } from './support/appState';
import { blobUtilModule, imageManipulatorModule, imagePickerModule } from './support/nativeModules';
import { connectNetwork } from './support/nativeRequests';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 1, 2, 3, 0xff, 0xd9);

function prepareCameraImage() {
  const { uri } = new File(Paths.cache, 'original.jpg');
  const resizedFile = new File(Paths.cache, 'resized.jpg');
  resizedFile.write(JPEG_BYTES);
  imagePickerModule.launchCameraAsync.mockResolvedValueOnce({
    assets: [{ uri, width: 4, height: 3 }],
  });
  imageManipulatorModule.manipulate.mockReturnValueOnce({
    renderAsync: async () => ({ saveAsync: async () => ({ uri: resizedFile.uri }), release() {} }),
    release() {},
  });
}

async function pressControl(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

test('the registered app signs in and syncs an inspection with a photo through the native adapters', async () => {
  const server = createFakeServer({ clock: systemClock });
  const user = server.putUser({ role: 'inspector' });
  const site = server.putSite({ name: 'Harbour Office' });
  const area = server.putArea({ siteId: site.id, name: 'Reception' });
  const template = server.putTemplate({ name: 'Cleaning', itemCount: 1 });
  connectNetwork(server);
  prepareCameraImage();
  const consoleError = jest.spyOn(console, 'error');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../index');
  const RootComponent = registerComponent.mock.lastCall[1]();
  render(<RootComponent />);

  fireEvent.changeText(await screen.findByLabelText('Server address'), 'https://server.invalid');
  fireEvent.changeText(screen.getByLabelText('E-mail or username'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), user.password);
  for (const name of ['Sign in', 'New inspection', site.name, area.name, template.name]) {
    await pressControl('button', new RegExp(name));
  }
  await pressControl('radio', /4 of 5$/);
  await pressControl('button', /^Take a photo/);
  await screen.findByLabelText(/^Photo 1 of 1/);
  await pressControl('button', 'Submit');
  await screen.findByText('Submit this inspection?');
  await pressControl('button', 'Submit');

  await waitFor(() => expect(server.records.inspections.size).toBe(1));
  const [inspection] = server.records.inspections.values();
  expect(inspection.scorePercent).toBe(80);
  expect(server.records.photos.get(inspection.results[0].photoIds[0]).bytes).toEqual(JPEG_BYTES);
  expect(blobUtilModule.excludeFromBackupKey.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[Paths.document.uri]] : [],
  );
  await act(async () => setAppState('background'));
  expect(consoleError).not.toHaveBeenCalled();
});
