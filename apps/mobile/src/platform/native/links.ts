import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import { getCustomTabsSupportingBrowsersAsync, openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { Links } from '../system';

export const links: Links = {
  subscribe(listener) {
    function handleResponse(response: NotificationResponse | null): void {
      const url = response?.notification.request.content.data?.url;
      if (typeof url !== 'string') return;
      // Android can mount the app again in this process, which would then repeat the tap.
      clearLastNotificationResponse();
      listener(url);
    }

    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => listener(url)),
      addNotificationResponseReceivedListener(handleResponse),
    ];
    const launchResponse = getLastNotificationResponse();
    // A recreated activity keeps its first intent, so a tapped notification is the newer of the two.
    if (launchResponse) handleResponse(launchResponse);
    else void Linking.getInitialURL().then((url) => url && listener(url));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async openWebPage(url) {
    // Without a browser's package, Android resolves a verified app link to this app again.
    const browsers =
      Platform.OS === 'android' ? await getCustomTabsSupportingBrowsersAsync() : null;
    const browserPackage = browsers?.preferredBrowserPackage ?? browsers?.browserPackages[0];
    await openBrowserAsync(url, { browserPackage });
  },
};
