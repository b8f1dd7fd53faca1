import assert from 'node:assert/strict';
import { createFakeClock } from './fakeClock';
import { createFakeServer } from './fakeServer';
import { createTestPhone, type TestPhone } from './testPhone';

export function getTarget({ area, template }) {
  return { siteId: area.siteId, areaId: area.id, templateId: template.id };
}

export async function signInPhone(phone: TestPhone, { email, password }) {
  assert.deepEqual(await phone.getSession().signIn({ email, password }), { ok: true });
  await phone.getSync().syncNow();
}

export async function createSignedInPhone(options: Parameters<typeof createTestPhone>[0], user) {
  const phone = createTestPhone(options);
  await phone.launchApp();
  await signInPhone(phone, user);
  return phone;
}

/** A signed-in phone on the fake server, with a site, an area, a template and an assignee. */
export async function createPhoneFixture({
  role = 'inspector',
  itemCount = 2,
  pageSize = 100,
} = {}) {
  const clock = createFakeClock();
  const server = createFakeServer({ clock, pageSize });
  const user = server.putUser({ role });
  const assignee = server.putUser({ role: 'assignee' });
  const site = server.putSite({ recipientEmails: ['client@example.org'] });
  const area = server.putArea({ siteId: site.id, name: 'Main lobby' });
  const template = server.putTemplate({ itemCount });
  const openPhone = (phoneUser, options = {}) =>
    createSignedInPhone({ clock, handleRequest: server.handleRequest, ...options }, phoneUser);
  const countRequests = (prefix: string) =>
    server.requestLog.filter((line) => line.startsWith(prefix)).length;
  const records = { user, assignee, site, area, template, target: getTarget({ area, template }) };
  return { ...records, clock, server, openPhone, countRequests, phone: await openPhone(user) };
}

/** Starts a draft, rates its first items, and adds photos three to an item. Returns its id. */
export async function fillDraft(
  phone: TestPhone,
  target,
  { ratings = [5, 3], photoCount = 0 } = {},
) {
  const drafts = phone.getDrafts();
  const started = drafts.startDraft(target);
  assert(started.ok);
  const { id, template } = phone.getDrafts().draftById.get(started.draftId);
  ratings.forEach((rating, index) => drafts.setRating(id, template.items[index].id, rating));
  for (let photoIndex = 0; photoIndex < photoCount; photoIndex++) {
    assert((await drafts.addPhoto(id, template.items[Math.floor(photoIndex / 3)].id)).ok);
  }
  return id;
}

export async function submitInspection(phone: TestPhone, target, options = {}) {
  const draftId = await fillDraft(phone, target, options);
  assert(phone.getDrafts().submitDraft(draftId).ok);
  return draftId;
}

export async function submitInspections(phone: TestPhone, target, count: number, options = {}) {
  const inspectionIds = [];
  while (inspectionIds.length < count) {
    inspectionIds.push(await submitInspection(phone, target, options));
  }
  return inspectionIds;
}

export function createWorkOrder(phone: TestPhone, { site, assignee }, fields = {}) {
  const workOrders = phone.getWorkOrders();
  const defaults = { title: 'Fix the door', siteId: site.id, assigneeId: assignee.id };
  const input = { ...workOrders.prepareWorkOrder(), ...defaults, ...fields };
  assert.deepEqual(workOrders.createWorkOrder(input), { ok: true });
  return input.id;
}

export function getInspectionPhotoIds(phone: TestPhone, inspectionId: string) {
  const { results } = phone.getInspections().getInspection(inspectionId);
  return results.flatMap((result) => result.photoIds);
}

/** Returns a view of `clock` whose wall time is `offsetMs` ahead. */
export function createSkewedClock(clock, offsetMs = 0) {
  const skewedClock = {
    ...clock,
    offsetMs,
    getTimeMs: () => clock.getTimeMs() + skewedClock.offsetMs,
  };
  return skewedClock;
}

/** Passes the requests whose method and URL match `pattern` to `handleRequest`. Returns the undo. */
export function injectFault(phone: TestPhone, pattern: RegExp, handleRequest) {
  const previousInterceptor = phone.interceptRequest;
  phone.interceptRequest = (request, forward) =>
    pattern.test(`${request.method} ${request.url}`)
      ? handleRequest(request, forward)
      : previousInterceptor(request, forward);
  return () => void (phone.interceptRequest = previousInterceptor);
}
