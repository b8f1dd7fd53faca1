import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useI18n } from '../hooks/useI18n';

interface PrintableListProps<Row> {
  rowKind: 'inspection' | 'workOrder';
  printedRows: Row[] | null;
  renderRows: (rows: Row[]) => ReactNode;
  /** The page of the list that the screen shows. */
  children: ReactNode;
}

/** Prints `printedRows`, once they are loaded, instead of `children`. */
export function PrintableList<Row>({
  rowKind,
  printedRows,
  renderRows,
  children,
}: PrintableListProps<Row>) {
  const { t } = useI18n();
  return (
    <>
      <div data-print={printedRows ? 'hidden' : undefined}>{children}</div>
      {printedRows && (
        <div data-print="only">
          <Text fw={700} px={8}>
            {t(`console.printing.rowCount.${rowKind}`, { count: printedRows.length })}
          </Text>
          {renderRows(printedRows)}
        </div>
      )}
    </>
  );
}
