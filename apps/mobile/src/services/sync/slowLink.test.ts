import { LIMITS, MINUTE_MS } from '@tallywalk/core';
import { expect, test } from 'vitest';
import {
  createPhoneFixture,
  fillDraft,
  injectFault,
} from '../../../../../test/support/phoneFixtures';
import { createTestPhone } from '../../../../../test/support/testPhone';

const BYTES_PER_SECOND = 64_000 / 8;

/** The send buffer takes the whole request without reporting progress, as Android's can. */
function throttleLink(phone, clock) {
  injectFault(phone, /./, async (request, forward) => {
    await clock.waitForDelay((Buffer.byteLength(request.body ?? '') / BYTES_PER_SECOND) * 1000);
    request.signal.throwIfAborted();
    const response = await forward(request);
    const byteCount = Buffer.byteLength(response.body);
    for (let offset = 0; offset < byteCount; offset += BYTES_PER_SECOND) {
      await clock.waitForDelay(1000);
      request.onProgress();
    }
    return response;
  });
}

function putAreas({ server, site }, areaCount) {
  for (let index = 0; index < areaCount; index++) {
    server.putArea({ siteId: site.id, name: `Room ${index}` });
  }
}

test('signs in at 64 kbit/s to an organisation with 10,000 areas', async () => {
  const fixture = await createPhoneFixture();
  const { clock, server, user } = fixture;
  fixture.phone.killApp();
  putAreas(fixture, 10_000);
  const phone = createTestPhone({ clock, handleRequest: server.handleRequest });
  await phone.launchApp();
  throttleLink(phone, clock);
  const result = phone.getSession().signIn({ email: user.email, password: user.password });
  await clock.advanceTime(5 * MINUTE_MS);
  expect(await result).toEqual({ ok: true });
  expect(phone.getSetup().areaById.size).toBe(10_001);
});

test('pulls a full page of changes at 64 kbit/s', async () => {
  const fixture = await createPhoneFixture({ pageSize: 1000 });
  const { phone, clock } = fixture;
  putAreas(fixture, 1000);
  throttleLink(phone, clock);
  await clock.advanceTime(2 * MINUTE_MS);
  expect(phone.getSync().lastError).toBeNull();
  expect(phone.getSetup().areaById.size).toBe(1001);
});

test('sends the largest inspection at 64 kbit/s in one attempt', async () => {
  const { phone, clock, target, template, countRequests } = await createPhoneFixture({
    itemCount: LIMITS.templateItemCount,
  });
  const draftId = await fillDraft(phone, target, { ratings: template.items.map(() => 5) });
  const note = 'x'.repeat(LIMITS.noteLength);
  for (const item of template.items) phone.getDrafts().setNote(draftId, item.id, note);
  throttleLink(phone, clock);
  phone.getDrafts().submitDraft(draftId);
  await clock.advanceTime(10 * MINUTE_MS);
  expect(phone.getSync()).toMatchObject({ pendingCount: 0, lastError: null });
  expect(countRequests('PUT /inspections')).toBe(1);
});
