import { afterAll, beforeAll, expect, test } from 'vitest';
import { getSessionI18n } from '../../apps/mobile/src/store/sessionI18n';
import { createTestOrganisation } from '../support/factories';
import { createFakeClock } from '../support/fakeClock';
import { getTarget, injectFault, signInPhone, submitInspection } from '../support/phoneFixtures';
import { openPhone } from '../support/phoneScenario';
import { createHtmlResponse } from '../support/phoneTransport';
import { createTestServer } from '../support/testServer';

const clock = createFakeClock();
let server;
beforeAll(async () => {
  server = await createTestServer({ clock });
});
afterAll(() => server.close());

async function createFixture() {
  const organisation = await createTestOrganisation(server);
  return {
    organisation,
    user: organisation.inspector,
    phone: await openPhone(server, organisation.inspector),
  };
}

function getLanguage(phone, deviceLanguageTags = ['en-US']) {
  return getSessionI18n({ getLanguageTags: () => deviceLanguageTags }, phone.getSession()).language;
}

async function getStoredLocale(user) {
  const { rows } = await server.db.$client.query('select locale from users where id = $1', [
    user.id,
  ]);
  return rows[0].locale;
}

test('follows the device until a choice, which survives a restart offline and then syncs', async () => {
  const { phone, user } = await createFixture();
  expect([getLanguage(phone), getLanguage(phone, ['fr-CA', 'es-MX'])]).toEqual(['en', 'es']);

  phone.setAirplaneMode(true);
  phone.getSetup().savePreferences({ locale: 'es' });
  expect(getLanguage(phone)).toBe('es');
  await phone.launchApp();
  expect([getLanguage(phone), await getStoredLocale(user)]).toEqual(['es', null]);

  phone.setAirplaneMode(false);
  await phone.getSync().syncNow();
  expect([getLanguage(phone), await getStoredLocale(user)]).toEqual(['es', 'es']);
});

test('adopts a later choice from another device', async () => {
  const { phone, user } = await createFixture();
  phone.getSetup().savePreferences({ locale: 'es' });
  await phone.getSync().syncNow();
  const otherPhone = await openPhone(server, user);
  expect(getLanguage(otherPhone)).toBe('es');

  otherPhone.getSetup().savePreferences({ locale: null });
  await otherPhone.getSync().syncNow();
  await phone.getSync().syncNow();
  expect([getLanguage(phone), await getStoredLocale(user)]).toEqual(['en', null]);
});

test('sends a choice made while the previous one is in flight', async () => {
  const { phone, user } = await createFixture();
  const removeFault = injectFault(phone, /preferences/, (request, forward) => {
    removeFault();
    phone.getSetup().savePreferences({ locale: 'en-GB' });
    return forward(request);
  });
  phone.getSetup().savePreferences({ locale: 'es' });
  await clock.waitUntilIdle();
  expect([getLanguage(phone, ['es']), await getStoredLocale(user)]).toEqual(['en', 'en-GB']);
});

test('keeps a choice that fails to send, and still uploads and pulls', async () => {
  const { phone, organisation } = await createFixture();
  injectFault(phone, /preferences/, () => createHtmlResponse(502));
  const site = await organisation.createSite({ name: 'New site' });
  phone.getSetup().savePreferences({ locale: 'es' });
  await submitInspection(phone, getTarget(organisation));
  await phone.getSync().syncNow();
  expect([getLanguage(phone), phone.getSync().pendingCount]).toEqual(['es', 0]);
  expect(phone.getSetup().siteById.has(site.id)).toBe(true);
});

test("does not pass a user's choice on to the next user of the phone", async () => {
  const { phone, user, organisation } = await createFixture();
  phone.getSetup().savePreferences({ locale: 'es' });
  await signInPhone(phone, organisation.supervisor);
  expect(getLanguage(phone)).toBe('en');
  await signInPhone(phone, user);
  expect(getLanguage(phone)).toBe('es');
  await phone.getSession().signOut();
  await phone.launchApp();
  expect(getLanguage(phone)).toBe('en');
});

test('keeps the choice for the message that follows a deactivation', async () => {
  const { phone, user, organisation } = await createFixture();
  phone.getSetup().savePreferences({ locale: 'es' });
  const { name, email, role } = user;
  await server.request('PUT', `/admin/users/${user.id}`, {
    user: organisation.admin,
    body: { name, email, role, active: false },
  });
  await phone.launchApp();
  await clock.waitUntilIdle();
  expect([phone.getSession().signOutReason, getLanguage(phone)]).toEqual(['deactivated', 'es']);
});

test("keeps the choice when the user's storage cannot be opened", async () => {
  const { phone } = await createFixture();
  phone.getSetup().savePreferences({ locale: 'es' });
  await phone.getSync().syncNow();
  for (const key of phone.disk.secrets.keys()) {
    if (key.startsWith('key.')) phone.disk.secrets.delete(key);
  }
  await phone.launchApp();
  expect([phone.getSession().phase, getLanguage(phone)]).toEqual(['start_failed', 'es']);
});
