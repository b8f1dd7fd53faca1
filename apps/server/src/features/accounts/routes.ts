import {
  deactivationQuerySchema,
  idParamsSchema,
  invitationListReplySchema,
  passwordResetBodySchema,
  passwordTokenOwnerSchema,
  setPasswordBodySchema,
  userBodySchema,
  userResponsibilitiesSchema,
  userSchema,
} from '@tallywalk/core';
import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { getClientNetwork } from '../../http/clientNetwork';
import { revokeUserSessions } from '../auth/sessions';
import { addPrecondition } from '../setup/preconditions';
import { listInvitations, resendInvitation } from './invitations';
import { createPasswordResetRequester } from './passwordResets';
import { getPasswordTokenOwner, redeemPasswordToken } from './passwordTokens';
import { getUserResponsibilities } from './responsibilities';
import { getUserRow, type UserKey } from '../users/userQueries';
import { removeUser, saveUser } from './userWrites';

const acceptedResponse = { 202: z.object({}) };
const emptyResponse = { 204: z.undefined() };

function getUserKey(request: { user: { orgId: string }; params: { id: string } }): UserKey {
  return { orgId: request.user.orgId, id: request.params.id };
}

function registerUserRoutes(app: App, context: AppContext): void {
  const { db } = context;
  const config = { access: 'manageSetup' } as const;
  const tags = ['Users'];
  const params = idParamsSchema;

  app.put(
    '/admin/users/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Create or replace a user; a new user without a password is invited by e-mail',
        params,
        querystring: deactivationQuerySchema,
        body: addPrecondition(userBodySchema, userSchema),
        response: { 200: userSchema },
      },
    },
    (request) => {
      const { body, query, user: sender } = request;
      const runSave = () => saveUser(context, getUserKey(request), body, { ...query, sender });
      return body.password ? app.runPasswordTask(request, runSave) : runSave();
    },
  );

  app.delete(
    '/admin/users/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Remove a user from the organisation',
        params,
        querystring: deactivationQuerySchema,
        response: { 200: userSchema },
      },
    },
    (request) =>
      removeUser(context, getUserKey(request), { ...request.query, sender: request.user }),
  );

  app.post(
    '/admin/users/:id/sign-out',
    {
      config,
      schema: { tags, summary: 'Sign a user out everywhere', params, response: emptyResponse },
    },
    async (request, reply) => {
      const { orgId, id } = await getUserRow(db, getUserKey(request));
      await revokeUserSessions(db, orgId, id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/admin/users/:id/responsibilities',
    {
      config,
      schema: {
        tags,
        summary: "Get a user's open work orders, recipient lists and escalation levels",
        params,
        response: { 200: userResponsibilitiesSchema },
      },
    },
    async (request) => getUserResponsibilities(db, await getUserRow(db, getUserKey(request))),
  );

  app.post(
    '/admin/users/:id/invitation',
    {
      config,
      schema: { tags, summary: 'Send an invitation again', params, response: acceptedResponse },
    },
    async (request, reply) => {
      await resendInvitation(context, getUserKey(request));
      return reply.code(202).send({});
    },
  );

  app.get(
    '/admin/invitations',
    {
      config,
      schema: {
        tags,
        summary: 'List the invitations that have not been accepted',
        response: { 200: invitationListReplySchema },
      },
    },
    async ({ user }) => ({ invitations: await listInvitations(context, user.orgId) }),
  );
}

function registerPasswordRoutes(app: App, context: AppContext): void {
  const config = { access: 'public' } as const;
  const tags = ['Sign-in'];
  const requestPasswordReset = createPasswordResetRequester(context);

  app.post(
    '/auth/password-reset',
    {
      config,
      schema: {
        tags,
        summary: 'E-mail a set-password link, if the address or username has an active account',
        body: passwordResetBodySchema,
        response: acceptedResponse,
      },
    },
    async (request, reply) => {
      await requestPasswordReset(request.body.email, getClientNetwork(request));
      return reply.code(202).send({});
    },
  );

  app.post(
    '/auth/password-token',
    {
      config,
      schema: {
        tags,
        summary: 'Get the account of a set-password token, without using the token',
        body: setPasswordBodySchema.pick({ token: true }),
        response: { 200: passwordTokenOwnerSchema },
      },
    },
    ({ body }) => getPasswordTokenOwner(context, body.token),
  );

  app.post(
    '/auth/password',
    {
      config,
      schema: {
        tags,
        summary: 'Set a password with the token of an invitation or a reset',
        body: setPasswordBodySchema,
        response: emptyResponse,
      },
    },
    async (request, reply) => {
      await app.runPasswordTask(request, () => redeemPasswordToken(context, request.body));
      return reply.code(204).send();
    },
  );
}

export function registerAccountRoutes(app: App, context: AppContext): void {
  registerUserRoutes(app, context);
  registerPasswordRoutes(app, context);
}
