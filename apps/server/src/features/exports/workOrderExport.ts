import { getUserLabels, indexById, type WorkOrderFilter } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import map from 'lodash/map.js';
import { getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { API_I18N } from '../../i18n';
import type { ReportScope } from '../inspections/inspectionFilters';
import { listAreas, listSites } from '../setup/setupQueries';
import { listUsers } from '../users/userQueries';
import { countListedWorkOrders, listWorkOrders } from '../work-orders/workOrderList';
import { createTimeConverter, getCells, type Cell, type ExportTable } from './exportTable';
import { WORK_ORDER_COLUMNS } from './workOrderColumns';

const BATCH_SIZE = 500;

/** Each batch is a query of its own, so a slow download holds no database connection. */
async function* generateRowBatches(
  context: AppContext,
  scope: ReportScope,
  filter: WorkOrderFilter,
): AsyncGenerator<Cell[][]> {
  const { db, clock } = context;
  const { timeZone } = scope;
  const convertTime = createTimeConverter(timeZone);
  const userLabelById = getUserLabels(API_I18N.t, await listUsers(db, scope));
  const sharedFields = {
    now: getTimestamp(clock),
    timeZone,
    getUserName: (userId: string) => userLabelById.get(userId),
    toLocalTime: (time: string | null) => (time === null ? null : convertTime(Date.parse(time))),
  };

  let cursor: string | undefined;
  do {
    const page = await listWorkOrders(context, scope, { ...filter, cursor, limit: BATCH_SIZE });
    const orders = page.workOrders;
    const siteById = indexById(await listSites(db, scope, map(orders, 'siteId')));
    const areaById = indexById(await listAreas(db, scope, compact(map(orders, 'areaId'))));
    yield orders.map((order) => {
      const location = { site: siteById.get(order.siteId), area: areaById.get(order.areaId ?? '') };
      return getCells(WORK_ORDER_COLUMNS, { ...sharedFields, ...location, order });
    });
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export function createWorkOrderTable(
  context: AppContext,
  scope: ReportScope,
  filter: WorkOrderFilter,
): ExportTable {
  return {
    name: 'Work orders',
    columns: WORK_ORDER_COLUMNS,
    rowBatches: generateRowBatches(context, scope, filter),
    countRows: () => countListedWorkOrders(context, scope, filter),
  };
}
