export const downloads = {
  preparing: 'Preparing your download',
  failed: 'The download failed. {{reason}}',
  export: 'Export',
  formats: {
    xlsx: { label: 'Excel', description: 'Ready to sort and filter' },
    csv: { label: 'CSV', description: 'Plain text, for other programs' },
  },
  inspection: {
    xlsx: 'Excel: a row per inspection',
    csv: 'CSV: a row per inspection',
    description: 'Place, inspector, score and result',
  },
  answers: {
    xlsx: 'Excel: a column per item',
    csv: 'CSV: a column per item',
    description: 'Each inspection with all its answers',
  },
  item: {
    xlsx: 'Excel: a row per item',
    csv: 'CSV: a row per item',
    description: 'Every answer and note, with its result',
  },
  needsTemplate: 'Choose a template first',
  pdf: 'Download PDF',
} as const;
