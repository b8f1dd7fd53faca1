export const search = {
  noMatches: 'Nothing matches',
  moreMatches: 'Type to find more',
  spellingHint: 'Check the spelling, or try fewer words.',
  archived: {
    show: 'Show archived ({{count, number}})',
    all: 'All are archived',
    hint: 'Tick “Show archived” to see more.',
  },
  removed: {
    show: 'Show removed ({{count, number}})',
    all: 'All are removed',
    hint: 'Tick “Show removed” to see more.',
  },
} as const;
