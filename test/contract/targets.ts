import { createTestOrganisation } from '../support/factories';
import { createFakeServer } from '../support/fakeServer';
import { createTestClock } from '../support/testClock';
import { createPhotoForm } from '../support/testImages';
import { createTestServer } from '../support/testServer';

export const RECIPIENT_EMAILS = ['client@example.org', 'manager@example.org'];

// Each target's `createOrganisation` returns the same shape: `request`, `clock`, a signed-in user of
// each role, `site`, `area`, `template`, and the admin's `updateUser` and `updateTemplate`.

async function startRealTarget() {
  const server = await createTestServer();

  function request(method, path, { file = undefined, ...options } = {}) {
    return server.request(
      method,
      path,
      file ? { ...options, body: createPhotoForm(file) } : options,
    );
  }

  async function createOrganisation() {
    const organisation = await createTestOrganisation(server, {
      recipientEmails: RECIPIENT_EMAILS,
    });
    const putAsAdmin = (collectionPath, { password, ...body }) =>
      request('PUT', `/admin/${collectionPath}/${body.id}`, { user: organisation.admin, body });
    return {
      ...organisation,
      request,
      clock: server.clock,
      updateUser: (user) => putAsAdmin('users', user),
      updateTemplate: (template) => putAsAdmin('templates', template),
    };
  }
  return { createOrganisation, close: server.close };
}

async function startFakeTarget() {
  async function createOrganisation() {
    const clock = createTestClock();
    const server = createFakeServer({ clock, pageSize: 2 });

    async function request(method, url, { user, body, file } = {}) {
      const headers = user ? { authorization: `Bearer ${user.accessToken}` } : {};
      const response = await server.handleRequest({
        method,
        url,
        headers,
        file,
        body: JSON.stringify(body),
      });
      return {
        status: response.status,
        body: response.body ? JSON.parse(response.body) : undefined,
      };
    }

    async function createUser(fields) {
      const user = server.putUser(fields);
      const { accessToken, refreshToken } = (await request('POST', '/auth/login', { body: user }))
        .body;
      return { ...user, accessToken, refreshToken };
    }

    const site = server.putSite({ recipientEmails: RECIPIENT_EMAILS });
    return {
      ...server.organisation,
      request,
      clock,
      site,
      area: server.putArea({ siteId: site.id }),
      template: server.putTemplate(),
      inspector: await createUser({ role: 'inspector' }),
      assignee: await createUser({ role: 'assignee' }),
      supervisor: await createUser({ role: 'supervisor' }),
      createUser: ({ removed }) => createUser(removed ? { orgId: null, active: false } : {}),
      updateUser: ({ id, active }) => server.putUser({ id, active }),
      updateTemplate: server.putTemplate,
    };
  }
  return { createOrganisation, close: () => undefined };
}

export const CONTRACT_TARGETS = [
  { name: 'the fake server', startTarget: startFakeTarget },
  { name: 'the real server', startTarget: startRealTarget },
];
