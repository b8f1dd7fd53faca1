import {
  ApiError,
  APP_VERSION_HEADER,
  bootstrapQuerySchema,
  bootstrapReplySchema,
  changesQuerySchema,
  changesReplySchema,
  isSupportedAppVersion,
  MIN_APP_VERSION,
  timeReplySchema,
} from '@tallywalk/core';
import type { FastifyRequest } from 'fastify';
import { getTimestamp } from '../../clock';
import type { App, AppContext } from '../../context';
import { sendJson } from '../../http/serialisedJson';
import { recordPhoneStatus } from '../phones/phoneStatuses';
import { createBootstrapReader } from './bootstrap';
import { createChangeFeed } from './changeFeed';
import { decodeCursor } from './cursor';

const tags = ['Sync'];

function assertAppIsSupported(headers: FastifyRequest['headers']): void {
  const version = headers[APP_VERSION_HEADER];
  if (typeof version !== 'string' || isSupportedAppVersion(version)) return;
  const message = `${APP_VERSION_HEADER} must be ${MIN_APP_VERSION} or later`;
  throw new ApiError('upgrade_required', message, { minVersion: MIN_APP_VERSION });
}

export function registerSyncRoutes(app: App, context: AppContext): void {
  const readBootstrap = createBootstrapReader(context.db);
  const { readChanges } = createChangeFeed(context);

  // Public, because a deactivated user's phone needs it for its last uploads.
  app.get(
    '/sync/time',
    {
      config: { access: 'public' },
      schema: { tags, summary: "Get the server's time", response: { 200: timeReplySchema } },
    },
    () => ({ time: getTimestamp(context.clock) }),
  );

  app.get(
    '/sync/bootstrap',
    {
      config: { access: 'member' },
      schema: {
        tags,
        summary: 'Get the set-up that the caller may see, and the first cursor',
        querystring: bootstrapQuerySchema,
        response: { 200: bootstrapReplySchema },
      },
    },
    async ({ user, headers, query }, reply) => {
      assertAppIsSupported(headers);
      return sendJson(reply, await readBootstrap(user, query.kinds));
    },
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
    async ({ user, headers, query }, reply) => {
      const appVersion = headers[APP_VERSION_HEADER]?.toString();
      await recordPhoneStatus(context, user, { appVersion, pendingCount: query.pendingCount });
      assertAppIsSupported(headers);
      return sendJson(reply, await readChanges(user, decodeCursor(query.since)));
    },
  );
}
