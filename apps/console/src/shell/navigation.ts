import {
  mdiAccountGroupOutline,
  mdiCalendarCheckOutline,
  mdiChartBar,
  mdiClipboardCheckOutline,
  mdiMessageAlertOutline,
  mdiWrenchOutline,
} from '@mdi/js';
import type { MessageKey, Permission } from '@tallywalk/core';
import type { SetupData } from '../api/bootstrap';

export interface NavigationEntry {
  to: string;
  labelKey: Extract<MessageKey<'console'>, `${string}.navigation.${string}`>;
  icon: string;
  /** Without it, clients see the entry too. */
  permission?: Permission;
  /** For a page that shows only once its feature is set up. */
  isSetUp?: (setupData: SetupData) => boolean;
}

export const MAIN_NAVIGATION: NavigationEntry[] = [
  { to: '/reports', labelKey: 'console.navigation.reports', icon: mdiChartBar },
  {
    to: '/coverage',
    labelKey: 'console.navigation.coverage',
    icon: mdiCalendarCheckOutline,
    isSetUp: ({ schedules }) => schedules.length > 0,
  },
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
  {
    to: '/team',
    labelKey: 'console.navigation.team',
    icon: mdiAccountGroupOutline,
    permission: 'readTeamReport',
  },
  {
    to: '/requests',
    labelKey: 'console.navigation.requests',
    icon: mdiMessageAlertOutline,
    permission: 'makeRequests',
    isSetUp: ({ sites }) => sites.some((site) => site.acceptsRequests),
  },
];
