import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { getRecipientLinkPath, sendDueEmails } from '../support/outbox';
import { createRecipientScenario, getPreferencesPath, RATINGS } from '../support/recipientScenario';
import { createTestServer } from '../support/testServer';

const ONE_CLICK = { 'List-Unsubscribe': 'One-Click' };
const email = 'ana@gebäude.example';

let server;
let scenario;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.mailer.isOffline = false;
  server.clock.setTime('2027-03-10T10:00-05:00');
  await server.db.$client.query('delete from email_deliveries; delete from summary_entries');
  scenario = await createRecipientScenario(server);
});

async function receiveScore(setting = {}) {
  await scenario.saveSite([{ email, ...setting }]);
  await scenario.uploadInspection();
  const [message] = await sendDueEmails(server);
  const { pathname } = new URL(message.headers['List-Unsubscribe'].slice(1, -1));
  return { message, path: getPreferencesPath(message), unsubscribePath: pathname };
}

async function listSettings() {
  const { sites } = await scenario.getJson('/sync/bootstrap');
  return sites.flatMap((site) => site.recipientSettings);
}

const readPage = async (path) => (await server.request('GET', path)).bytes.toString();

it("changes nothing for a link scanner's GET, HEAD or empty POST", async () => {
  const { message, path, unsubscribePath } = await receiveScore();
  expect(message.headers['List-Unsubscribe-Post']).toBe('List-Unsubscribe=One-Click');

  for (const url of [path, unsubscribePath, `${unsubscribePath}?List-Unsubscribe=One-Click`]) {
    expect((await server.request('GET', url)).status).toBe(200);
    expect((await server.request('HEAD', url)).status).toBe(200);
    expect((await server.request('POST', url)).status).toBe(400);
    expect((await server.request('POST', url, { body: ONE_CLICK })).status).toBe(400);
  }
  expect(await listSettings()).toMatchObject([{ deliveryMode: 'immediate' }]);
});

it('unsubscribes with a multipart POST, from every site and the review', async () => {
  const { unsubscribePath } = await receiveScore({ receivesMonthlyReport: true });
  await scenario.createSite({ recipientEmails: [email] });
  const body = new FormData();
  body.set('List-Unsubscribe', 'One-Click');

  expect((await server.request('POST', unsubscribePath, { body })).status).toBe(200);

  const expected = { deliveryMode: 'none', receivesMonthlyReport: false, isUnsubscribed: true };
  expect(await listSettings()).toMatchObject([expected, expected]);
  await scenario.uploadInspection({ ratings: RATINGS.critical });
  expect(await sendDueEmails(server)).toEqual([]);
});

it('keeps an unsubscribe through saves, a removal, another encoding and a new site', async () => {
  const { unsubscribePath } = await receiveScore();
  await scenario.postForm(unsubscribePath, ONE_CLICK);
  const setting = { email, deliveryMode: 'immediate', receivesMonthlyReport: true };
  const expected = [{ deliveryMode: 'none', receivesMonthlyReport: false }];

  expect((await scenario.saveSite([setting])).recipientSettings).toMatchObject(expected);
  for (const recipientEmails of [[email], ['ana@xn--gebude-dua.example']]) {
    await scenario.saveSite([]);
    expect((await scenario.saveSite(null, { recipientEmails })).recipientSettings).toMatchObject([
      { ...expected[0], email: recipientEmails[0] },
    ]);
    await scenario.uploadInspection();
    expect(await sendDueEmails(server)).toEqual([]);
  }
  const site = await scenario.createSite();
  expect((await scenario.saveSite([setting], { site })).recipientSettings).toMatchObject(expected);
  await scenario.uploadInspection();
  expect(await sendDueEmails(server)).toEqual([]);
});

it('keeps an unsubscribe when an import lists the address, at a stored site and a new one', async () => {
  await scenario.postForm((await receiveScore()).unsubscribePath, ONE_CLICK);
  await scenario.saveSite([]);

  const sites = [
    { id: scenario.site.id, name: scenario.site.name, recipientEmails: [email] },
    { id: crypto.randomUUID(), name: 'Depot', recipientEmails: [email] },
  ];
  await scenario.request('POST', '/admin/imports/locations', { sites, areas: [] });

  expect(await listSettings()).toMatchObject([{ deliveryMode: 'none' }, { deliveryMode: 'none' }]);
  await scenario.uploadInspection();
  expect(await sendDueEmails(server)).toEqual([]);
});

it('leaves the same address subscribed in another organisation', async () => {
  await scenario.postForm((await receiveScore()).unsubscribePath, ONE_CLICK);
  scenario = await createRecipientScenario(server);
  expect((await receiveScore()).message.to).toBe(email);
});

it('lets the recipient return years later, in their language, but not turn the review on', async () => {
  const { path, unsubscribePath } = await receiveScore();
  await scenario.postForm(unsubscribePath, ONE_CLICK);
  server.clock.setTime('2030-01-01T10:00Z');

  const reply = await scenario.postForm(path, {
    deliveryMode: 'failures',
    locale: 'es',
    allowsMonthlyReport: 'true',
  });

  expect(reply.bytes.toString()).toContain('Guardado');
  expect(await listSettings()).toEqual([
    { email, deliveryMode: 'failures', receivesMonthlyReport: false, locale: 'es' },
  ]);
  await scenario.saveSite([{ email, receivesMonthlyReport: true }]);
  expect(await listSettings()).toMatchObject([
    { deliveryMode: 'failures', receivesMonthlyReport: true },
  ]);
});

it('names no site to the reader of a forwarded e-mail', async () => {
  const { path, unsubscribePath } = await receiveScore();
  await scenario.saveSite([{ email, deliveryMode: 'daily', receivesMonthlyReport: true }], {
    site: await scenario.createSite({ name: 'Depot' }),
  });

  const replies = [
    await server.request('GET', path),
    await server.request('GET', unsubscribePath),
    await scenario.postForm(path, { deliveryMode: 'unchanged', locale: 'es' }),
    await scenario.postForm(unsubscribePath, ONE_CLICK),
  ];

  for (const { status, bytes } of replies) {
    expect(status).toBe(200);
    expect(bytes.toString()).not.toMatch(/Depot|Test site/);
  }
});

it("keeps each site's mode when only the language changes", async () => {
  const { path } = await receiveScore();
  await scenario.saveSite([{ email, deliveryMode: 'daily' }], {
    site: await scenario.createSite(),
  });

  const page = await readPage(path);
  expect(page).toMatch(/value="unchanged"\s+checked/);
  expect(page).not.toContain('<script');

  await scenario.postForm(path, { deliveryMode: 'unchanged', locale: 'es' });
  const settings = (await listSettings()).map(
    ({ deliveryMode, locale }) => `${deliveryMode} ${locale}`,
  );
  expect(settings.sort()).toEqual(['daily es', 'immediate es']);
});

it("keeps a report's token and a preferences token apart", async () => {
  const { message, path } = await receiveScore();
  const reportToken = getRecipientLinkPath(message).replace('/r/', '');

  expect(
    (await scenario.postForm(`/preferences/${reportToken}/unsubscribe`, ONE_CLICK)).status,
  ).toBe(404);
  expect((await server.request('GET', path.replace('/preferences/', '/r/'))).status).toBe(404);
});
