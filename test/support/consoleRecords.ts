import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buildCreateWrite } from '@tallywalk/core';
import { DAY_MS, getTimestamp, MINUTE_MS } from '../../apps/server/src/clock';
import { uploadInspection } from './reportFixtures';
import { uploadPhoto } from './testImages';

/** Returns functions that upload records through the API, as the inspector's phone does. */
export function createUploader(server, organisation) {
  async function sendRequest(method, path, body?, user = organisation.inspector) {
    const response = await server.request(method, path, { user, body });
    assert.equal(response.status, 200, JSON.stringify(response.body));
    return response.body;
  }

  const createWriteContext = () => ({ nowMs: server.clock.getTimeMs(), createId: randomUUID });

  return {
    uploadInspection({ ageDays = 0, ...options } = {}) {
      const submittedAt = getTimestamp(server.clock, -ageDays * DAY_MS);
      return uploadInspection(server, organisation, { submittedAt, ...options });
    },

    uploadPhoto: () => uploadPhoto(server, organisation.inspector),

    uploadWorkOrder({ dueInMinutes = 60, ...fields } = {}) {
      const form = {
        title: 'Fix the tap',
        description: '',
        siteId: organisation.site.id,
        areaId: null,
        priority: 'normal' as const,
        assigneeId: organisation.assignee.id,
        dueAt: getTimestamp(server.clock, dueInMinutes * MINUTE_MS),
        photoIds: [],
        ...fields,
      };
      const body = buildCreateWrite(form, createWriteContext());
      return sendRequest('PUT', `/workorders/${randomUUID()}`, body);
    },

    /** Sends, as the admin, the write that one of core's builders makes from `input`. */
    uploadWrite(order, buildWrite, input) {
      const body = buildWrite(order, input, createWriteContext());
      return sendRequest('PUT', `/workorders/${order.id}`, body, organisation.admin);
    },

    getWorkOrder: (id) => sendRequest('GET', `/workorders/${id}`),
  };
}
