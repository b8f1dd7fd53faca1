import { preferencesBodySchema, userSchema } from '@tallywalk/core';
import type { App, AppContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import { users } from '../../db/schema';
import { convertToUser, getUserRow, matchUser } from './userQueries';

export function registerOwnAccountRoutes(app: App, { db }: AppContext): void {
  app.put(
    '/account/preferences',
    {
      config: { access: 'member' },
      schema: {
        tags: ['Users'],
        summary: "Change the caller's own preferences",
        body: preferencesBodySchema,
        response: { 200: userSchema },
      },
    },
    ({ user, body }) =>
      db.transaction(async (transaction) => {
        // `id` keeps the statement valid when `body` is empty.
        await transaction
          .update(users)
          .set({ id: user.id, ...body })
          .where(matchUser(user));
        const row = await getUserRow(transaction, user);
        await recordChanges(transaction, user.orgId, [{ entity: 'user', entityId: user.id }]);
        return convertToUser(row);
      }),
  );
}
