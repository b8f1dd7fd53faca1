import { randomUUID } from 'node:crypto';
import { createI18n } from '@tallywalk/core';
import {
  correctTable,
  formatPreviewText,
  parseDelimitedText,
  planAreaImport,
  planTemplateImport,
  planUserImport,
  proposeLayout,
  readTable,
} from '@tallywalk/core/importing';
import { loadConsoleCatalogue } from '@tallywalk/core/messages/console';

const PLANNERS = { areas: planAreaImport, templates: planTemplateImport, users: planUserImport };
const EMPTY_SETUP = { sites: [], areas: [], templates: [], users: [], currentUserId: '' };
const i18n = createI18n(await loadConsoleCatalogue('en'));

/** Plans text or a sheet with the proposed layout. `lines` has one readable line for each row. */
export function planImport(kind, source, { inclusionByRow = new Map(), ...setup } = {}) {
  const sheet = typeof source === 'string' ? parseDelimitedText(kind, source) : source;
  const layout = proposeLayout(kind, sheet);
  for (const [field, value] of Object.entries({ site: 'Hall', template: 'Daily' })) {
    if (layout.columns[field] === undefined) layout.sharedValues[field] = value;
  }
  const table = correctTable(readTable(kind, sheet, layout), inclusionByRow);
  const plan = PLANNERS[kind](table, { ...EMPTY_SETUP, ...setup }, randomUUID);
  const lines = plan.rows.map(({ outcome, title, note }) =>
    [outcome, title, note && formatPreviewText(i18n, note)].filter(Boolean).join(': '),
  );
  return { ...plan, lines };
}
