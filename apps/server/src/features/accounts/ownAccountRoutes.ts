import {
  passwordChangeBodySchema,
  preferencesBodySchema,
  preferencesReplySchema,
  type PreferencesReply,
} from '@tallywalk/core';
import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import { users } from '../../db/schema';
import { getClientNetwork } from '../../http/clientNetwork';
import { changeOwnPassword } from './passwordChange';
import { convertToUser, getUserRow, matchUser, type UserRow } from '../users/userQueries';

function convertToPreferences(row: UserRow): PreferencesReply {
  return { ...convertToUser(row), receivesMorningEmail: row.receivesMorningEmail };
}

export function registerOwnAccountRoutes(app: App, context: AppContext): void {
  const { db } = context;

  app.post(
    '/account/password',
    {
      config: { access: 'member' },
      schema: {
        tags: ['Users'],
        summary: "Change the caller's own password, and sign them out everywhere else",
        body: passwordChangeBodySchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await app.runPasswordTask(request, () =>
        changeOwnPassword(context, request.user, request.body, getClientNetwork(request)),
      );
      return reply.code(204).send();
    },
  );

  app.get(
    '/account/preferences',
    {
      config: { access: 'member' },
      schema: {
        tags: ['Users'],
        summary: "Get the caller's own preferences",
        response: { 200: preferencesReplySchema },
      },
    },
    async ({ user }) => convertToPreferences(await getUserRow(db, user)),
  );

  app.put(
    '/account/preferences',
    {
      config: { access: 'member' },
      schema: {
        tags: ['Users'],
        summary: "Change the caller's own preferences",
        body: preferencesBodySchema,
        response: { 200: preferencesReplySchema },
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
        return convertToPreferences(row);
      }),
  );
}
