import { idSchema } from '@tallywalk/core';
import mapValues from 'lodash/mapValues.js';
import { Outlet, useParams, useSearchParams } from 'react-router';
import { useReferencedRecords } from '../api/useReferencedRecords';
import { QueryContent } from '../components/QueryContent';

/**
 * Renders the page once the set-up records in its URL have been looked up on the server. A page
 * treats an id that the cached data lacks as invalid, and would drop that filter.
 */
export function UrlRecordsGate() {
  const [searchParams] = useSearchParams();
  const parameters = { ...Object.fromEntries(searchParams), ...useParams() };
  const reloadQuery = useReferencedRecords([
    mapValues(parameters, (value) => idSchema.safeParse(value).data),
  ]);
  if (!reloadQuery || reloadQuery.data) return <Outlet />;
  return <QueryContent query={reloadQuery}>{() => null}</QueryContent>;
}
