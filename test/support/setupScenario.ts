import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createEmail, createEmptyOrganisation } from './factories';
import { sendDueEmails } from './outbox';
import { createTestServer, type TestServer } from './testServer';
import { requestAs } from './userRequests';

/** Registers hooks that give a file one server, and each of its tests a new, empty organisation. */
export function registerSetupScenario() {
  const scenario = {
    server: undefined as TestServer,
    org: undefined as Awaited<ReturnType<typeof createEmptyOrganisation>>,
  };
  beforeAll(async () => void (scenario.server = await createTestServer()));
  afterAll(() => scenario.server.close());
  beforeEach(async () => void (scenario.org = await createEmptyOrganisation(scenario.server)));

  const requestAsAdmin = (method: string, path: string, body?: unknown) =>
    requestAs(scenario.server, scenario.org.admin, method, path, body);

  const putRecord = (collection: string, { id = randomUUID(), ...body }) =>
    requestAsAdmin('PUT', `/admin/${collection}/${id}`, body);

  const postPublic = (path: string, body: unknown) =>
    scenario.server.request('POST', path, { body });

  async function receiveEmails({ email }) {
    await sendDueEmails(scenario.server);
    return scenario.server.mailer.getMessagesTo(email);
  }

  return {
    scenario,
    requestAsAdmin,
    putRecord,
    postPublic,
    receiveEmails,
    getBootstrap: async () => (await requestAsAdmin('GET', '/sync/bootstrap')).body,
    getSessionStatus: async (user) =>
      (await scenario.server.request('GET', '/sync/bootstrap', { user })).status,
    receiveTokens: async (user) =>
      (await receiveEmails(user)).map(({ text }) => /#token=([\w-]+)/.exec(text)[1]),
    async inviteUser(fields = {}) {
      const defaults = { name: 'Ines', email: createEmail(), role: 'inspector', active: true };
      return (await putRecord('users', { ...defaults, ...fields })).body;
    },
  };
}
