import { useDidUpdate } from '@mantine/hooks';
import { useLocation } from 'react-router';
import { useAreaDataQuery } from '../api/areas';
import { useSetupDataQuery } from '../api/bootstrap';

/** Combines the set-up queries that the current page needs. `areaData` is `null` if it needs none. */
export function usePageSetupQuery() {
  const setupDataQuery = useSetupDataQuery();
  const areaDataQuery = useAreaDataQuery();
  const queries = [setupDataQuery, areaDataQuery].filter(({ isEnabled }) => isEnabled);

  // A client-side navigation does not reload names, as a document load would.
  useDidUpdate(() => {
    for (const query of queries) if (query.isStale) void query.refetch({ cancelRefetch: false });
  }, [useLocation().pathname]);

  const setupData = setupDataQuery.data;
  const areaData = areaDataQuery.isEnabled ? areaDataQuery.data : null;
  return {
    data: setupData && areaData !== undefined ? { setupData, areaData } : undefined,
    error: queries.find(({ error }) => error)?.error ?? null,
    isFetching: queries.some(({ isFetching }) => isFetching),
    isPlaceholderData: false,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}
