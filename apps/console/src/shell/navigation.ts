import { mdiChartBar, mdiClipboardCheckOutline, mdiWrenchOutline } from '@mdi/js';
import type { MessageKey } from '@tallywalk/core';

export interface NavigationEntry {
  to: string;
  labelKey: Extract<MessageKey<'console'>, `${string}.navigation.${string}`>;
  icon: string;
}

export const MAIN_NAVIGATION: NavigationEntry[] = [
  { to: '/reports', labelKey: 'console.navigation.reports', icon: mdiChartBar },
  {
    to: '/inspections',
    labelKey: 'console.navigation.inspections',
    icon: mdiClipboardCheckOutline,
  },
  { to: '/work-orders', labelKey: 'console.navigation.workOrders', icon: mdiWrenchOutline },
];
