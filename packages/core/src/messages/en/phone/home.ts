export const home = {
  greetings: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  flaggedCount_one: '{{count}} needs attention',
  flaggedCount_other: '{{count}} need attention',
  clock: {
    behind: "This phone's clock is {{duration}} behind",
    ahead: "This phone's clock is {{duration}} ahead",
  },
  clockAdvice:
    "Your work still gets the right time. Turn on automatic date and time in the phone's settings.",
  newInspection: 'New inspection',
  reports: 'Reports',
  workOrders: 'Work orders',
  drafts: 'In progress',
  continueDraft: 'Continue: {{areaName}}',
  changedAt: 'Changed {{time}}',
  inspectAgain: 'Inspect again',
  openWorkOrders: 'My open work orders',
  noOpenWorkOrders: 'Nothing is assigned to you.',
  recentInspections: 'Recent inspections',
  noInspections: 'No inspections yet. Tap New inspection to start the first.',
  noInspectionsToRead: "No inspections yet. Your team's will appear here.",
} as const;
