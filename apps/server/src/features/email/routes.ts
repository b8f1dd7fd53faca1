import { randomUUID } from 'node:crypto';
import {
  emailDeliverySchema,
  emailLogQuerySchema,
  emailLogReplySchema,
  idParamsSchema,
  queuedEmailsReplySchema,
} from '@tallywalk/core';
import type { App, AppContext } from '../../context';
import { getDelivery, listDeliveries, retryFailedDeliveries } from './emailLog';
import { queueEmails } from './outbox';

const config = { access: 'manageSetup' } as const;
const tags = ['E-mail log'];

export function registerEmailRoutes(app: App, context: AppContext): void {
  const { db, clock } = context;

  app.get(
    '/admin/emails',
    {
      config,
      schema: {
        tags,
        summary: 'List e-mail deliveries, newest first',
        querystring: emailLogQuerySchema,
        response: { 200: emailLogReplySchema },
      },
    },
    ({ user, query }) => listDeliveries(db, user, query),
  );

  app.post(
    '/admin/emails/retry',
    {
      config,
      schema: {
        tags,
        summary: 'Send every failed e-mail again',
        response: { 200: queuedEmailsReplySchema },
      },
    },
    async ({ user }) => ({ queuedCount: await retryFailedDeliveries(context, user) }),
  );

  app.post(
    '/admin/emails/:id/retry',
    {
      config,
      schema: {
        tags,
        summary: 'Send one failed e-mail again',
        description: '`queuedCount` is 0 when nothing is left to send.',
        params: idParamsSchema,
        response: { 200: queuedEmailsReplySchema },
      },
    },
    async ({ user, params }) => {
      const { id } = await getDelivery(db, user, params.id);
      return { queuedCount: await retryFailedDeliveries(context, user, id) };
    },
  );

  app.post(
    '/admin/emails/test',
    {
      config,
      schema: {
        tags,
        summary: "Send a test e-mail to the caller's own address",
        response: { 200: emailDeliverySchema },
      },
    },
    async ({ user }) => {
      const { orgId, id: userId, email } = user;
      const id = randomUUID();
      await queueEmails(db, clock, [{ id, orgId, kind: 'test', userId, recipientEmail: email }]);
      return getDelivery(db, user, id);
    },
  );
}
