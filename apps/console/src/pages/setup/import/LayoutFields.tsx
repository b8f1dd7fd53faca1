import { NativeSelect, Stack, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import {
  countColumns,
  FIELD_DEFINITIONS,
  getColumnLetter,
  getHeaderCells,
  HEADER_SEARCH_ROW_COUNT,
  type ImportField,
  KIND_DEFINITIONS,
  listColumnValues,
  listSampleRows,
} from '@tallywalk/core/importing';
import compact from 'lodash/compact.js';
import range from 'lodash/range.js';
import truncate from 'lodash/truncate.js';
import uniq from 'lodash/uniq.js';
import type { ReactNode } from 'react';
import { useI18n } from '../../../hooks/useI18n';
import classes from './LayoutFields.module.css';
import type { SheetReading } from './useSheetReading';

const SHARED_VALUE_OPTION = 'shared';
const OPTION_LENGTH = 70;
/** Each change plans every row again. */
const TYPING_DELAY_MS = 300;

function listColumnOptions({ sheet, layout: { headerRow } }: SheetReading) {
  const headerCells = getHeaderCells(sheet, headerRow);
  const rows = listSampleRows(sheet, headerRow);
  return range(countColumns([{ row: headerRow, cells: headerCells }, ...rows])).map((index) => {
    const examples = uniq(listColumnValues(rows, index)).slice(0, 3).join(', ');
    const name = compact([getColumnLetter(index), headerCells[index]]).join(' · ');
    return {
      value: String(index),
      label: truncate(compact([name, examples]).join(': '), { length: OPTION_LENGTH }),
    };
  });
}

interface FieldProps {
  field: ImportField;
  reading: SheetReading;
}

function SharedValueInput({ field, reading }: FieldProps) {
  const { t } = useI18n();
  const value = reading.layout.sharedValues[field];
  const setValue = useDebouncedCallback(
    (text: string) => reading.setFieldSource(field, text),
    TYPING_DELAY_MS,
  );
  const label = t('console.importing.layout.sharedValueLabel', {
    field: t(`console.importing.fields.${field}`),
  });
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      defaultValue={value}
      maxLength={FIELD_DEFINITIONS[field].maxLength}
      error={
        FIELD_DEFINITIONS[field].isRequired && !value?.trim() && t('common.validation.nameRequired')
      }
      onChange={(event) => setValue(event.currentTarget.value)}
      onBlur={() => setValue.flush()}
    />
  );
}

function FieldSourceSelect({
  field,
  reading,
  options,
}: FieldProps & { options: { value: string; label: string }[] }) {
  const { t } = useI18n();
  const { isRequired, isShareable } = FIELD_DEFINITIONS[field];
  const { columns, sharedValues } = reading.layout;
  const value = field in sharedValues ? SHARED_VALUE_OPTION : String(columns[field] ?? '');

  function handleChange(option: string) {
    if (option === SHARED_VALUE_OPTION) reading.setFieldSource(field, '');
    else reading.setFieldSource(field, option ? Number(option) : undefined);
  }

  return (
    <Stack gap={6}>
      <NativeSelect
        label={t(`console.importing.fields.${field}`)}
        data={[
          { value: '', label: t('console.importing.layout.noColumn') },
          ...(isShareable
            ? [{ value: SHARED_VALUE_OPTION, label: t('console.importing.layout.sharedValue') }]
            : []),
          ...options,
        ]}
        value={value}
        error={isRequired && !value && t('console.importing.layout.required')}
        styles={{ input: value ? { fontWeight: 600 } : { color: 'var(--colour-muted-text)' } }}
        onChange={(event) => handleChange(event.currentTarget.value)}
      />
      {field in sharedValues && <SharedValueInput field={field} reading={reading} />}
    </Stack>
  );
}

export function FieldGrid({ children }: { children: ReactNode }) {
  return <div className={classes.grid}>{children}</div>;
}

interface LayoutFieldsProps {
  reading: SheetReading;
  hiddenField?: ImportField;
  /** Choices that come before the header row. */
  children?: ReactNode;
}

/** Lets the admin correct the header row, and the column of each field. */
export function LayoutFields({ reading, hiddenField, children }: LayoutFieldsProps) {
  const { t } = useI18n();
  const { kind, sheet, layout } = reading;
  const columnOptions = listColumnOptions(reading);
  const fields = KIND_DEFINITIONS[kind].fields.filter(
    (field) =>
      field !== hiddenField && (!FIELD_DEFINITIONS[field].isAdvanced || field in layout.columns),
  );
  const rowOptions = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ row, cells }) => ({
    value: String(row),
    label: t('console.importing.layout.rowOption', {
      row,
      cells: truncate(compact(cells).join(', '), { length: OPTION_LENGTH }),
    }),
  }));

  return (
    <FieldGrid>
      {children}
      <NativeSelect
        label={t('console.importing.layout.headerRow')}
        data={[{ value: '0', label: t('console.importing.layout.noHeader') }, ...rowOptions]}
        value={layout.headerRow}
        onChange={(event) => reading.setHeaderRow(Number(event.currentTarget.value))}
      />
      {fields.map((field) => (
        <FieldSourceSelect key={field} field={field} reading={reading} options={columnOptions} />
      ))}
    </FieldGrid>
  );
}
