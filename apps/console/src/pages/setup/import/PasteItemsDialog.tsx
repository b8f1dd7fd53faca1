import { Textarea } from '@mantine/core';
import { LIMITS, type TemplateItem } from '@tallywalk/core';
import { type Layout, parseDelimitedText, planTemplateImport } from '@tallywalk/core/importing';
import { useMemo, useRef, useState } from 'react';
import { v4 as createId } from 'uuid';
import { FormDialog } from '../../../forms/FormDialog';
import { useI18n } from '../../../hooks/useI18n';
import type { ItemFields } from '../templates/itemValues';
import { LayoutFields } from './LayoutFields';
import { listProblemRows } from './PreviewCard';
import { PreviewTable } from './PreviewTable';
import { useSheetReading } from './useSheetReading';

interface PasteItemsDialogProps {
  maxItemCount: number;
  onAdd: (items: ItemFields[]) => void;
  onClose: () => void;
}

/** Omits what the list does not give, so that an item takes that from the one before it. */
function convertToItemFields(item: TemplateItem, { columns, sharedValues }: Layout): ItemFields {
  const { section, isRequired, maxRating, ratingLabels, minPassingRating, ...fields }: ItemFields =
    item;
  return {
    ...fields,
    ...(section && { section }),
    ...('required' in columns && { isRequired }),
    ...(('scale' in columns || sharedValues.scale) && {
      maxRating,
      ratingLabels,
      minPassingRating,
    }),
  };
}

/** The importer, for adding items to the template that is being edited. */
export function PasteItemsDialog({ maxItemCount, onAdd, onClose }: PasteItemsDialogProps) {
  const { t } = useI18n();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const textareaRef = useRef<HTMLTextAreaElement>(null);
  const sheet = useMemo(() => parseDelimitedText('templates', text), [text]);
  const reading = useSheetReading('templates', sheet, { template: t('console.fields.template') });
  const { table, headingByRow, layout } = reading;
  const plan = useMemo(
    () => table && planTemplateImport(table, { templates: [], headingByRow }, createId),
    [table, headingByRow],
  );
  const items = plan?.templates.flatMap(({ body }) => body.items) ?? [];

  function findError(): string | undefined {
    const count = (reading.isOverLimit ? sheet.rows.length : items.length) - maxItemCount;
    if (count > 0)
      return t('console.templateEditor.paste.tooMany', {
        maxCount: LIMITS.templateItemCount,
        count,
      });
    if (plan && listProblemRows(plan.rows).length > 0)
      return t('console.templateImport.pasteProblems');
    return items.length === 0 ? t('console.templateEditor.paste.required') : undefined;
  }

  function handleSubmit() {
    setIsSubmitted(true);
    if (findError()) textareaRef.current?.focus();
    else onAdd(items.map((item) => convertToItemFields(item, layout)));
  }

  return (
    <FormDialog
      title={t('console.templateEditor.paste.title')}
      submitLabel={
        items.length > 0
          ? t('console.templateEditor.paste.submit', { count: items.length })
          : t('console.templateEditor.paste.submitEmpty')
      }
      isDirty={text !== ''}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Textarea
        ref={textareaRef}
        label={t('console.templates.items')}
        description={t('console.templateEditor.paste.description')}
        placeholder={t('console.importing.templates.example')}
        rows={8}
        resize="vertical"
        data-autofocus
        value={text}
        error={isSubmitted && findError()}
        onChange={(event) => setText(event.currentTarget.value)}
      />
      {sheet.rows.some(({ cells }) => cells.length > 1 || layout.headerRow > 0) && (
        <LayoutFields reading={reading} hiddenField="template" />
      )}
      {plan && <PreviewTable rows={plan.rows} reading={reading} />}
    </FormDialog>
  );
}
