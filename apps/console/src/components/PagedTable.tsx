import { type ComponentProps, useState } from 'react';
import { DataTable } from './DataTable';
import { usePage } from '../hooks/usePage';
import { Pager } from './Pager';

type PagedTableProps<Row> = ComponentProps<typeof DataTable<Row>> & { pageSize?: number };

/** Pages `rows` in the browser. Change its `key` to return to the first page. */
export function PagedTable<Row>({ rows, pageSize = 50, ...tableProps }: PagedTableProps<Row>) {
  const [pageIndex, setPageIndex] = useState(0);
  const page = usePage(rows, pageSize, pageIndex, setPageIndex);
  return (
    <div>
      <DataTable {...tableProps} rows={page.rows} />
      <Pager {...page.pagerProps} />
    </div>
  );
}
