import findLast from 'lodash/findLast.js';
import memoize from 'lodash/memoize.js';
import { createMessage } from '../../common';
import { getMatchKey } from '../../setup';
import type { ImportField } from './importFields';
import type { SourceRecord, SourceTable } from './records';

/** A value of the sheet that the admin has said to read as another. */
export interface Replacement {
  field: ImportField;
  from: string;
  to: string;
}

/**
 * Returns a copy of `table`, so that a correction needs no new reading of the sheet.
 * `inclusionByRow` has the rows that the admin included or left out.
 */
export function correctTable(
  table: SourceTable,
  inclusionByRow: ReadonlyMap<number, boolean>,
  replacements: readonly Replacement[] = [],
): SourceTable {
  const getKey = memoize(getMatchKey);

  function applyInclusion(record: SourceRecord): SourceRecord {
    const isIncluded = inclusionByRow.get(record.row);
    if (isIncluded === undefined) return record;
    const exclusion = isIncluded ? undefined : createMessage('common.importing.exclusions.chosen');
    return { ...record, exclusion, isForced: isIncluded };
  }

  function applyReplacement(record: SourceRecord): SourceRecord {
    const { values } = record;
    const replacement = findLast(
      replacements,
      ({ field, from }) => getKey(values[field] ?? '') === getKey(from),
    );
    if (!replacement) return record;
    return { ...record, values: { ...values, [replacement.field]: replacement.to } };
  }

  return { ...table, records: table.records.map(applyInclusion).map(applyReplacement) };
}
