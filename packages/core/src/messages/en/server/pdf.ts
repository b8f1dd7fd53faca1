export const pdf = {
  inspectionReport: 'Inspection report',
  inspectionFileName: 'Inspection {{names}} {{date}}.pdf',
  pageNumber: 'Page {{pageNumber}} of {{pageCount}}',
} as const;
