/** A rule's terms for 1, 3 and 5 working days of 510 minutes. The holiday is a Monday. */
export const OFFICE_TERMS = {
  dueMinutesByPriority: { urgent: 240, high: 510, normal: 1530, low: 2550 },
  workingHours: {
    weekdays: [1, 2, 3, 4, 5],
    startTime: '08:30',
    endTime: '17:00',
    holidays: ['2027-03-15'],
  },
};
