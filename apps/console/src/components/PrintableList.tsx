import { Text } from '@mantine/core';
import { formatCount } from '@tallywalk/core';
import type { ReactNode } from 'react';

interface PrintableListProps<Row> {
  rowName: string;
  printedRows: Row[] | null;
  renderRows: (rows: Row[]) => ReactNode;
  /** The page of the list that the screen shows. */
  children: ReactNode;
}

/** Prints `printedRows`, once they are loaded, instead of `children`. */
export function PrintableList<Row>({
  rowName,
  printedRows,
  renderRows,
  children,
}: PrintableListProps<Row>) {
  return (
    <>
      <div data-print={printedRows ? 'hidden' : undefined}>{children}</div>
      {printedRows && (
        <div data-print="only">
          <Text fw={700} px={8}>
            {formatCount(printedRows.length, rowName)}
          </Text>
          {renderRows(printedRows)}
        </div>
      )}
    </>
  );
}
