export const reviewEmail = {
  subject: 'Monthly review for {{location}}: {{period}}',
  heading: 'Monthly review, {{period}}',
  noInspections: 'No inspections were recorded in this period.',
  footer:
    'You get this e-mail on the third of each month, because {{organisationName}} turned it on for you.',
} as const;
