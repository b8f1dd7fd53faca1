import { randomUUID } from 'node:crypto';
import {
  buildCreateWrite,
  buildEditWrite,
  buildNoteWrite,
  buildTransitionWrite,
} from '@tallywalk/core';
import { getTimestamp, MINUTE_MS } from '../../apps/server/src/clock';
import { sendDeliveryBatch } from '../../apps/server/src/features/email/deliveryBatch';
import { createTestOrganisation, signIn } from './factories';

/** Sends every due delivery, in place of the worker. Returns the messages that a fake Mailer got. */
export async function sendDueEmails({ context, mailer }) {
  const startIndex = mailer.messages?.length;
  while (await sendDeliveryBatch(context));
  return mailer.messages?.slice(startIndex);
}

/** Returns `{ [user name]: subject }`, and fails when a user has several messages. */
export function getSubjectsByName(messages, users) {
  const entries = messages.map(({ to, subject }) => [
    users.find((user) => user.email === to)?.name ?? to,
    subject,
  ]);
  const subjectByName = Object.fromEntries(entries);
  if (Object.keys(subjectByName).length < entries.length) {
    throw new Error(`A recipient has more than one message: ${JSON.stringify(entries)}`);
  }
  return subjectByName;
}

/**
 * Creates an organisation whose site escalates to Sara after 10 minutes, to Mark after 60 and to
 * Dora after 240, with functions that write work orders over HTTP.
 */
export async function createWorkOrderScenario(server, organisationOptions = {}) {
  const org = await createTestOrganisation(server, organisationOptions);
  const people = {
    admin: org.admin,
    creator: await org.createUser({ role: 'inspector', name: 'Ines' }),
    assignee: await org.createUser({ role: 'assignee', name: 'Abel' }),
    otherAssignee: await org.createUser({ role: 'assignee', name: 'Omar' }),
    supervisor: await org.createUser({ role: 'supervisor', name: 'Sara' }),
    manager: await org.createUser({ role: 'supervisor', name: 'Mark' }),
    director: await org.createUser({ role: 'supervisor', name: 'Dora' }),
  };
  const rule = await org.createEscalationRule({
    levels: [
      { afterMinutesOverdue: 10, notifyUserIds: [people.supervisor.id] },
      { afterMinutesOverdue: 60, notifyUserIds: [people.manager.id] },
      { afterMinutesOverdue: 240, notifyUserIds: [people.director.id] },
    ],
  });
  const site = await org.createSite({ name: 'Harbour Office', escalationRuleId: rule.id });
  const area = await org.createArea({ name: 'Staff kitchen', siteId: site.id });
  const createContext = () => ({ nowMs: server.clock.getTimeMs(), createId: randomUUID });

  /** Signs in for each call, because tests move the clock past the lifetime of a token. */
  async function sendRequest(user, method, path, body?) {
    return server.request(method, path, { user: await signIn(server, user), body });
  }

  async function putRecord(user, path, body) {
    const reply = await sendRequest(user, 'PUT', path, body);
    if (reply.status !== 200) throw new Error(`PUT ${path}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  const putOrder = (user, id, body) => putRecord(user, `/workorders/${id}`, body);

  function buildCreation(fields = {}) {
    const defaults = { title: "Fire door won't close", description: '', priority: 'normal' };
    const references = { siteId: site.id, areaId: area.id, assigneeId: people.assignee.id };
    const dueAt = getTimestamp(server.clock, 60 * MINUTE_MS);
    return buildCreateWrite({ ...defaults, ...references, dueAt, ...fields }, createContext());
  }

  const createOrder = (fields = {}, user = people.creator) =>
    putOrder(user, randomUUID(), buildCreation(fields));

  return {
    ...people,
    users: Object.values(people),
    org,
    site,
    area,
    sendRequest,
    buildCreation,
    createContext,
    createOrder,
    createOverdueOrder: (minuteCount, fields = {}) =>
      createOrder({ dueAt: getTimestamp(server.clock, -minuteCount * MINUTE_MS), ...fields }),
    getOrder: async ({ id }) => (await sendRequest(org.admin, 'GET', `/workorders/${id}`)).body,
    editOrder: (user, order, changes) =>
      putOrder(user, order.id, buildEditWrite(order, changes, createContext())),
    addNote: (user, order, input) =>
      putOrder(user, order.id, buildNoteWrite(order, input, createContext())),
    async applyTransitions(user, order, ...transitions) {
      for (const transition of transitions) {
        const input = { transition, note: transition === 'complete' ? 'Hinge replaced' : '' };
        order = await putOrder(user, order.id, buildTransitionWrite(order, input, createContext()));
      }
      return order;
    },
    updateUser: ({ id, name, email, role, active }, changes) =>
      putRecord(org.admin, `/admin/users/${id}`, { name, email, role, active, ...changes }),
  };
}
