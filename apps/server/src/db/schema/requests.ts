import type { Language } from '@tallywalk/core';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

/** A request as it was sent, which is what its sender sees however its work order is edited. */
export const requests = pgTable(
  'requests',
  {
    orgId: uuid().notNull(),
    workOrderId: uuid().notNull(),
    siteId: uuid().notNull(),
    areaId: uuid(),
    description: text().notNull(),
    /** Also identifies a repeated submission. A client's token opens no page. */
    statusTokenHash: text().notNull().unique('requests_status_token_hash_unique'),
    /** Set for a request from a signed-in client. */
    clientId: uuid(),
    /** The language in which the sender read the form. */
    language: text().$type<Language>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.workOrderId] }),
    index('requests_client').on(table.orgId, table.clientId),
  ],
);
