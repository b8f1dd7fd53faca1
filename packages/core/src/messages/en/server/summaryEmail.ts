export const summaryEmail = {
  subject: 'Daily summary for {{location}}: {{inspections}}, {{failures}}',
  heading: 'Daily summary, {{date}}',
  sites_one: '{{count, number}} site',
  sites_other: '{{count, number}} sites',
  inspections_one: '{{count, number}} inspection',
  inspections_other: '{{count, number}} inspections',
  failures_one: '{{count, number}} failed',
  failures_other: '{{count, number}} failed',
  noFailures: 'none failed',
  counts: '{{inspections}}, {{failures}}',
  average: '{{location}}. Average score: {{score}}',
  titles: { failed: 'Failed', passed: 'Passed', sites: 'Average score by site' },
  failingItems: 'Needs attention: {{labels}}',
  omitted_one: 'And {{count, number}} more, with no lower score.',
  omitted_other: 'And {{count, number}} more, with no lower score.',
  footer:
    'It has the inspections that arrived since your last summary. Each link opens the full report, needs no account, and works for {{dayCount}} days.',
} as const;
