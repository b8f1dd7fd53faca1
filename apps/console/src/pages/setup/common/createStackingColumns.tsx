import { Group } from '@mantine/core';
import { CellDetail, type Column } from '../../../components/DataTable';

/** In a narrow table, moves the cells of the other columns onto a line in the first column. */
export function createStackingColumns<Row>(
  columns: [Column<Row>, ...Column<Row>[]],
): Column<Row>[] {
  const [mainColumn, ...detailColumns] = columns;
  const width = detailColumns.length > 3 ? '16%' : '18%';
  const renderCell = (row: Row) => (
    <>
      {mainColumn.renderCell(row)}
      <CellDetail hiddenFrom="md">
        <Group gap="4px 10px" my={2}>
          {detailColumns.map((column) => (
            <span key={column.header}>{column.renderCell(row)}</span>
          ))}
        </Group>
      </CellDetail>
    </>
  );
  return [
    { ...mainColumn, renderCell },
    ...detailColumns.map((column): Column<Row> => ({ ...column, width, visibleFrom: 'md' })),
  ];
}
