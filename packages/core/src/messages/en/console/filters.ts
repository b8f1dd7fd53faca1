export const filters = {
  label: 'Filters',
  clearAll: 'Clear filters',
  clear: 'Clear {{filterName}}',
  archivedOption: '{{name}} (archived)',
  allSites: 'All sites',
  allTemplates: 'All templates',
  range: {
    label: 'Dates',
    all: 'All',
    custom: 'Custom',
    from: 'First day',
    to: 'Last day',
    fromRequired: 'Choose the first day',
    toRequired: 'Choose the last day',
    apply: 'Apply',
  },
} as const;
