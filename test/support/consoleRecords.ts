import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@tallywalk/core';
import { getTimestamp } from '../../apps/server/src/clock';
import { createWriteContext } from './factories';
import { assertSuccess } from './httpClient';
import { uploadInspection } from './reportFixtures';
import { uploadPhoto } from './testImages';

/** Returns functions that upload records through the API, as the inspector's phone does. */
export function createUploader(server, organisation) {
  async function sendRequest(method, path, body?, user = organisation.inspector) {
    return assertSuccess(await server.request(method, path, { user, body })).body;
  }

  return {
    uploadInspection({ ageDays = 0, ...options } = {}) {
      const submittedAt = getTimestamp(server.clock, -ageDays * DAY_MS);
      return uploadInspection(server, organisation, { submittedAt, ...options });
    },

    uploadPhoto: () => uploadPhoto(server, organisation.inspector),

    uploadWorkOrder({ dueInMinutes = 60, ...fields } = {}) {
      const body = organisation.createWorkOrderBody({
        title: 'Fix the tap',
        areaId: null,
        dueAt: getTimestamp(server.clock, dueInMinutes * MINUTE_MS),
        ...fields,
      });
      return sendRequest('PUT', `/workorders/${randomUUID()}`, body);
    },

    /** Sends, as the admin, the write that one of core's builders makes from `input`. */
    uploadWrite(order, buildWrite, input) {
      const body = buildWrite(order, input, createWriteContext(server));
      return sendRequest('PUT', `/workorders/${order.id}`, body, organisation.admin);
    },

    getWorkOrder: (id) => sendRequest('GET', `/workorders/${id}`),
  };
}
