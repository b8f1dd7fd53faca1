import { phoneListReplySchema } from '@tallywalk/core';
import { eq } from 'drizzle-orm';
import type { App, AppContext } from '../../context';
import { phoneStatuses } from '../../db/schema';

export function registerPhoneRoutes(app: App, { db }: AppContext): void {
  app.get(
    '/admin/phones',
    {
      config: { access: 'manageSetup' },
      schema: {
        tags: ['Sync'],
        summary: "List what each user's phone reported at its last sync",
        response: { 200: phoneListReplySchema },
      },
    },
    async ({ user }) => ({
      phones: await db.select().from(phoneStatuses).where(eq(phoneStatuses.orgId, user.orgId)),
    }),
  );
}
