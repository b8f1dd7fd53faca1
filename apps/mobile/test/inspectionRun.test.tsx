import { applyItemDefaults } from '@tallywalk/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createFakeClock } from '../../../test/support/fakeClock';
import { createFakeServer } from '../../../test/support/fakeServer';
import { createMemoryDisk, createMemoryStorage } from '../../../test/support/memoryStorage';
import { createPhoneTransport } from '../../../test/support/phoneTransport';
import { App } from '../src/App';
import { Card } from '../src/components/common/Card';
import { CardList } from '../src/components/common/CardList';
import { Touchable } from '../src/components/common/Touchable';
import { createNativeAdapters } from '../src/platform/native/nativeAdapters';
import { createAppRuntime } from '../src/store/appRuntime';

// Each spy calls the real component, so its calls are that component's renders.
jest.mock('../src/components/common/Card', () => ({
  Card: jest.fn(jest.requireActual('../src/components/common/Card').Card),
}));
jest.mock('../src/components/common/CardList', () => ({
  CardList: jest.fn(jest.requireActual('../src/components/common/CardList').CardList),
}));
jest.mock('../src/components/common/Touchable', () => ({
  Touchable: jest.fn(jest.requireActual('../src/components/common/Touchable').Touchable),
}));

const SETTINGS = { serverUrl: 'https://server.invalid', allowsCleartext: false };

async function pressText(text) {
  fireEvent.press((await screen.findAllByText(text)).at(-1));
}

async function signIn({ email, password }) {
  fireEvent.changeText(await screen.findByLabelText('E-mail or username'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressText('Sign in');
}

/** Renders the whole app on the fake server, and goes to the run screen of a new draft. */
async function openRunScreen({
  itemCount = 2,
  itemFields = {},
  areaName = 'Lobby',
  adapterOverrides = {},
} = {}) {
  const clock = createFakeClock();
  const server = createFakeServer({ clock });
  const user = server.putUser();
  const site = server.putSite({ name: 'North Clinic' });
  const area = server.putArea({ siteId: site.id, name: areaName });
  const template = server.putTemplate({ itemCount });
  const items = template.items.map((item) => applyItemDefaults({ ...item, ...itemFields }));
  server.putTemplate({ id: template.id, items });
  const disk = createMemoryDisk();
  const onWrite = jest.fn();
  const adapters = {
    ...createNativeAdapters(),
    ...createMemoryStorage(disk, onWrite),
    httpTransport: createPhoneTransport(disk, server.handleRequest),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    clock,
    ...adapterOverrides,
  };
  let runtime;
  function launchApp() {
    runtime?.stopRuntime();
    runtime = createAppRuntime(adapters, SETTINGS);
    render(<App adapters={adapters} runtime={runtime} DatePicker={() => null} />);
  }

  launchApp();
  await signIn(user);
  for (const text of ['New inspection', site.name, area.name, template.name]) await pressText(text);
  await screen.findByText('1. Item 1');
  return { disk, onWrite, launchApp, haptics: adapters.haptics };
}

test('a rating on 500 items renders one card and writes one key in each replica', async () => {
  const { onWrite, haptics } = await openRunScreen({ itemCount: 500 });

  for (const label of ['Item 1, 5 of 5', 'Item 2, 1 of 5', 'Item 2, 3 of 5']) {
    await act(async () => {});
    jest.clearAllMocks();
    fireEvent.press(screen.getByLabelText(label));

    expect(screen.getByLabelText(label)).toBeChecked();
    expect(Card).toHaveBeenCalledTimes(1);
    expect(CardList).not.toHaveBeenCalled();
    expect(onWrite).toHaveBeenCalledTimes(2);
    expect(haptics.playSelection).toHaveBeenCalledTimes(1);
  }
  expect(screen.getByText('80.0')).toBeOnTheScreen();
  expect(screen.getByText('2 of 500 answered')).toBeOnTheScreen();

  Touchable.mockClear();
  fireEvent.press(screen.getByLabelText('Item 3, 5 of 5'));
  const renderedLabels = Touchable.mock.calls.map(([props]) => props['aria-label']);
  expect(renderedLabels).toEqual([
    'Item 3, 5 of 5',
    'Clear the answer for Item 3',
    'Full marks for 497 left',
  ]);
});

test.each(
  [
    [
      'rating',
      { maxRating: 1, ratingLabels: ['No', 'Yes'], failureReasons: ['Dust'] },
      'Item 1, No',
    ],
    ['choice', { options: ['Soap', 'Towels'], allowsMultiple: true }, 'Item 1, Soap'],
    ['number', { maxValue: 5 }, 'Item 1', '7,5'],
    ['text', {}, 'Item 1', 'Quiet day'],
    ['signature', {}, 'Item 1, N/A'],
  ].map(([type, fields, label, text]) => ({ type, fields, label, text })),
)(
  'an answer of type $type in a section renders one card and writes one key',
  async ({ type, fields, label, text }) => {
    const itemFields = { type, section: 'Basins', ...fields };
    const { onWrite } = await openRunScreen({ itemCount: 3, itemFields });
    await act(async () => {});
    jest.clearAllMocks();

    if (text) fireEvent.changeText(screen.getByLabelText(label), text);
    else fireEvent.press(screen.getByLabelText(label));

    expect(screen.getAllByText(/^1 of 3 /)).not.toHaveLength(0);
    expect(Card).toHaveBeenCalledTimes(1);
    expect(CardList).not.toHaveBeenCalled();
    expect(onWrite).toHaveBeenCalledTimes(2);
  },
);

test('shows a failed write as "Not saved" until a retry succeeds', async () => {
  const { disk } = await openRunScreen();
  disk.isFull = true;
  fireEvent.press(screen.getByLabelText('Item 1, 4 of 5'));
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining("aren't saved"),
  );

  disk.isFull = false;
  await pressText('Try again');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Item 1, 4 of 5')).toBeChecked();
});

test('blocks Submit and Back until a capture has ended', async () => {
  let endCapture;
  const capture = new Promise((resolve) => (endCapture = resolve));
  const camera = { requestPermission: async () => true, captureImage: () => capture };
  await openRunScreen({ adapterOverrides: { camera } });

  fireEvent.press(screen.getByLabelText('Take a photo of Item 1'));
  await screen.findByText('Adding your photo');
  expect(screen.queryAllByLabelText(/^(Submit|Back)$/)).toHaveLength(0);

  await act(async () => endCapture(null));
  expect(screen.queryAllByLabelText(/^(Submit|Back)$/)).toHaveLength(2);
});

test('returns to the item after a restart behind the camera, and says that it has no photo', async () => {
  const camera = {
    requestPermission: async () => true,
    captureImage: () => new Promise(() => {}),
    getPendingImage: async () => null,
    resetLauncher: async () => {},
  };
  const { launchApp } = await openRunScreen({ itemCount: 1, adapterOverrides: { camera } });
  fireEvent.press(screen.getByLabelText('Take a photo of Item 1'));
  await screen.findByText('Adding your photo');

  screen.unmount();
  launchApp();
  expect(await screen.findByText('1. Item 1')).toBeOnTheScreen();
  expect(screen.getByText(/^The camera was interrupted/)).toBeOnTheScreen();
});

test('shows a long area name in full after a tap on the header', async () => {
  const areaName = 'Accessible washroom beside the lift '.repeat(3).trim();
  await openRunScreen({ areaName });
  expect(screen.getByText(areaName)).toHaveProp('numberOfLines', 1);
  await pressText(areaName);
  expect(screen.getByText(areaName).props.numberOfLines).toBeUndefined();
});

test('closes the keyboard when the list is dragged', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openRunScreen();
  dismissKeyboard.mockClear();
  fireEvent(screen.getByText('1. Item 1'), 'scrollBeginDrag');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('hides an error when the screen that showed it closes', async () => {
  const { disk } = await openRunScreen();
  fireEvent.press(screen.getByLabelText('Back'));
  for (const text of ['New inspection', 'North Clinic', 'Lobby']) await pressText(text);
  disk.isFull = true;
  await pressText(/^2 items/);
  expect(screen.getByText(/^That wasn't saved/)).toBeOnTheScreen();

  disk.isFull = false;
  await pressText(/^2 items/);
  await screen.findByText('1. Item 1');
  expect(screen.queryByText(/^That wasn't saved/)).toBeNull();
});

test('keeps a draft through a render error and a locked keychain', async () => {
  const { disk, launchApp } = await openRunScreen();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  Card.withImplementation(
    () => {
      throw new Error('injected render error');
    },
    () => fireEvent.press(screen.getByLabelText('Item 1, 4 of 5')),
  );
  consoleError.mockRestore();
  await pressText('Restart');
  expect(await screen.findByText(/1 of 2 answered/)).toBeOnTheScreen();

  screen.unmount();
  disk.isKeychainLocked = true;
  launchApp();
  await screen.findByText("Your saved work can't be opened");
  disk.isKeychainLocked = false;
  await pressText('Try again');
  expect(await screen.findByText(/1 of 2 answered/)).toBeOnTheScreen();
});
