export const reviewEmail = {
  subject: 'Monthly review for {{location}}: {{period}}',
  figures: 'The month in figures',
  attachment:
    'The attached PDF shows what was inspected, what was found and how fast it was fixed.',
  footer:
    'You get this e-mail on the third of each month, because {{organisationName}} turned it on for you.',
} as const;
