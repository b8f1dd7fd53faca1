import { bootstrapReplySchema, changesQuerySchema, changesReplySchema } from '@tallywalk/core';
import type { App, AppContext } from '../../context';
import { readBootstrap, readChanges } from './changeFeed';
import { decodeCursor } from './cursor';

const tags = ['Sync'];

export function registerSyncRoutes(app: App, context: AppContext): void {
  app.get(
    '/sync/bootstrap',
    {
      config: { access: 'member' },
      schema: {
        tags,
        summary: "Get the organisation's set-up, and the first cursor",
        response: { 200: bootstrapReplySchema },
      },
    },
    ({ user }) => readBootstrap(context, user.orgId),
  );

  app.get(
    '/sync/changes',
    {
      config: { access: 'member' },
      schema: {
        tags,
        summary: 'Get the next page of the change feed',
        querystring: changesQuerySchema,
        response: { 200: changesReplySchema },
      },
    },
    ({ user, query }) => readChanges(context, user, decodeCursor(query.since)),
  );
}
