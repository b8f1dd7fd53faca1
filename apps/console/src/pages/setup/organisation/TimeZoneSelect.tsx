import { Anchor, type OptionsFilter } from '@mantine/core';
import { listTimeZoneCountries, listTimeZones } from '@tallywalk/core';
import memoize from 'lodash/memoize.js';
import type { ReactNode } from 'react';
import { createOptionsFilter } from '../../../components/optionsFilter';
import { SearchableSelect } from '../../../components/SearchableSelect';

const OPTIONS = listTimeZones().map((name) => ({ value: name, label: name.replaceAll('_', ' ') }));
const BROWSER_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;
const BROWSER_OPTION = OPTIONS.find(({ value }) => value === BROWSER_TIME_ZONE);
const COUNTRY_NAMES = new Intl.DisplayNames('en-GB', { type: 'region' });

const getSearchText = memoize((timeZone: string) =>
  [
    timeZone.replace(/[/_]/g, ' '),
    ...listTimeZoneCountries(timeZone).map((code) => COUNTRY_NAMES.of(code)),
  ].join(' '),
);
const findMatches = createOptionsFilter(({ value }) => getSearchText(value));

// Few cities have a zone named after them, so a search with no match defaults to the browser's zone.
const filterOptions: OptionsFilter = (input) => {
  const matches = findMatches(input);
  if (matches.length > 0 || !BROWSER_OPTION) return matches;
  return [{ group: 'No zone has that name. This browser uses', items: [BROWSER_OPTION] }];
};

interface TimeZoneSelectProps {
  value: string;
  error: ReactNode;
  onChange: (timeZone: string) => void;
}

export function TimeZoneSelect({ value, error, onChange }: TimeZoneSelectProps) {
  return (
    <div>
      <SearchableSelect
        label="Time zone"
        description="Decides which day an inspection counts for. Type your country, then choose a city that has the same time as you"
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
          Use this browser’s time zone, {BROWSER_OPTION.label}
        </Anchor>
      )}
    </div>
  );
}
