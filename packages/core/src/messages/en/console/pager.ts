export const pager = {
  previous: {
    areas: 'Previous areas',
    schedules: 'Previous schedules',
    page: 'Previous page',
    photo: 'Previous photo',
    sites: 'Previous sites',
  },
  next: {
    areas: 'Next areas',
    schedules: 'Next schedules',
    page: 'Next page',
    photo: 'Next photo',
    sites: 'Next sites',
  },
  printNote: 'The list’s other pages aren’t in this printout.',
  pageNumber: 'Page {{pageNumber}}',
  range: '{{first, number}}–{{last, number}} of {{total, number}}',
} as const;
