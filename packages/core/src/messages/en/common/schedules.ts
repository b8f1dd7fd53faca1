export const schedules = {
  intervals: {
    day_one: 'a day',
    day_other: 'every {{count}} days',
    week_one: 'a week',
    week_other: 'every {{count}} weeks',
    month_one: 'a month',
    month_other: 'every {{count}} months',
  },
  everyArea: {
    all_one: 'Every area once {{interval}}, from {{date}}.',
    all_other: 'Every area {{count}} times {{interval}}, from {{date}}.',
    chosen_one: 'Each chosen area once {{interval}}, from {{date}}.',
    chosen_other: 'Each chosen area {{count}} times {{interval}}, from {{date}}.',
  },
  sample: {
    all_one: 'Any one area {{interval}} at each site, from {{date}}.',
    all_other: 'Any {{count}} areas {{interval}} at each site, from {{date}}.',
    chosen_one: 'Any one of the chosen areas {{interval}} at each site, from {{date}}.',
    chosen_other: 'Any {{count}} of the chosen areas {{interval}} at each site, from {{date}}.',
  },
  weekdays: {
    short: 'Mon,Tue,Wed,Thu,Fri,Sat,Sun',
    long: 'Monday,Tuesday,Wednesday,Thursday,Friday,Saturday,Sunday',
  },
  onWeekdays: 'Only on {{dayNames}}.',
  lastDay: 'The last day is {{date}}.',
  issues: {
    count: 'Enter a whole number from 1 to {{max}}',
    noTemplate: 'Choose a template',
    noSites: 'Choose at least one site',
    noWeekdays: 'Choose at least one day',
    earlyStart: 'Choose a date in 2000 or later',
    noReason: 'Enter a reason',
    notEnded: 'Choose a day before today',
    noEndedPeriod: 'No period ended on these days',
  },
} as const;
