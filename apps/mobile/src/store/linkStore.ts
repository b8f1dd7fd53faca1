import { type AppLinkTarget, parseAppLink } from '@tallywalk/core';
import { createStore } from 'zustand/vanilla';
import type { BuildSettings } from '../platform/adapters';
import { parseServerAddress } from '../session/serverAddress';

export interface PendingLink {
  /** The server that the link names, or `null` if the app would refuse that address. Untrusted. */
  serverUrl: string | null;
  target: AppLinkTarget | null;
}

export interface LinkState {
  /** The latest link, until a screen has acted on it. It waits through a sign-in. */
  pendingLink: PendingLink | null;
  receiveLink: (url: string) => void;
  clearLink: () => void;
}

/** A link makes no request and changes no setting: only the user's choice on a screen does. */
export function createLinkStore({ allowsCleartext }: BuildSettings) {
  return createStore<LinkState>((setState) => ({
    pendingLink: null,
    receiveLink(url) {
      const link = parseAppLink(url);
      if (!link) return;
      const address = parseServerAddress(link.serverAddress, allowsCleartext);
      const serverUrl = address.ok ? address.serverUrl : null;
      setState({ pendingLink: { serverUrl, target: link.target } });
    },
    clearLink: () => setState({ pendingLink: null }),
  }));
}
