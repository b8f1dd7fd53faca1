import { formatCount } from '@tallywalk/core';

export const REPORT_STRINGS = {
  title: 'Reports',
  range: 'Date range',
  customRange: 'Custom',
  from: 'From',
  to: 'To',
  template: 'Template',
  allTemplates: 'All templates',
  localData: 'Showing data on this device',
  averageScore: 'Average score',
  passRate: 'Pass rate',
  inspections: 'Inspections',
  bySite: 'By site and area',
  notInspected: 'Not inspected',
  noneOnPhone: 'None on this phone',
  emptyOnPhone: 'This phone has no inspections from these days.',
  empty: 'No inspections on these days. Try a longer range or another template.',
  downloading: "Past inspections haven't all downloaded yet, so these figures may be incomplete.",
  formatDayCount: (dayCount: number) => formatCount(dayCount, 'day'),
  formatInspectionCount: (count: number) => formatCount(count, 'inspection'),
  formatArchivedName: (name: string) => `${name} (archived)`,
  formatCompleteFrom: (date: string) =>
    `This phone has every inspection from ${date}. Earlier days may be incomplete.`,
};
