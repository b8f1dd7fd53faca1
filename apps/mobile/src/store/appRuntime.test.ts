import { createIssueText, HOUR_MS, MINUTE_MS } from '@tallywalk/core';
import { describe, expect, test } from 'vitest';
import {
  createPhoneFixture,
  fillDraft,
  injectFault,
  signInPhone,
} from '../../../../test/support/phoneFixtures';
import { createHtmlResponse, throwNetworkError } from '../../../../test/support/phoneTransport';
import { createTestPhone } from '../../../../test/support/testPhone';

async function createSignedOutFixture(options = {}) {
  const { clock, server, user } = await createPhoneFixture();
  const phone = createTestPhone({ clock, handleRequest: server.handleRequest, ...options });
  await phone.launchApp();
  return { phone, server, user };
}

describe('sign-in', () => {
  test('names the cause of each failure and stays signed out', async () => {
    const { phone, server, user } = await createSignedOutFixture();
    const { signIn } = phone.getSession();
    expect(await signIn({ email: 'name@', password: '' })).toMatchObject({
      fieldErrors: {
        email: createIssueText('common.validation.emailFormat'),
        password: createIssueText('common.validation.ownPasswordRequired'),
      },
    });
    for (const [input, errorCode] of [
      [{ ...user, password: 'wrong' }, 'invalid_credentials'],
      [server.putUser({ orgId: null }), 'no_organisation'],
      [server.putUser({ active: false }), 'user_inactive'],
    ]) {
      expect(await signIn(input)).toEqual({ ok: false, errorCode });
    }
    phone.disk.isFull = true;
    expect(await signIn(user)).toEqual({ ok: false, errorCode: 'storage_full' });
    injectFault(phone, /bootstrap/, throwNetworkError);
    expect(await signIn(user)).toEqual({ ok: false, errorCode: 'unreachable' });
    expect(phone.getSession().phase).toBe('signed_out');
  });

  test('can be repeated after a kill at any step', async () => {
    for (let stepCount = 0, wasKilled = true; wasKilled; stepCount++) {
      const { phone, user } = await createSignedOutFixture();
      phone.scheduleKill(stepCount);
      await phone.getSession().signIn(user);
      wasKilled = !phone.isAlive();
      await phone.launchApp();
      if (phone.getSession().phase === 'signed_out') await signInPhone(phone, user);
      expect(phone.getSetup().searchSites('')).toHaveLength(1);
    }
  });

  test("normalises the build's server address, which links are compared with", async () => {
    const { phone } = await createSignedOutFixture({ serverUrl: 'https://Example.org/' });
    expect(phone.getSession().serverUrl).toBe('https://example.org');
  });

  test('remembers a typed server address', async () => {
    const { phone, user } = await createSignedOutFixture({ serverUrl: null });
    expect(await phone.getSession().signIn(user)).toMatchObject({
      errorCode: 'invalid_server_url',
    });
    await phone.getSession().signIn({ ...user, serverUrl: ' Example.org/ ' });
    await phone.getSession().signOut();
    await phone.launchApp();
    expect(phone.getSession()).toMatchObject({
      phase: 'signed_out',
      serverUrl: 'https://example.org',
    });
  });

  test("does not take a captive portal's page for a sent password reset", async () => {
    const { phone, user } = await createSignedOutFixture();
    expect(await phone.getSession().requestPasswordReset(user)).toEqual({ ok: true });
    injectFault(phone, /./, () => createHtmlResponse(200));
    expect(await phone.getSession().requestPasswordReset(user)).toMatchObject({
      errorCode: 'unreachable',
    });
  });

  test('ignores tokens that outlived an uninstall', async () => {
    const { phone } = await createPhoneFixture();
    phone.disk.stores.clear();
    await phone.launchApp();
    expect(phone.getSession().phase).toBe('signed_out');
  });
});

describe('token refresh', () => {
  test('runs one refresh for concurrent calls', async () => {
    const { phone, server, countRequests } = await createPhoneFixture();
    server.expireAccessTokens();
    await Promise.all([
      phone.getSync().syncNow(),
      phone.getInspections().loadInspection(crypto.randomUUID()),
      phone.getPhotos().loadPhotoUri(crypto.randomUUID(), 'full'),
    ]);
    expect(countRequests('POST /auth/refresh')).toBe(1);
  });

  test('survives a lost reply', async () => {
    const { phone, clock, server } = await createPhoneFixture();
    server.expireAccessTokens();
    const removeFault = injectFault(phone, /refresh/, (request, forward) =>
      forward(request).then(throwNetworkError),
    );
    await clock.advanceTime(3 * MINUTE_MS);
    removeFault();
    await phone.launchApp();
    await phone.getSync().syncNow();
    expect([phone.getSession().needsSignIn, phone.getSync().lastError]).toEqual([false, null]);
  });
});

test('sign-out leaves no token, cache or timer, even during a refresh', async () => {
  const { phone, clock, server, countRequests } = await createPhoneFixture();
  server.expireAccessTokens();
  injectFault(phone, /refresh/, async (request, forward) => {
    const response = await forward(request);
    void phone.getSession().signOut();
    return response;
  });
  await clock.advanceTime(MINUTE_MS);
  expect(phone.disk.secrets.has('session')).toBe(false);
  expect(phone.getStoredValues('cache')).toBeUndefined();
  expect([clock.getTimerCount(), countRequests('POST /auth/logout')]).toEqual([0, 1]);
});

describe('unreadable storage', () => {
  test('keeps work whose key is lost until the user confirms a reset', async () => {
    const { phone, clock, target, user } = await createPhoneFixture();
    await fillDraft(phone, target, { photoCount: 1 });
    const expectedValues = new Map(phone.getStoredValues('work'));
    phone.disk.secrets.clear();
    await phone.launchApp();
    await phone.getSession().signIn(user);
    await clock.advanceTime(HOUR_MS);
    expect(phone.getSession().startErrorCode).toBe('unreadable');
    expect(phone.getStoredValues('work')).toEqual(expectedValues);
    expect([...phone.disk.secrets.keys()]).toEqual(['key.device']);

    await phone.getSession().resetStorage();
    await signInPhone(phone, user);
    expect([phone.getDrafts().draftById.size, phone.disk.files.size]).toEqual([0, 0]);
  });

  test('deletes nothing on a reset while the whole secure store fails', async () => {
    const { phone, target } = await createPhoneFixture();
    const draftId = await fillDraft(phone, target, { photoCount: 1 });
    phone.setWorkValue('state/epoch', '"damaged');
    await phone.launchApp();
    phone.disk.isKeychainLocked = true;
    expect(await phone.getSession().resetStorage()).toMatchObject({ errorCode: 'unexpected' });

    phone.disk.isKeychainLocked = false;
    await phone.getSession().resetStorage();
    expect([phone.getDrafts().resumableDraftIds, phone.disk.files.size]).toEqual([[draftId], 1]);
  });

  test('signs in after a reset and a restart, although MMKV keeps an emptied file', async () => {
    const { phone, user } = await createPhoneFixture();
    phone.setWorkValue('state/schemaVersion', 'damaged');
    await phone.launchApp();
    const openStores = [...phone.disk.stores];
    await phone.getSession().resetStorage();
    for (const [storeId, { encryptionKey }] of openStores) {
      phone.disk.stores.set(storeId, { encryptionKey, values: new Map() });
    }
    await phone.launchApp();
    expect(await phone.getSession().signIn(user)).toEqual({ ok: true });
  });

  test('resets only the damaged record when the rest is readable', async () => {
    const { phone, clock, server, target } = await createPhoneFixture();
    phone.setAirplaneMode(true);
    const damagedId = await fillDraft(phone, target);
    phone.getDrafts().submitDraft(damagedId);
    const intactId = await fillDraft(phone, target);
    phone.getDrafts().submitDraft(intactId);
    phone.setWorkValue(`payload/${damagedId}`, '{"entity');
    await phone.launchApp();
    expect(phone.getSession().startErrorCode).toBe('unreadable');

    phone.setAirplaneMode(false);
    await phone.getSession().resetStorage();
    await clock.waitUntilIdle();
    expect([...server.records.inspections.keys()]).toEqual([intactId]);
  });
});
