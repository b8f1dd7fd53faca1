export const content = {
  loadFailed: 'This didn’t load',
  loading: 'Loading',
  refreshFailed: 'This couldn’t be refreshed, and may be out of date.',
  goTo: 'Go to {{pageName}}',
  records: {
    inspection: {
      title: 'Inspection',
      notFound: 'Inspection not found',
      missing: 'This inspection isn’t here',
    },
    workOrder: {
      title: 'Work order',
      notFound: 'Work order not found',
      missing: 'This work order isn’t here',
    },
  },
  missingRecordHint:
    'It may still be on a phone that hasn’t synced, or the link may be incomplete.',
  newSite: 'New site',
  newArea: 'New area',
  newTemplate: 'New template',
  newUser: 'New user',
  newestFirst: 'Newest first',
} as const;
