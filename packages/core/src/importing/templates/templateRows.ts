import { createMessage } from '../../common';
import type { I18n } from '../../i18n';
import type { Template } from '../../setup';
import { formatPreviewText, type PreviewText } from '../plans';
import { ITEM_FIELD_NAMES, type ItemField } from '../sheets/importFields';
import { describeFlag, describeItem } from './itemValues';

const EXPORTED_FIELDS = [...new Set<ItemField>(['template', 'section', ...ITEM_FIELD_NAMES])];

export function describeTemplate(
  template: Pick<Template, 'name' | 'passThreshold' | 'areaTypes' | 'isInternal'>,
): Partial<Record<ItemField, PreviewText>> {
  return {
    template: template.name,
    passMark: String(template.passThreshold),
    internal: describeFlag(template.isInternal),
    areaTypes: template.areaTypes.join('\n'),
  };
}

/** Returns a header and one row for each item, which `planTemplateImport` reads back unchanged. */
export function buildTemplateRows(
  i18n: Pick<I18n, 'formatMessage'>,
  template: Template,
): string[][] {
  const rows = template.items.map((item) => {
    const texts = { ...describeTemplate(template), ...describeItem(item) };
    return EXPORTED_FIELDS.map((field) => texts[field] ?? '');
  });
  const header = EXPORTED_FIELDS.map((field) => createMessage(`console.importing.fields.${field}`));
  return [header, ...rows].map((cells) => cells.map((cell) => formatPreviewText(i18n, cell)));
}
