import { ApiError, createMessage, LIMITS, type Message } from '@tallywalk/core';
import {
  exceedsRowLimit,
  findHeader,
  findRepeatedHeading,
  listMissingFields,
  parseDelimitedText,
  proposeColumns,
  readTable,
  type HeadingMatch,
  type SourceTable,
} from '@tallywalk/core/importing';
import pick from 'lodash/pick.js';

export interface RowNote {
  row: number;
  note?: Message;
}

/** Nobody confirms a script's columns, so none is guessed, and none starts score e-mails. */
const isReadByApi = ({ field, isWeak }: HeadingMatch) => !isWeak && field !== 'recipients';

/** Reads text that was copied from a spreadsheet, or returns why its header cannot be used. */
export function readAreaText(text: string): SourceTable | RowNote {
  const sheet = parseDelimitedText('areas', text);
  const headerRow = findHeader('areas', sheet.rows)?.row ?? 0;
  const layout = {
    headerRow,
    columns: proposeColumns('areas', sheet, headerRow, isReadByApi),
    sharedValues: {},
  };
  if (listMissingFields('areas', layout).length > 0)
    return { row: 1, note: createMessage('server.areaImport.noHeader') };

  const column = findRepeatedHeading(sheet, {
    ...layout,
    columns: pick(layout.columns, 'site', 'area', 'code'),
  });
  if (column)
    return { row: headerRow, note: createMessage('common.importing.repeatedHeading', { column }) };
  if (exceedsRowLimit(sheet, layout)) {
    const limit = LIMITS.importRowCount.toLocaleString('en');
    throw new ApiError('payload_too_large', `Paste at most ${limit} rows at a time`);
  }
  const table = readTable('areas', sheet, layout);
  return table.records.every(({ exclusion }) => exclusion)
    ? { row: headerRow, note: createMessage('server.areaImport.noRows') }
    : table;
}
