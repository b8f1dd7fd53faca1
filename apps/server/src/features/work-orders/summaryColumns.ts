import { getTableColumns } from 'drizzle-orm';
import omit from 'lodash/omit.js';
import { workOrders } from '../../db/schema';

/** Every column except the history, which can take megabytes. */
export const summaryColumns = omit(getTableColumns(workOrders), 'events', 'writes');
