import { Checkbox, Group, Stack } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { createSearch } from '@tallywalk/core';
import { useMemo, useState } from 'react';
import type { Column } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { formatNumber } from '../../../components/formatNumber';
import { PagedTable } from '../../../components/PagedTable';
import { SearchInput } from '../../../components/SearchInput';

interface SearchableTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  /** Must be stable between renders, because the search index depends on it. */
  getSearchText: (row: Row) => string;
  /** Rows that are listed only on request, and the adjective for them. By default, archived rows. */
  isHidden?: (row: Row) => boolean;
  hiddenLabel?: string;
}

export function SearchableTable<Row extends { id: string; archived?: boolean }>({
  rows,
  getSearchText,
  isHidden = (row) => row.archived === true,
  hiddenLabel = 'archived',
  ...tableProps
}: SearchableTableProps<Row>) {
  const [search, setSearch] = useState('');
  const [showsHiddenRows, setShowsHiddenRows] = useState(false);
  const searchRows = useMemo(() => createSearch(rows, getSearchText), [rows, getSearchText]);
  const matches = searchRows(search);
  const hiddenMatchCount = matches.filter(isHidden).length;
  const visibleRows = showsHiddenRows ? matches : matches.filter((row) => !isHidden(row));

  return (
    <Stack gap="xs">
      <Group justify="space-between" gap="xs">
        <SearchInput
          label={`Search ${tableProps.label.toLowerCase()}`}
          flex="0 1 22rem"
          value={search}
          onChange={setSearch}
        />
        {rows.some(isHidden) && (
          <Checkbox
            label={`Show ${hiddenLabel} (${formatNumber(hiddenMatchCount)})`}
            py="sm"
            checked={showsHiddenRows}
            onChange={(event) => setShowsHiddenRows(event.currentTarget.checked)}
          />
        )}
      </Group>
      {visibleRows.length > 0 ? (
        <PagedTable key={search} {...tableProps} rows={visibleRows} getRowKey={(row) => row.id} />
      ) : (
        <EmptyState
          icon={mdiMagnify}
          title={search.trim() ? 'Nothing matches' : `All are ${hiddenLabel}`}
          description={
            hiddenMatchCount > 0
              ? `Tick “Show ${hiddenLabel}” to see more.`
              : 'Check the spelling, or try fewer words.'
          }
        />
      )}
    </Stack>
  );
}
