export const FIELD_STRINGS = {
  choose: 'Choose',
  done: 'Done',
  search: 'Search',
  noMatches: 'Nothing matches',
};
