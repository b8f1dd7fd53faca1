import { Linking, Platform } from 'react-native';
import { links } from '../../src/platform/native/links';
import { createNotifications } from '../../src/platform/native/notifications';
import { notificationById, permissionsModule, tapNotification } from '../support/backgroundModules';

const NOTIFICATION = {
  id: 'a',
  title: 'Leak',
  body: '',
  url: 'tallywalk://a',
  channelName: 'Work',
};

test('asks although Android reports "denied" at first, and opens the settings once blocked', async () => {
  const notifications = createNotifications();
  for (const canAskAgain of [true, false]) {
    const response = { status: 'denied', granted: false, canAskAgain };
    permissionsModule.getPermissionsAsync.mockResolvedValueOnce(response);
    await notifications.requestPermission();
    expect(permissionsModule.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(Linking.openSettings).toHaveBeenCalledTimes(canAskAgain ? 0 : 1);
  }
});

test('schedules in whole seconds, and cancels a notification whose call is still under way', async () => {
  const notifications = createNotifications();
  await notifications.scheduleNotification({ ...NOTIFICATION, delayMs: 200 });
  expect(notificationById.get('a').trigger).toMatchObject({ type: 'timeInterval', seconds: 1 });
  await notifications.scheduleNotification({ ...NOTIFICATION, delayMs: 0 });
  expect(notificationById.get('a').trigger).toEqual(
    Platform.OS === 'ios' ? null : { type: 'channel', channelId: 'work' },
  );

  await Promise.all([
    notifications.scheduleNotification({ ...NOTIFICATION, delayMs: 1000 }),
    notifications.cancelAllNotifications(),
  ]);
  expect(notificationById.size).toBe(0);
});

test('reports the tap or the link that opened the app, and later ones, once each', async () => {
  const listener = jest.fn();
  tapNotification({ content: { dataString: '{"url":"first tap"}' } });
  links.subscribe(listener)();
  Linking.getInitialURL.mockResolvedValueOnce('first link');
  links.subscribe(listener);
  await Linking.getInitialURL.mock.results[0].value;
  Linking.addEventListener.mock.lastCall[1]({ url: 'second link' });
  tapNotification({ content: { data: { url: 'second tap' } } });

  expect(listener.mock.calls.flat()).toEqual([
    'first tap',
    'first link',
    'second link',
    'second tap',
  ]);
});
