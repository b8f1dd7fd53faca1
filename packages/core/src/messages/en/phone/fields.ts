export const fields = {
  choose: 'Choose',
  done: 'Done',
  clearSearch: 'Clear search',
  search: 'Search',
  noMatches: 'Nothing matches',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  tooLong_one: '{{count, number}} character too long. The limit is {{maxLength}}.',
  tooLong_other: '{{count, number}} characters too long. The limit is {{maxLength}}.',
} as const;
