import { expect, onTestFinished, test } from 'vitest';
import { createPhoneFixture, fillDraft, signInPhone } from '../../../../test/support/phoneFixtures';
import { WORK_MIGRATIONS } from '../database/migrations';

async function createDraftFixture() {
  const fixture = await createPhoneFixture();
  return { ...fixture, draftId: await fillDraft(fixture.phone, fixture.target, { photoCount: 1 }) };
}

function appendMigration(migration) {
  const migrationCount = WORK_MIGRATIONS.length;
  WORK_MIGRATIONS.push(migration);
  const removeMigration = () => void WORK_MIGRATIONS.splice(migrationCount);
  onTestFinished(removeMigration);
  return removeMigration;
}

function throwTypeError() {
  throw new TypeError('injected by the test');
}

/** Each function causes the error, and returns the function that removes the cause. */
const FAULT_BY_ERROR_CODE = {
  newer_version(phone) {
    phone.setWorkValue('state/schemaVersion', String(WORK_MIGRATIONS.length + 2));
    return () => appendMigration(() => {});
  },
  migration_failed: () => appendMigration(throwTypeError),
  storage_full(phone) {
    appendMigration((store) => store.setString('state/added', '1'));
    phone.disk.isFull = true;
    return () => (phone.disk.isFull = false);
  },
  unexpected(phone) {
    const values = phone.getStoredValues('work');
    values.keys = throwTypeError;
    return () => delete values.keys;
  },
};

test.each(Object.entries(FAULT_BY_ERROR_CODE))(
  'reports and logs %s at start, and a reset deletes nothing',
  async (errorCode, injectFault) => {
    const { phone, draftId } = await createDraftFixture();
    const removeFault = injectFault(phone);
    await phone.launchApp();
    expect(phone.getSession().startErrorCode).toBe(errorCode);
    expect(phone.loggedErrors.at(-1)).toEqual({ code: errorCode, error: expect.any(Error) });

    await phone.getSession().resetStorage();
    removeFault();
    await phone.getSession().retryStorage();
    expect([phone.getDrafts().resumableDraftIds, phone.disk.files.size]).toEqual([[draftId], 1]);
  },
);

test.each(Object.entries(FAULT_BY_ERROR_CODE))(
  'a sign-out after %s deletes the cache, revokes the tokens and names the owner of the work',
  async (_, injectFault) => {
    const { phone, clock, server, user, draftId } = await createDraftFixture();
    const removeFault = injectFault(phone);
    await phone.launchApp();
    await phone.getSession().signOut();
    await clock.waitUntilIdle();
    expect(phone.getSession().retainedWork).toMatchObject([
      { userName: user.name, isUncounted: true },
    ]);
    expect([...phone.disk.stores.keys()].filter((id) => id.startsWith('cache.'))).toEqual([]);
    expect(server.requestLog).toContain('POST /auth/logout');

    removeFault();
    await signInPhone(phone, user);
    expect(phone.getDrafts().resumableDraftIds).toEqual([draftId]);
  },
);

test.each([
  ['state/schemaVersion', () => []],
  ['state/epoch', (user) => [{ userName: user.name, isUncounted: true }]],
])(
  'reports no outdated counts after the reset of a damaged %s',
  async (key, getExpectedEntries) => {
    const { phone, user } = await createDraftFixture();
    await phone.getSession().signOut();
    phone.setWorkValue(key, '"damaged');
    await phone.getSession().signIn(user);
    await phone.getSession().resetStorage();
    await phone.launchApp();
    expect(phone.getSession().retainedWork).toMatchObject(getExpectedEntries(user));
  },
);

test('keeps the partition when an unexpected error interrupts the reset of one record', async () => {
  const { phone, draftId } = await createDraftFixture();
  phone.setWorkValue('state/epoch', '"damaged');
  await phone.launchApp();
  phone.onWrite = (key) => key === 'state/epoch' && throwTypeError();
  expect(await phone.getSession().resetStorage()).toEqual({ ok: false, errorCode: 'unexpected' });

  phone.onWrite = () => {};
  await phone.getSession().resetStorage();
  expect([phone.getDrafts().resumableDraftIds, phone.disk.files.size]).toEqual([[draftId], 1]);
});

test("lets another user sign in while one user's work needs a newer app", async () => {
  const { phone, assignee, user } = await createDraftFixture();
  FAULT_BY_ERROR_CODE.newer_version(phone);
  await phone.launchApp();
  await phone.getSession().signOut();
  await signInPhone(phone, assignee);
  await phone.getSession().signOut();
  await phone.getSession().signIn(user);
  expect([phone.getSession().startErrorCode, phone.disk.files.size]).toEqual(['newer_version', 1]);
});
