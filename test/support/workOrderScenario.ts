import { randomUUID } from 'node:crypto';
import {
  buildEditWrite,
  buildNoteWrite,
  buildTransitionWrite,
  HOUR_MS,
  MINUTE_MS,
} from '@tallywalk/core';
import { getTimestamp } from '../../apps/server/src/clock';
import { createTestOrganisation, createWriteContext } from './factories';
import { putAs, requestAs } from './userRequests';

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

  const sendRequest = (user, method, path, body?) => requestAs(server, user, method, path, body);

  const putOrder = (user, id, body) => putAs(server, user, `/workorders/${id}`, body);

  function buildCreation(fields = {}) {
    return org.createWorkOrderBody({
      title: "Fire door won't close",
      siteId: site.id,
      areaId: area.id,
      assigneeId: people.assignee.id,
      dueAt: getTimestamp(server.clock, HOUR_MS),
      ...fields,
    });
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
    createOrder,
    createOverdueOrder: (minuteCount, fields = {}) =>
      createOrder({ dueAt: getTimestamp(server.clock, -minuteCount * MINUTE_MS), ...fields }),
    getOrder: async ({ id }) => (await sendRequest(org.admin, 'GET', `/workorders/${id}`)).body,
    editOrder: (user, order, changes) =>
      putOrder(user, order.id, buildEditWrite(order, changes, createWriteContext(server))),
    addNote: (user, order, input) =>
      putOrder(user, order.id, buildNoteWrite(order, input, createWriteContext(server))),
    async applyTransitions(user, order, ...transitions) {
      for (const transition of transitions) {
        const input = { transition, note: transition === 'complete' ? 'Hinge replaced' : '' };
        order = await putOrder(
          user,
          order.id,
          buildTransitionWrite(order, input, createWriteContext(server)),
        );
      }
      return order;
    },
    updateUser: ({ id, name, email, role, active }, changes) =>
      putAs(server, org.admin, `/admin/users/${id}`, { name, email, role, active, ...changes }),
  };
}
