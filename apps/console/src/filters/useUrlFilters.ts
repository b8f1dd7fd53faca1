import { useNavigate, useSearchParams } from 'react-router';
import { buildUrl, type QueryParameters } from '../api/client';
import { type SetupData, useSetupData } from '../api/bootstrap';

export type FilterParser<Filters> = (
  parameters: Record<string, string>,
  setupData: SetupData,
) => Filters;

export interface UrlFilters<Filters> {
  filters: Filters;
  hasFilters: boolean;
  updateFilters: (changes: Partial<Filters>) => void;
}

/** Keeps a page's filters in its query string. `parseFilters` drops every invalid parameter. */
export function useUrlFilters<Filters extends QueryParameters>(
  parseFilters: FilterParser<Filters>,
): UrlFilters<Filters> {
  const setupData = useSetupData();
  const [searchParams] = useSearchParams();
  const navigate = useNavigate();

  function updateFilters(changes: Partial<Filters>) {
    // `searchParams` is stale between a navigation and its render, so a second change reads the URL.
    const parameters = Object.fromEntries(new URLSearchParams(window.location.search));
    const search = buildUrl('', { ...parseFilters(parameters, setupData), ...changes });
    void navigate({ search }, { preventScrollReset: true });
  }

  const filters = parseFilters(Object.fromEntries(searchParams), setupData);
  const hasFilters = Object.values(filters).some((value) => value !== undefined);
  return { filters, hasFilters, updateFilters };
}
