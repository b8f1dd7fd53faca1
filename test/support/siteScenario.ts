import { randomUUID } from 'node:crypto';
import { buildEditWrite, buildNoteWrite, buildTransitionWrite } from '@tallywalk/core';
import { createEmail, createTestOrganisation, createWriteContext, signIn } from './factories';
import { uploadPhoto } from './testImages';
import { requestAs } from './userRequests';

/** Creates an organisation with one site, and functions that act over HTTP as any of its users. */
export async function createSiteScenario(server) {
  const org = await createTestOrganisation(server, { recipientEmails: [createEmail('recipient')] });

  const sendRequest = (user, method, path, body?) => requestAs(server, user, method, path, body);
  const putOrder = (user, id, body) => sendRequest(user, 'PUT', `/workorders/${id}`, body);
  const createOrderWriter = (buildWrite) => (user, order, input) =>
    putOrder(user, order.id, buildWrite(order, input, createWriteContext(server)));

  return {
    org,
    sendRequest,
    getBody: async (user, path) => (await sendRequest(user, 'GET', path)).body,
    getStatus: async (user, path) => (await sendRequest(user, 'GET', path)).status,
    updateUser: ({ id, name, email, role, active }, changes = {}) =>
      sendRequest(org.admin, 'PUT', `/admin/users/${id}`, {
        name,
        email,
        role,
        active,
        ...changes,
      }),
    createOrder: (user, fields = {}, id = randomUUID()) =>
      putOrder(user, id, org.createWorkOrderBody(fields)),
    editOrder: createOrderWriter(buildEditWrite),
    addNote: createOrderWriter(buildNoteWrite),
    applyTransition: createOrderWriter(buildTransitionWrite),

    /** Uploads an inspection in which each item fails, with a photo and the note `<note> <index>`. */
    async uploadFindings(user, { id = randomUUID(), note = 'Finding', ...options } = {}) {
      await signIn(server, user);
      const body = org.createInspectionBody(options);
      for (const [index, result] of body.results.entries()) {
        const photoIds = [await uploadPhoto(server, user)];
        Object.assign(result, { rating: 1, note: `${note} ${index}`, photoIds });
      }
      return sendRequest(user, 'PUT', `/inspections/${id}`, body);
    },
  };
}
