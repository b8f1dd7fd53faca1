import { Checkbox, Group, Stack } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { createSearch } from '@tallywalk/core';
import { useMemo, useState } from 'react';
import type { Column } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { PagedTable } from '../../../components/PagedTable';
import { SearchInput } from '../../../components/SearchInput';
import { useI18n } from '../../../hooks/useI18n';
import { type BulkChange, useBulkSelection } from './useBulkSelection';

interface SearchableTableProps<Row> {
  label: string;
  searchLabel: string;
  columns: Column<Row>[];
  rows: Row[];
  /** Must be stable between renders, because the search index depends on it. */
  getSearchText: (row: Row) => string;
  /** Rows that are listed only on request, and what they are. By default, archived rows. */
  isHidden?: (row: Row) => boolean;
  hiddenKind?: 'archived' | 'removed';
  /** Lets the user select rows and change them at once. */
  bulkChange?: BulkChange<Row>;
}

export function SearchableTable<Row extends { id: string; archived?: boolean }>({
  rows,
  getSearchText,
  isHidden = (row) => row.archived === true,
  hiddenKind = 'archived',
  searchLabel,
  label,
  columns,
  bulkChange,
}: SearchableTableProps<Row>) {
  const { t } = useI18n();
  const [search, setSearch] = useState('');
  const [showsHiddenRows, setShowsHiddenRows] = useState(false);
  const searchRows = useMemo(() => createSearch(rows, getSearchText), [rows, getSearchText]);
  const matches = searchRows(search);
  const hiddenMatchCount = matches.filter(isHidden).length;
  const visibleRows = showsHiddenRows ? matches : matches.filter((row) => !isHidden(row));
  const selection = useBulkSelection(rows, visibleRows, bulkChange);

  return (
    <Stack gap="xs">
      <Group justify="space-between" gap="xs">
        <SearchInput label={searchLabel} flex="0 1 22rem" value={search} onChange={setSearch} />
        <Group gap="0 1.25rem">
          {rows.some(isHidden) && (
            <Checkbox
              label={t(`console.search.${hiddenKind}.show`, { count: hiddenMatchCount })}
              py="sm"
              checked={showsHiddenRows}
              onChange={(event) => setShowsHiddenRows(event.currentTarget.checked)}
            />
          )}
          {selection.controls}
        </Group>
      </Group>
      {visibleRows.length > 0 ? (
        <PagedTable
          key={search}
          label={label}
          columns={[...selection.columns, ...columns]}
          rows={visibleRows}
          getRowKey={(row) => row.id}
        />
      ) : (
        <EmptyState
          icon={mdiMagnify}
          title={
            search.trim() ? t('console.search.noMatches') : t(`console.search.${hiddenKind}.all`)
          }
          description={
            hiddenMatchCount > 0
              ? t(`console.search.${hiddenKind}.hint`)
              : t('console.search.spellingHint')
          }
        />
      )}
    </Stack>
  );
}
