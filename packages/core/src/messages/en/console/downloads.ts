export const downloads = {
  preparing: 'Preparing your download',
  failed: 'The download failed. {{reason}}',
  exportCsv: 'Export CSV',
  inspection: {
    label: 'One row per inspection',
    description: 'Place, inspector, score and result',
  },
  item: {
    label: 'One row per item',
    description: 'Every rating and note',
  },
  pdf: 'Download PDF',
} as const;
