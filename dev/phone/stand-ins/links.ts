import type { Links } from '@tallywalk/mobile/src/platform/system';
import type { SwitchStore } from '../switchStore';
import type { SystemStore } from '../systemStore';

export function createLinks(switchStore: SwitchStore, systemStore: SystemStore): Links {
  return {
    subscribe(listener) {
      function deliverLink(): void {
        const { openedUrl } = systemStore.getState();
        if (openedUrl === null) return;
        systemStore.setState({ openedUrl: null });
        switchStore.setState({ isInBackground: false });
        listener(openedUrl);
      }
      deliverLink();
      return systemStore.subscribe(deliverLink);
    },
    openWebPage: (url) => Promise.resolve(void window.open(url)),
  };
}
