import { beforeAll, expect, it } from 'vitest';
import { createUploader } from '../support/consoleRecords';
import { createTestOrganisation } from '../support/factories';
import { sendDueEmails } from '../support/outbox';
import { readPdf } from '../support/reportFixtures';
import { createTestServer } from '../support/testServer';

let server, organisation, inspector, assignee, inspection, messages;
beforeAll(async () => {
  server = await createTestServer();
  organisation = await createTestOrganisation(server, { recipientEmails: ['client@example.org'] });
  inspector = await organisation.createUser({ name: 'Ana Reis', role: 'inspector' });
  assignee = await organisation.createUser({ name: 'Ana Reis', role: 'assignee' });
  const area = await organisation.createArea({
    siteId: organisation.site.id,
    name: 'Bath',
    code: 'X101',
  });
  const uploader = createUploader(server, { ...organisation, inspector });
  inspection = await uploader.uploadInspection({ area });
  await uploader.uploadWorkOrder({ areaId: area.id, assigneeId: assignee.id });
  messages = await sendDueEmails(server);
  return server.close;
});

const findMessage = (address) => messages.find(({ to }) => to === address);
const downloadFile = (path) => server.request('GET', path, { user: organisation.supervisor });

function expectPublicLabels(text) {
  expect(text).toContain('Bath (X101)');
  expect(text).toContain('Ana Reis (Inspector)');
  expect(text).not.toContain(inspector.email);
}

it("labels the area and the inspector in a score e-mail and on the recipient's page", async () => {
  const { subject, text } = findMessage('client@example.org');
  expect(subject).toBe('Pass 100.0: Bath (X101), Test site');
  expectPublicLabels(text);
  expectPublicLabels(await (await fetch(/http\S+/.exec(text)[0])).text());
});

it("labels the area and the creator in an assignee's e-mail", () => {
  expectPublicLabels(findMessage(assignee.email).text);
});

it('labels the area and the inspector in a PDF', async () => {
  const { bytes, headers } = await downloadFile(`/inspections/${inspection.id}/pdf`);
  expectPublicLabels((await readPdf(bytes)).text);
  expect(headers.get('content-disposition')).toContain('Bath (X101)');
});

it("labels the inspector in a CSV, and keeps the area's name and code in their columns", async () => {
  const { bytes } = await downloadFile('/reports/export');
  expect(bytes.toString()).toContain(',Bath,X101,Test template,Ana Reis (Inspector),');
});
