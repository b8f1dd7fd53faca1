export const serviceLevels = {
  overdue: 'Overdue',
  completedLate: 'Completed late',
  lateBy: '{{duration}} late',
  missedDueTime: 'Was first due {{time}}',
  workingTime: {
    day_one: '{{count}} working day',
    day_other: '{{count}} working days',
    hour_one: '{{count}} working hour',
    hour_other: '{{count}} working hours',
    minute_one: '{{count}} working minute',
    minute_other: '{{count}} working minutes',
  },
  issues: {
    dueMinutes: 'Enter a time from 1 minute to 365 days, in whole minutes',
    weekdays: 'Choose at least one day',
    clockTime: 'Enter a time like 08:30',
    tooManyHolidays: 'A rule can have {{maxCount}} holidays at most',
  },
} as const;
