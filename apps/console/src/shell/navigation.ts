import { mdiChartBar, mdiClipboardCheckOutline, mdiWrenchOutline } from '@mdi/js';

export interface NavigationEntry {
  to: string;
  label: string;
  icon: string;
}

export const MAIN_NAVIGATION: NavigationEntry[] = [
  { to: '/reports', label: 'Reports', icon: mdiChartBar },
  { to: '/inspections', label: 'Inspections', icon: mdiClipboardCheckOutline },
  { to: '/work-orders', label: 'Work orders', icon: mdiWrenchOutline },
];
