const NOON_HOUR = 12;
const EVENING_HOUR = 18;

export const HOME_STRINGS = {
  formatGreeting: (hour: number) => {
    if (hour < NOON_HOUR) return 'Good morning';
    return hour < EVENING_HOUR ? 'Good afternoon' : 'Good evening';
  },
  formatFlaggedCount: (flaggedCount: number) =>
    `${flaggedCount} ${flaggedCount === 1 ? 'needs' : 'need'} attention`,
  formatClockBehind: (duration: string) => `This phone's clock is ${duration} behind`,
  formatClockAhead: (duration: string) => `This phone's clock is ${duration} ahead`,
  clockAdvice:
    "Your work still gets the right time. Turn on automatic date and time in the phone's settings.",
  newInspection: 'New inspection',
  reports: 'Reports',
  workOrders: 'Work orders',
  drafts: 'In progress',
  formatContinue: (areaName: string) => `Continue: ${areaName}`,
  formatChanged: (time: string) => `Changed ${time}`,
  inspectAgain: 'Inspect again',
  openWorkOrders: 'My open work orders',
  noOpenWorkOrders: 'Nothing is assigned to you.',
  recentInspections: 'Recent inspections',
  noInspections: 'No inspections yet. Tap New inspection to start the first.',
  noInspectionsToRead: "No inspections yet. Your team's will appear here.",
};
