import { useDidUpdate } from '@mantine/hooks';
import { MAX_PAGE_SIZE } from '@tallywalk/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { SETUP_QUERY_FILTER } from '../api/bootstrap';
import { RequestError } from '../api/client';

export const MAX_PRINTED_ROW_COUNT = 5000;

type PageLoader<Row> = (page: {
  cursor?: string;
  limit: number;
}) => Promise<{ rows: Row[]; nextCursor: string | null }>;

async function loadAllRows<Row>(loadPage: PageLoader<Row>): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | undefined;
  while (rows.length < MAX_PRINTED_ROW_COUNT) {
    const page = await loadPage({ cursor, limit: MAX_PAGE_SIZE });
    rows.push(...page.rows);
    if (!page.nextCursor) return rows;
    cursor = page.nextCursor;
  }
  throw new RequestError('too_many_rows', `The row count exceeds ${MAX_PRINTED_ROW_COUNT}`);
}

/** Loads every page of a list for `PrintButton`, and keeps the rows until `listQuery` has newer ones. */
export function usePrintedRows<Row>(listQuery: UseQueryResult, loadPage: PageLoader<Row>) {
  const queryClient = useQueryClient();
  const [printedRows, setPrintedRows] = useState<Row[] | null>(null);
  useDidUpdate(() => setPrintedRows(null), [listQuery.dataUpdatedAt]);

  async function loadData() {
    // A row on a later page can refer to a record that the cached set-up data lacks.
    await queryClient.refetchQueries(SETUP_QUERY_FILTER, { throwOnError: true });
    return loadAllRows(loadPage);
  }

  const isDisabled = listQuery.data === undefined;
  return {
    printedRows,
    printButtonProps: { loadData, onLoaded: (rows: Row[]) => setPrintedRows(rows), isDisabled },
  };
}
