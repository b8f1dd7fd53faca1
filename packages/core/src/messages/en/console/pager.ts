export const pager = {
  previous: {
    page: 'Previous page',
    photo: 'Previous photo',
    sites: 'Previous sites',
  },
  next: {
    page: 'Next page',
    photo: 'Next photo',
    sites: 'Next sites',
  },
  printNote: 'The list’s other pages aren’t in this printout.',
  pageNumber: 'Page {{pageNumber}}',
  range: '{{first, number}}–{{last, number}} of {{total, number}}',
} as const;
