import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import type { AppLinkTarget } from '@tallywalk/core';
import isMatch from 'lodash/isMatch.js';
import { useEffect, useEffectEvent } from 'react';
import { useSnackbar } from '../components/common/SnackbarProvider';
import { useIsOverlayOpen } from '../components/dialogs/Overlay';
import { useI18n, useLinks, useSession } from '../hooks';
import type { PendingLink } from '../store/linkStore';
import type { RouteParams } from './routes';

type Route = {
  [Name in keyof RouteParams]: { name: Name; params?: RouteParams[Name] };
}[keyof RouteParams];

function getLinkRoute(target: AppLinkTarget): Route | null {
  switch (target.route) {
    case 'signIn':
      return null;
    case 'sync':
      return { name: 'Sync' };
    case 'inspection':
      return { name: 'InspectionDetail', params: { inspectionId: target.id } };
    case 'workOrder':
      return { name: 'WorkOrderDetail', params: { workOrderId: target.id } };
    case 'label':
      return { name: 'Label', params: { labelToken: target.id } };
  }
}

/**
 * Opens the pending link above the current screen, which keeps its input. Waits for a sign-in, and
 * for an open dialog to close.
 */
export function LinkOpener({ navigation }: { navigation: NavigationContainerRef<RouteParams> }) {
  const { t } = useI18n();
  const showSnackbar = useSnackbar();
  const isOverlayOpen = useIsOverlayOpen();
  const { pendingLink, clearLink } = useLinks();
  const userStores = useSession((state) => state.userStores);
  const serverUrl = useSession((state) => state.serverUrl);
  const isServerUrlEditable = useSession((state) => state.isServerUrlEditable);

  function refuseLink(message: string): void {
    clearLink();
    showSnackbar({ tone: 'error', message });
  }

  const openLink = useEffectEvent((link: PendingLink) => {
    if (!link.serverUrl || !link.target) return refuseLink(t('phone.links.unknown'));
    const canChangeServer = isServerUrlEditable && !userStores;
    if (link.serverUrl !== serverUrl && !canChangeServer) {
      return refuseLink(t('phone.links.otherServer'));
    }
    if (!userStores) return;
    clearLink();
    const route = getLinkRoute(link.target);
    if (!route || isMatch(navigation.getCurrentRoute() ?? {}, route)) return;
    const { syncNow, lastSyncAt } = userStores.sync.getState();
    void syncNow();
    navigation.dispatch(
      StackActions.push(route.name, { ...route.params, syncedBeforeLinkAt: lastSyncAt }),
    );
  });

  useEffect(() => {
    if (pendingLink && !isOverlayOpen) openLink(pendingLink);
  }, [pendingLink, isOverlayOpen]);

  return null;
}
