import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createFakeClock } from '../../../test/support/fakeClock';
import { createFakeServer } from '../../../test/support/fakeServer';
import { App } from '../src/App';
import { createNativeAdapters } from '../src/platform/native/nativeAdapters';
import { createAppRuntime } from '../src/store/appRuntime';

const LEAVE_QUESTION = 'Keep what you entered?';

const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

async function pressButtons(...names) {
  for (const name of names)
    fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

async function openHome() {
  const clock = createFakeClock();
  const server = createFakeServer({ clock });
  const user = server.putUser({ role: 'supervisor' });
  const site = server.putSite({ name: 'North Clinic' });
  server.putArea({ siteId: site.id, name: 'Lobby' });
  server.putTemplate({ name: 'Cleaning', itemCount: 1 });
  const httpTransport = { sendRequest: server.handleRequest };
  const adapters = { ...createNativeAdapters(), httpTransport, clock };
  const runtime = createAppRuntime(adapters, { serverUrl: 'https://server.invalid' });
  await runtime.ensureStarted();
  await runtime.sessionStore.getState().signIn(user);
  const { workOrders, formDrafts, drafts } = runtime.sessionStore.getState().userStores;
  const { createWorkOrder, prepareWorkOrder } = workOrders.getState();
  createWorkOrder({
    ...prepareWorkOrder(),
    title: 'Fix the door',
    siteId: site.id,
    assigneeId: user.id,
  });
  await clock.waitUntilIdle();
  render(<App adapters={adapters} runtime={runtime} DatePicker={() => null} />);
  return {
    getFormDrafts: () => [...formDrafts.getState().formDraftById.values()],
    getDrafts: () => [...drafts.getState().draftById.values()],
  };
}

test.each([
  ['a new work order', ['Work orders', 'New work order'], 'Title', 'title'],
  ['an edit', [/Fix the door/, /^Edit/], 'Title', 'title'],
  ['a note', [/Fix the door/, /^Add (a )?note/], 'Note', 'note'],
  ['a completion', [/Fix the door/, /^Start/, /^Complete/], /^What/, 'note'],
])(
  'Back asks before it leaves %s, and a second Back returns to it',
  async (_title, buttonNames, fieldLabel, fieldName) => {
    const { getFormDrafts } = await openHome();
    await pressButtons(...buttonNames);
    fireEvent.changeText(await screen.findByLabelText(fieldLabel), 'Hinge');

    await pressBack();
    expect(screen.getByText(LEAVE_QUESTION)).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByText(LEAVE_QUESTION)).toBeNull();
    expect(screen.getByLabelText(fieldLabel)).toBeOnTheScreen();

    await pressBack();
    await pressButtons('Keep as draft');
    expect(screen.queryByLabelText(fieldLabel)).toBeNull();
    expect(getFormDrafts()).toMatchObject([{ values: { [fieldName]: 'Hinge' } }]);
  },
);

test("Back closes a run's confirmation first, and keeps its rating and the note being typed", async () => {
  const { getDrafts } = await openHome();
  await pressButtons('New inspection', /North Clinic/, /Lobby/, /Cleaning/);
  fireEvent.press(await screen.findByLabelText('Item 1, 4 of 5'));
  await pressButtons('Submit');
  await screen.findByText('Submit this inspection?');
  await pressBack();
  expect(screen.queryByText('Submit this inspection?')).toBeNull();

  fireEvent.changeText(await screen.findByLabelText(/^Note/), 'Tap drips');
  await pressBack();
  expect(screen.queryByLabelText('Item 1, 4 of 5')).toBeNull();
  expect(getDrafts()).toMatchObject([{ results: [{ rating: 4, note: 'Tap drips' }] }]);
});
