export const review = {
  action: 'Client review',
  ownAction: 'Review as PDF',
  description: 'A PDF with scores, coverage, faults and fixes, over all templates.',
  staffDescription:
    'A PDF with scores, coverage, faults and fixes, as the client sees them. It has no staff notes or internal inspections.',
  subject: 'Client or site',
  subjectRequired: 'Choose a client or a site',
  allSites: 'All sites',
  severalClients: 'This covers several clients, so don’t send it to one of them.',
  period: 'Period',
  periodHint: 'For other dates, choose them on Reports first.',
  download: 'Download PDF',
  logo: {
    title: 'Logo',
    description: 'Shown on white, at the top of each client review. Use a PNG, JPEG or WebP image.',
    add: 'Upload logo',
    replace: 'Replace logo',
    remove: 'Remove logo',
    unusable: 'That file is too large, or is not a PNG, JPEG or WebP image. Choose another.',
  },
} as const;
