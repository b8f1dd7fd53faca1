import { type ComponentProps, useState } from 'react';
import { DataTable } from './DataTable';
import { formatNumber } from './formatNumber';
import { Pager } from './Pager';

type PagedTableProps<Row> = ComponentProps<typeof DataTable<Row>> & { pageSize?: number };

/** Pages `rows` in the browser. Change its `key` to return to the first page. */
export function PagedTable<Row>({ rows, pageSize = 50, ...tableProps }: PagedTableProps<Row>) {
  const [requestedPageIndex, setPageIndex] = useState(0);
  const lastPageIndex = Math.max(0, Math.ceil(rows.length / pageSize) - 1);
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const startIndex = pageIndex * pageSize;
  const endIndex = Math.min(startIndex + pageSize, rows.length);
  return (
    <div>
      <DataTable {...tableProps} rows={rows.slice(startIndex, endIndex)} />
      <Pager
        summary={`${formatNumber(startIndex + 1)}–${formatNumber(endIndex)} of ${formatNumber(rows.length)}`}
        onPrevious={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined}
        onNext={pageIndex < lastPageIndex ? () => setPageIndex(pageIndex + 1) : undefined}
      />
    </div>
  );
}
