export const scoreEmail = {
  subject: {
    complete: '{{score}}: {{location}}',
    partial: '{{score}} (partial, {{progress}}): {{location}}',
  },
  criticalSubject: {
    complete: '{{score}} (critical): {{location}}',
    partial: '{{score}} (critical; partial, {{progress}}): {{location}}',
  },
  passMark: 'The pass mark is {{passThreshold}}.',
  criticalRule: 'A critical item fails the inspection, whatever its score.',
  partial: 'This inspection is partial: {{progress}}.',
  button: 'Open the full report',
  failingItems_one: '1 failing item',
  failingItems_other: '{{count}} failing items',
  noFailingItems: 'No rated item needs attention.',
  photos_one: '(1 photo in the report)',
  photos_other: '({{count}} photos in the report)',
  sectionScores: 'Scores by section',
  otherAnswers: 'Other answers',
  footer:
    'You get this e-mail because you are on the recipient list for {{siteName}}. The link needs no account, and works for {{dayCount}} days.',
} as const;
