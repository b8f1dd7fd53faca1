export const pdf = {
  pageNumber: 'Page {{pageNumber}} of {{pageCount}}',
} as const;
