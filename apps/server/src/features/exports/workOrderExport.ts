import {
  getLocalTimeMs,
  getUserLabels,
  getZonedRange,
  indexById,
  type WorkOrderFilter,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import map from 'lodash/map.js';
import Papa from 'papaparse';
import { getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { API_I18N } from '../../i18n';
import type { ReportScope } from '../inspections/inspectionFilters';
import { listAreas, listSites } from '../setup/setupQueries';
import { listUsers } from '../users/userQueries';
import { listWorkOrders } from '../work-orders/workOrderList';
import { formatCells } from './csvCells';
import { WIDEST_RANGE } from './csvExport';
import { WORK_ORDER_COLUMNS, type WorkOrderCell } from './workOrderColumns';

const BATCH_SIZE = 500;

/** Yields batches of rows, the header first. A slow download holds no database connection. */
async function* generateRowBatches(
  context: AppContext,
  scope: ReportScope,
  filter: WorkOrderFilter,
): AsyncGenerator<WorkOrderCell[][]> {
  const { db, clock } = context;
  const { timeZone } = scope;
  const zonedRange = getZonedRange(WIDEST_RANGE, timeZone);
  const userLabelById = getUserLabels(API_I18N.t, await listUsers(db, scope));
  const sharedFields = {
    now: getTimestamp(clock),
    timeZone,
    getUserName: (userId: string) => userLabelById.get(userId),
    toLocalTime: (time: string | null) =>
      time === null ? null : new Date(getLocalTimeMs(Date.parse(time), zonedRange)),
  };
  yield [Object.keys(WORK_ORDER_COLUMNS)];

  let cursor: string | undefined;
  do {
    const page = await listWorkOrders(context, scope, { ...filter, cursor, limit: BATCH_SIZE });
    const orders = page.workOrders;
    const siteById = indexById(await listSites(db, scope, map(orders, 'siteId')));
    const areaById = indexById(await listAreas(db, scope, compact(map(orders, 'areaId'))));
    yield orders.map((order) => {
      const location = { site: siteById.get(order.siteId), area: areaById.get(order.areaId ?? '') };
      const source = { ...sharedFields, ...location, order };
      return Object.values(WORK_ORDER_COLUMNS).map((getCell) => getCell(source));
    });
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

function toCsvCell(cell: WorkOrderCell) {
  return cell instanceof Date ? cell.toISOString().slice(0, 19).replace('T', ' ') : cell;
}

export async function* generateWorkOrderCsv(
  context: AppContext,
  scope: ReportScope,
  filter: WorkOrderFilter,
): AsyncGenerator<string> {
  yield Papa.BYTE_ORDER_MARK;
  for await (const rows of generateRowBatches(context, scope, filter)) {
    yield rows.map((cells) => `${formatCells(cells.map(toCsvCell))}\r\n`).join('');
  }
}
