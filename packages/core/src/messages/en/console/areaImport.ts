export const areaImport = {
  createdSites_one: '{{count, number}} new site',
  createdSites_other: '{{count, number}} new sites',
  createdAreas_one: '{{count, number}} new area',
  createdAreas_other: '{{count, number}} new areas',
  updatedRows_one: '{{count, number}} changed row',
  updatedRows_other: '{{count, number}} changed rows',
  useStoredSite: 'Yes, it is the same site',
} as const;
