import type { ComboboxItem, OptionsFilter } from '@mantine/core';
import { createSearch } from '@tallywalk/core';
import type { ConsoleTranslate } from '../hooks/useI18n';

const MAX_VISIBLE_OPTION_COUNT = 100;

/** Returns the `filter` of a searchable select with ungrouped options, for lists of any length. */
export function createOptionsFilter(
  t: ConsoleTranslate,
  getText = (option: ComboboxItem) => option.label,
): OptionsFilter {
  return ({ options, search }) => {
    const matches = createSearch(options, (option) => ('value' in option ? getText(option) : ''))(
      search,
    );
    const visibleMatches = matches.slice(0, MAX_VISIBLE_OPTION_COUNT);
    return matches.length > visibleMatches.length
      ? [
          ...visibleMatches,
          { value: 'overflow', label: t('console.search.moreMatches'), disabled: true },
        ]
      : visibleMatches;
  };
}
