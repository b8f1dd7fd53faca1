import { randomUUID } from 'node:crypto';
import { createSiteScenario } from './siteScenario';

/** A `photo` is bytes. Without one, the form has the empty part that a browser sends. */
export function createRequestForm({ photo = Buffer.alloc(0), ...fields } = {}) {
  const form = new FormData();
  const { submissionId = randomUUID(), description = 'The tap drips', ...laterFields } = fields;
  form.append('submissionId', submissionId);
  form.append('description', description);
  form.append('photo', new Blob([photo]), photo.length > 0 ? 'photo.jpg' : '');
  for (const [name, value] of Object.entries(laterFields)) form.append(name, value);
  return form;
}

/** Creates an organisation whose site accepts requests, for `org.assignee`. */
export async function createRequestScenario(server) {
  const scenario = await createSiteScenario(server);
  const { org } = scenario;
  const updateSite = (changes) =>
    scenario.sendRequest(org.admin, 'PUT', `/admin/sites/${org.site.id}`, {
      ...org.site,
      acceptsRequests: true,
      defaultAssigneeId: org.assignee.id,
      ...changes,
    });
  await updateSite({});

  return {
    ...scenario,
    updateSite,
    listOrders: async () => (await scenario.getBody(org.admin, '/workorders?limit=100')).workOrders,
    getPage: async (path, headers = {}) =>
      (await server.request('GET', path, { headers })).bytes.toString(),

    async postRequest(fields = {}, { area = org.area, target = server, headers = {} } = {}) {
      const body = createRequestForm(fields);
      const reply = await target.request('POST', `/a/${area.labelToken}`, { body, headers });
      return { ...reply, page: reply.bytes.toString(), statusPath: reply.headers.get('location') };
    },

    /** Starts `order` if it is open, and completes it as its assignee. */
    async completeOrder(order, input = {}) {
      if (order.status === 'open') {
        order = (await scenario.applyTransition(org.assignee, order, { transition: 'start' })).body;
      }
      const completion = { transition: 'complete', note: 'Private note', ...input };
      return (await scenario.applyTransition(org.assignee, order, completion)).body;
    },
  };
}
