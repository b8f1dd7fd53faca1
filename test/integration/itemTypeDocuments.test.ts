import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { beforeAll, describe, expect, it } from 'vitest';
import { createEmail } from '../support/factories';
import { createItemTypeFixture, SIGNATURE_PATH, STAFF_NOTE } from '../support/itemTypeFixtures';
import { getRecipientLinkPath, sendDueEmails } from '../support/outbox';
import { readPdf, uploadInspection } from '../support/reportFixtures';
import { createTestServer } from '../support/testServer';

const PASSING_RESULTS = { mirrors: { rating: 2 }, freezer: { value: -18 } };
const UNANSWERED = { answered: false };

let server;
beforeAll(async () => {
  server = await createTestServer();
  return server.close;
});

const getText = async (path, options?) =>
  (await server.request('GET', path, options)).bytes.toString();
const getPdfText = async (path, options?) =>
  (await readPdf((await server.request('GET', path, options)).bytes)).text;

async function uploadAndSend({ organisation, template, createResults }, overrides = {}) {
  const inspection = await uploadInspection(server, organisation, {
    template,
    results: createResults(overrides),
  });
  const messages = (await sendDueEmails(server)).filter(({ text }) => text.includes('/r/'));
  return { inspection, messages, message: messages[0], path: getRecipientLinkPath(messages[0]) };
}

describe('an inspection with every type of item', () => {
  let fixture;
  let upload;
  beforeAll(async () => {
    fixture = await createItemTypeFixture(server);
    upload = await uploadAndSend(fixture, { extinguisher: { rating: 0 } });
  });

  it('reads the same in the e-mail, on the page and in the PDF, without the staff note', async () => {
    const page = await getText(upload.path);
    for (const text of [upload.message.text, page, await getPdfText(`${upload.path}/pdf`)]) {
      for (const expected of [
        '(critical)',
        'A critical item failed: Extinguisher is charged',
        'A required photo is missing: Extinguisher is charged',
        'Poor',
        'Streaks',
        '-12 °C',
        'Safety · Limits: at most -18 °C',
        '41.5 °C',
        'Soap, Towels',
        '=Quiet',
        'Signed by Ana Reis',
      ]) {
        expect(text).toContain(expected);
      }
      expect(text).toMatch(/Basins\D{1,40}50\.0/);
      expect(text).not.toContain(STAFF_NOTE);
    }
    expect(page).toContain(SIGNATURE_PATH);
    expect(page + upload.message.html).not.toContain('<b>');
  });

  it('adds its CSV columns after those of release 1.0', async () => {
    const text = await getText('/reports/export?granularity=item', {
      user: fixture.organisation.admin,
    });
    const [header, ...rows] = Papa.parse(text, { skipEmptyLines: true }).data;

    expect([header, ...rows].map((row) => row.slice(16).join('|'))).toEqual([
      'Item|Rating|Out of|Weight|Item result|Note|Photos|Section|Item type|Answer|Unit|Minimum|Maximum|Critical|Reasons|Missing|Staff note|Critical failures|Partial|Area group|Area type',
      `Mirrors|0|2|1|Failing|Left of the door|0|Basins|Rating|Poor||||No|Streaks||${STAFF_NOTE}|1|No||`,
      'Hot water|||1|OK||0|Basins|Number|41.5|°C|38|43|No||||1|No||',
      'Extinguisher is charged|0|1|1|Failing||0|Safety|Rating|No||||Yes||Photo||1|No||',
      'Freezer|||1|Failing||0|Safety|Number|-12|°C||-18|No||||1|No||',
      'Restocked||||Recorded||0|Sign-off|Choice|Soap; Towels||||No||||1|No||',
      "Remarks||||Recorded||0|Sign-off|Text|'=Quiet <b>day</b>||||No||||1|No||",
      'Site contact||||Recorded||0|Sign-off|Signature|Ana Reis||||No||||1|No||',
    ]);
  });

  it('gives the staff note to no client and no work order', async () => {
    const { organisation, itemIds } = fixture;
    const inspectionId = upload.inspection.id;
    const client = await organisation.createUser({
      role: 'client',
      siteIds: [organisation.site.id],
    });
    const contractor = await organisation.createUser({ role: 'assignee', siteIds: [] });
    const orderPath = `/workorders/${randomUUID()}`;
    const body = organisation.createWorkOrderBody({
      inspectionId,
      itemId: itemIds.mirrors,
      assigneeId: contractor.id,
    });
    await server.request('PUT', orderPath, { user: organisation.inspector, body });

    for (const [path, user] of [
      [`/inspections/${inspectionId}`, client],
      ['/reports/export?granularity=item', client],
      [orderPath, contractor],
    ]) {
      const text = await getText(path, { user });
      expect(text, path).toContain('Streaks');
      expect(text, path).not.toContain(STAFF_NOTE);
    }
  });
});

it.each([
  ['Pass 100.0', 'The pass mark is 80.', { remarks: UNANSWERED }],
  ['Pass 100.0', 'A critical item was marked N/A: Extinguisher', { extinguisher: {} }],
  [
    'Pass 100.0 (partial, 6 of 7 answered)',
    'A required answer is missing: Site contact',
    { signature: UNANSWERED },
  ],
  ['Fail 75.0 (critical)', 'whatever its score', { extinguisher: { rating: 0 } }],
  [
    'Fail 100.0 (critical; partial, 6 of 7 answered)',
    'A critical item was not answered: Extinguisher',
    { extinguisher: UNANSWERED },
  ],
])('has the subject "%s", and says "%s"', async (expectedResult, expectedText, overrides) => {
  const { message } = await uploadAndSend(await createItemTypeFixture(server), {
    ...PASSING_RESULTS,
    ...overrides,
  });
  expect(message.subject).toBe(`${expectedResult}: Test area, Test site`);
  expect(message.text).toContain(expectedText);
});

describe("the reader's language", () => {
  const setLocale = ({ admin, name, timeZone }, locale) =>
    server.request('PUT', '/admin/organisation', { user: admin, body: { name, timeZone, locale } });
  const ENGLISH_BROWSER = { headers: { 'accept-language': 'fr-CA, en-US;q=0.9, es;q=0.8' } };

  it("is a recipient's own where they are a user, with the organisation's paper size", async () => {
    const email = createEmail();
    const fixture = await createItemTypeFixture(server, [email, 'client@example.org']);
    const user = await fixture.organisation.createUser({ role: 'supervisor', email, locale: 'es' });
    await setLocale(fixture.organisation, 'en-US');

    const { inspection, messages } = await uploadAndSend(fixture);

    expect(Object.fromEntries(messages.map(({ to, subject }) => [to, subject]))).toEqual({
      [email]: 'No aprobada 50.0: Test area, Test site',
      'client@example.org': 'Fail 50.0: Test area, Test site',
    });
    const path = getRecipientLinkPath(messages.find(({ to }) => to === email));
    expect(await getText(path, ENGLISH_BROWSER)).toContain('Descargar PDF');
    expect(await getPdfText(`${path}/pdf`)).toContain('Requiere atención');
    expect(await getPdfText(`/inspections/${inspection.id}/pdf`, { user })).toContain(
      'Requiere atención',
    );
    expect(await getText(`${path}/pdf`)).toMatch(/\/MediaBox ?\[0 0 612 792\]/);
  });

  it("is otherwise the browser's, then the organisation's", async () => {
    const fixture = await createItemTypeFixture(server);
    await setLocale(fixture.organisation, 'es');

    const { message, path } = await uploadAndSend(fixture);

    expect(message.text).toContain('Abrir el informe completo');
    expect(await getText(path)).toContain('<html lang="es">');
    expect(await getText(path, ENGLISH_BROWSER)).toContain('Download PDF');
    expect(await getText('/r/unknown', { headers: { 'accept-language': 'es-MX' } })).toContain(
      'Este enlace',
    );
  });
});
