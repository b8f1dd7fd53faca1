import { randomUUID } from 'node:crypto';
import { runRecipientEmailJob } from '../../apps/server/src/features/recipient-emails/recipientEmailJob';
import { createTestOrganisation } from './factories';
import { sendDueEmails } from './outbox';
import { putAs, requestAs } from './userRequests';

/** Ratings for the scenario's template, whose last item is critical. */
export const RATINGS = { pass: [5, 5, 5], fail: [0, 1, 5], critical: [5, 5, 0] };

export const getPreferencesPath = ({ text }) => /\/preferences\/[\w-]+/.exec(text)[0];

/** An organisation in Toronto. Each call signs in again, so that tests can move the clock. */
export async function createRecipientScenario(server) {
  const organisation = await createTestOrganisation(server, {
    name: 'Larkfield Facilities',
    timeZone: 'America/Toronto',
  });
  const template = await organisation.createTemplate({
    name: 'Daily clean',
    items: [{ label: 'Floors' }, { label: 'Bins' }, { label: 'Fire exit', isCritical: true }],
  });

  const request = (method, path, body?, user = organisation.admin) =>
    requestAs(server, user, method, path, body);
  const putRecord = (path, body, user = organisation.admin) => putAs(server, user, path, body);

  return {
    ...organisation,
    template,
    request,
    putRecord,
    getJson: async (path, user?) => (await request('GET', path, undefined, user)).body,

    /** Lists the addresses of `recipientSettings`, unless `overrides` has others. */
    saveSite: (recipientSettings, { site = organisation.site, ...overrides } = {}) =>
      putRecord(`/admin/sites/${site.id}`, {
        name: site.name,
        recipientEmails: recipientSettings?.map(({ email }) => email),
        recipientSettings,
        ...overrides,
      }),

    uploadInspection: ({ id = randomUUID(), ...options } = {}) =>
      putRecord(
        `/inspections/${id}`,
        organisation.createInspectionBody({ template, ...options }),
        organisation.inspector,
      ),

    voidInspection: ({ id }, reason = 'Wrong room') =>
      request('POST', `/inspections/${id}/void`, { reason }, organisation.supervisor),

    postForm: (path, fields) =>
      server.request('POST', path, {
        body: new URLSearchParams(fields).toString(),
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
      }),

    /** Runs the job at `time` as two processes would, and returns the messages that were sent. */
    async runJobAt(time) {
      server.clock.setTime(time);
      await Promise.all([
        runRecipientEmailJob(server.context),
        runRecipientEmailJob(server.context),
      ]);
      return sendDueEmails(server);
    },
  };
}
