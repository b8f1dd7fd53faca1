import { Anchor, type OptionsFilter } from '@mantine/core';
import { findCityName, LANGUAGES, listTimeZoneCountries, listTimeZones } from '@tallywalk/core';
import memoize from 'lodash/memoize.js';
import type { ReactNode } from 'react';
import { createOptionsFilter } from '../../../components/optionsFilter';
import { SearchableSelect } from '../../../components/SearchableSelect';
import { useI18n } from '../../../hooks/useI18n';

const OPTIONS = listTimeZones().map((name) => ({ value: name, label: name.replaceAll('_', ' ') }));
const BROWSER_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;
const BROWSER_OPTION = OPTIONS.find(({ value }) => value === BROWSER_TIME_ZONE);
const COUNTRY_NAMES = LANGUAGES.map(
  (language) => new Intl.DisplayNames(language, { type: 'region' }),
);

const getSearchText = memoize((timeZone: string) =>
  [
    timeZone.replace(/[/_]/g, ' '),
    ...LANGUAGES.map((language) => findCityName(timeZone, language)),
    ...listTimeZoneCountries(timeZone).flatMap((code) =>
      COUNTRY_NAMES.map((names) => names.of(code)),
    ),
  ].join(' '),
);

interface TimeZoneSelectProps {
  value: string;
  error: ReactNode;
  onChange: (timeZone: string) => void;
}

export function TimeZoneSelect({ value, error, onChange }: TimeZoneSelectProps) {
  const { t } = useI18n();
  const findMatches = createOptionsFilter(t, ({ value }) => getSearchText(value));

  // Few cities have a zone named after them, so a search with no match defaults to the browser's zone.
  const filterOptions: OptionsFilter = (input) => {
    const matches = findMatches(input);
    if (matches.length > 0 || !BROWSER_OPTION) return matches;
    return [{ group: t('console.organisation.timeZone.noMatches'), items: [BROWSER_OPTION] }];
  };

  return (
    <div>
      <SearchableSelect
        label={t('console.organisation.timeZone.label')}
        description={t('console.organisation.timeZone.hint')}
        data={OPTIONS}
        filter={filterOptions}
        value={value}
        error={error}
        onChange={(timeZone) => timeZone && onChange(timeZone)}
      />
      {BROWSER_OPTION && value !== BROWSER_TIME_ZONE && (
        <Anchor
          component="button"
          type="button"
          mih={44}
          fw={600}
          ta="left"
          onClick={() => onChange(BROWSER_TIME_ZONE)}
        >
          {t('console.organisation.timeZone.useBrowserZone', { timeZone: BROWSER_OPTION.label })}
        </Anchor>
      )}
    </div>
  );
}
