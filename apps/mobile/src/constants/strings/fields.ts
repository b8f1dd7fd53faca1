export const FIELD_STRINGS = {
  choose: 'Choose',
  search: 'Search',
  noMatches: 'Nothing matches',
};
