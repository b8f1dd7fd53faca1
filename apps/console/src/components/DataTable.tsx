import { VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, type LinkProps, useLocation } from 'react-router';
import classes from './DataTable.module.css';

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  align?: 'left' | 'right';
  width?: number | string;
  isHeaderHidden?: boolean;
  /** Hides the column while the table is narrower than 36 rem (`sm`) or 44 rem (`md`). */
  visibleFrom?: 'sm' | 'md';
}

interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
}

export function DataTable<Row>({ label, columns, rows, getRowKey }: DataTableProps<Row>) {
  return (
    <div className={classes.container}>
      <table className={classes.table} aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ header, align, width, isHeaderHidden, visibleFrom }) => (
              <th
                key={header}
                scope="col"
                style={{ width }}
                data-align={align}
                data-visible-from={visibleFrom}
              >
                {isHeaderHidden ? <VisuallyHidden>{header}</VisuallyHidden> : header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={getRowKey(row)}>
              {columns.map(({ header, align, visibleFrom, renderCell }) => (
                <td key={header} data-align={align} data-visible-from={visibleFrom}>
                  {renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A row's main link. Its target covers the row, beneath the row's other links and buttons. */
export function RowLink(props: LinkProps) {
  const { pathname } = useLocation();
  return <Link state={{ listPathname: pathname }} {...props} className={classes.rowLink} />;
}

interface CellDetailProps {
  /** Shows the line only while the columns with this `visibleFrom` are hidden. */
  hiddenFrom?: Column<unknown>['visibleFrom'];
  children: ReactNode;
}

/** A cell's secondary line. */
export function CellDetail({ hiddenFrom, children }: CellDetailProps) {
  return (
    <div className={classes.cellDetail} data-hidden-from={hiddenFrom}>
      {children}
    </div>
  );
}
