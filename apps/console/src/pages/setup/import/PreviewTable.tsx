import { Button, Group, Menu, Stack, Text } from '@mantine/core';
import {
  formatPreviewText,
  type PlannedRow,
  type PreviewText,
  ROW_OUTCOMES,
  type RowOutcome,
} from '@tallywalk/core/importing';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import truncate from 'lodash/truncate.js';
import { useState } from 'react';
import { CellDetail, type Column } from '../../../components/DataTable';
import { PagedTable } from '../../../components/PagedTable';
import { StatusChip, type Tone } from '../../../components/StatusChip';
import { useI18n } from '../../../hooks/useI18n';
import { RowCheckbox } from '../common/RowCheckbox';
import { RowMenu } from '../common/RowMenu';
import type { SheetReading } from './useSheetReading';

const MAX_TEXT_LENGTH = 300;

const TONE_BY_OUTCOME: Record<RowOutcome, Tone> = {
  problem: 'error',
  created: 'success',
  updated: 'info',
  unchanged: 'neutral',
  repeated: 'warning',
  section: 'info',
  excluded: 'neutral',
};

export function RowDescription({ outcome, title, details, changes, note, noteField }: PlannedRow) {
  const i18n = useI18n();
  const { t } = i18n;
  const formatText = (text: PreviewText) =>
    truncate(formatPreviewText(i18n, text), { length: MAX_TEXT_LENGTH });
  const noteText = note && i18n.formatMessage(note);
  return (
    <>
      <Text
        fw={outcome === 'section' ? 700 : 500}
        c={outcome === 'excluded' ? 'dimmed' : undefined}
      >
        {formatText(title)}
      </Text>
      <CellDetail>{details.map(formatText).join(' · ')}</CellDetail>
      {changes.map(({ field, from, to }) => (
        <Text key={field} size="sm" c="blue">
          {t('console.importing.preview.change', {
            field: t(`console.importing.fields.${field}`),
            from: formatText(from) || t('console.setup.merge.emptyValue'),
            to: formatText(to) || t('console.setup.merge.emptyValue'),
          })}
        </Text>
      ))}
      {noteText && (
        <Text size="sm" c={outcome === 'problem' ? 'red' : 'dimmed'} fw={600}>
          {noteField
            ? t('console.importing.preview.fieldNote', {
                field: t(`console.importing.fields.${noteField}`),
                text: noteText,
              })
            : noteText}
        </Text>
      )}
    </>
  );
}

/** Lists every row of a plan, problems first, and lets the admin include or leave out each. */
export function PreviewTable({ rows, reading }: { rows: PlannedRow[]; reading: SheetReading }) {
  const { t } = useI18n();
  const [chosenFilter, setFilter] = useState<RowOutcome | 'all'>('all');
  const rowsByFilter = groupBy(rows, 'outcome');
  // A row keeps its position when it is unticked, so that the list does not move under the pointer.
  const [pinnedRows, setPinnedRows] = useState<ReadonlyMap<number, boolean>>(new Map());
  const isListedFirst = ({ row, outcome }: PlannedRow) =>
    pinnedRows.get(row) ?? outcome === 'problem';
  rowsByFilter.all = partition(rows, isListedFirst).flat();
  const filter = chosenFilter in rowsByFilter ? chosenFilter : 'all';

  function setInclusion(plannedRow: PlannedRow, isIncluded: boolean) {
    setPinnedRows(new Map(pinnedRows).set(plannedRow.row, isListedFirst(plannedRow)));
    reading.setInclusion([plannedRow.row], isIncluded);
  }

  const columns: Column<PlannedRow>[] = [
    {
      header: t('console.importing.preview.row'),
      width: 1,
      renderCell: (plannedRow) => (
        <RowCheckbox
          label={t('console.importing.preview.include', { row: plannedRow.row })}
          isChecked={plannedRow.outcome !== 'excluded'}
          onChange={(isIncluded) => setInclusion(plannedRow, isIncluded)}
        >
          {plannedRow.row}
        </RowCheckbox>
      ),
    },
    {
      header: t('console.importing.preview.content'),
      renderCell: (row) => <RowDescription {...row} />,
    },
    {
      header: t('console.fields.result'),
      align: 'right',
      width: 1,
      renderCell: ({ outcome }) => (
        <StatusChip tone={TONE_BY_OUTCOME[outcome]}>
          {t(`console.importing.outcomes.${outcome}`)}
        </StatusChip>
      ),
    },
  ];
  const headingColumn: Column<PlannedRow> = {
    header: t('console.fields.actions'),
    isHeaderHidden: true,
    width: 44,
    renderCell: ({ row, outcome, title }) =>
      outcome !== 'excluded' && (
        <RowMenu rowName={truncate(title, { length: MAX_TEXT_LENGTH })}>
          <Menu.Item onClick={() => reading.setIsHeading(row, outcome !== 'section')}>
            {outcome === 'section'
              ? t('console.templateImport.makeItem')
              : t('console.templateImport.makeSection')}
          </Menu.Item>
        </RowMenu>
      ),
  };

  return (
    <Stack gap="xs">
      <Group role="group" aria-label={t('console.importing.preview.filter')} gap={6}>
        {(['all', ...ROW_OUTCOMES] as const)
          .filter((name) => name in rowsByFilter)
          .map((name) => (
            <Button
              key={name}
              variant={name === filter ? 'light' : 'subtle'}
              aria-pressed={name === filter}
              px="sm"
              onClick={() => setFilter(name)}
            >
              {t(`console.importing.filters.${name}`, { total: rowsByFilter[name]?.length ?? 0 })}
            </Button>
          ))}
      </Group>
      <PagedTable
        key={filter}
        label={t('console.importing.preview.title')}
        columns={reading.kind === 'templates' ? [...columns, headingColumn] : columns}
        rows={rowsByFilter[filter] ?? []}
        getRowKey={({ row }) => String(row)}
      />
    </Stack>
  );
}
