import { isStaff, REQUEST_AUTHOR_ID } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { use } from 'react';
import { type AreaData, AreaDataContext } from './areas';
import { SETUP_QUERY_FILTER, type SetupData, useSetupData } from './bootstrap';
import { useCurrentUser } from './session';

const INDEX_NAME_BY_FIELD = {
  siteId: 'siteById',
  areaId: 'areaById',
  templateId: 'templateById',
  scheduleId: 'scheduleById',
  inspectorId: 'userById',
  assigneeId: 'userById',
  createdById: 'userById',
} as const satisfies Record<string, keyof SetupData | keyof AreaData>;

type ReferenceField = keyof typeof INDEX_NAME_BY_FIELD;
type References = Partial<Record<ReferenceField, string | null>>;

const REFERENCE_FIELDS = Object.keys(INDEX_NAME_BY_FIELD) as ReferenceField[];

/**
 * Reloads the set-up data when `rows` refer to a record that it lacks, once for each set of such
 * ids. Returns the reload's query, or `null` when no record is missing.
 */
export function useReferencedRecords(rows: readonly References[]) {
  // A page without the areas has no `areaById`, and so misses no area.
  const indexes = { ...useSetupData(), areaById: use(AreaDataContext)?.areaById };
  // A client's set-up data never has other users.
  const hasStaffList = isStaff(useCurrentUser().role);
  const fields = REFERENCE_FIELDS.filter(
    (field) => hasStaffList || INDEX_NAME_BY_FIELD[field] !== 'userById',
  );
  const missingIds = fields.flatMap((field) =>
    rows
      .map((row) => row[field])
      .filter(
        (id) =>
          id && id !== REQUEST_AUTHOR_ID && indexes[INDEX_NAME_BY_FIELD[field]]?.has(id) === false,
      ),
  );
  const reloadQuery = useQuery({
    queryKey: ['setupReload', [...new Set(missingIds)]],
    queryFn: async ({ client }) => {
      await client.invalidateQueries(SETUP_QUERY_FILTER, {
        throwOnError: true,
        cancelRefetch: false,
      });
      return true;
    },
    enabled: missingIds.length > 0,
    staleTime: Infinity,
    retry: false,
  });
  return missingIds.length > 0 ? reloadQuery : null;
}
