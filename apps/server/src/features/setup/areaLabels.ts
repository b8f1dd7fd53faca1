import { getAreaLabel, indexById } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import type { AccessScope } from '../../access/accessScope';
import type { Queryable } from '../../db/database';
import { listAreas } from './setupQueries';

/** Names each row's area, so that the reader of a list needs no download of every area. */
export async function addAreaLabels<Row extends { areaId: string | null }>(
  db: Queryable,
  scope: AccessScope,
  rows: Row[],
): Promise<(Row & { areaLabel: string | null })[]> {
  const areaIds = compact(rows.map(({ areaId }) => areaId));
  const areaById = indexById(await listAreas(db, scope, areaIds));
  return rows.map((row) => {
    const area = areaById.get(row.areaId ?? '');
    return { ...row, areaLabel: area ? getAreaLabel(area) : null };
  });
}
