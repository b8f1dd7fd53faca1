import { mdiChartBar, mdiClipboardCheckOutline, mdiWrenchOutline } from '@mdi/js';
import type { MessageKey, Permission } from '@tallywalk/core';

export interface NavigationEntry {
  to: string;
  labelKey: Extract<MessageKey<'console'>, `${string}.navigation.${string}`>;
  icon: string;
  /** Without it, clients see the entry too. */
  permission?: Permission;
}

export const MAIN_NAVIGATION: NavigationEntry[] = [
  { to: '/reports', labelKey: 'console.navigation.reports', icon: mdiChartBar },
  {
    to: '/inspections',
    labelKey: 'console.navigation.inspections',
    icon: mdiClipboardCheckOutline,
  },
  {
    to: '/work-orders',
    labelKey: 'console.navigation.workOrders',
    icon: mdiWrenchOutline,
    permission: 'manageAllWorkOrders',
  },
];
