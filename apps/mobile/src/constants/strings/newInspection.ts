import lowerFirst from 'lodash/lowerFirst.js';
import { INSPECTION_STRINGS } from './inspections';

export const PICKER_STRINGS = {
  site: {
    step: 'Step 1 of 3: choose a site',
    search: 'Search sites',
    others: 'Other sites',
    empty: INSPECTION_STRINGS.noSites,
    noMatch: 'No site matches. Check the spelling, or try fewer letters.',
  },
  area: {
    step: 'Step 2 of 3: choose an area',
    search: 'Search areas',
    others: 'Other areas',
    empty: 'This site has no areas yet. Ask your admin, then sync.',
    noMatch: 'No area matches. Try part of its name or its code.',
  },
  template: {
    step: 'Step 3 of 3: choose a template',
    search: 'Search templates',
    others: 'Other templates',
    empty: 'No templates yet. Ask your admin, then sync.',
    noMatch: 'No template matches. Check the spelling, or try fewer letters.',
  },
};

export type PickerKind = keyof typeof PICKER_STRINGS;

export const NEW_INSPECTION_STRINGS = {
  title: 'New inspection',
  nextAreaTitle: 'Next area',
  changeTemplateTitle: 'Change template',
  recent: 'Recent',
  doneToday: 'Done today',
  clearSearch: 'Clear search',
  notInspected: 'Not inspected yet',
  notDownloaded: 'Past inspections not downloaded yet',
  formatNotInspectedSince: (date: string) => `Not inspected since ${date}`,
  formatInspected: (daysAgo: string) => `Inspected ${lowerFirst(daysAgo)}`,
};
