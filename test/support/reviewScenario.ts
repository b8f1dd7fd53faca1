import { randomUUID } from 'node:crypto';
import { buildTransitionWrite, HOUR_MS } from '@tallywalk/core';
import { createTestOrganisation, createWriteContext, signIn } from './factories';
import { assertSuccess } from './httpClient';
import { uploadPhoto } from './testImages';
import { putAs, requestAs } from './userRequests';

/** Marks all text that must not reach the client Elm Trust. */
export const PRIVATE_TEXT = 'zqprivate';
export const CLIENT_NAME = 'Elm’s Trust';
export const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };

/** Records October to December 2026 in Toronto, for a client with two sites and for another client. */
export async function createReviewScenario(server) {
  const setTime = (localTime) => server.clock.setTime(`${localTime}-05:00`);
  setTime('2026-10-01T09:00');
  const org = await createTestOrganisation(server, {
    name: 'Larkfield Facilities',
    timeZone: 'America/Toronto',
  });

  const sendRequest = async (method, path, body?, user = org.admin) =>
    assertSuccess(await requestAs(server, user, method, path, body));
  const putRecord = (path, body, id = randomUUID()) =>
    putAs(server, org.admin, `${path}/${id}`, body);
  const createPhoto = async () => uploadPhoto(server, await signIn(server, org.admin));

  const clinic = await org.createSite({ name: 'Clinic', clientName: CLIENT_NAME });
  const surgery = await org.createSite({ name: 'Surgery', clientName: CLIENT_NAME });
  const otherSite = await org.createSite({ name: PRIVATE_TEXT, clientName: PRIVATE_TEXT });
  const createArea = ({ id }, name, groupName = null) =>
    org.createArea({ siteId: id, name, groupName });
  const washroom = await createArea(clinic, 'Washroom', 'Floor 1');
  const ward = await createArea(clinic, 'Ward', 'Floor 2');
  const theatre = await createArea(clinic, 'Theatre', 'Floor 2');
  const lobby = await createArea(surgery, 'Lobby');
  const otherArea = await createArea(otherSite, PRIVATE_TEXT);
  const items = [
    { label: 'Air vents', failureReasons: ['Dust'] },
    { label: 'Mirrors' },
    { label: 'Floor is dry', isCritical: true },
  ];
  const publicTemplate = await org.createTemplate({ items });
  const internalTemplate = await org.createTemplate({
    name: PRIVATE_TEXT,
    isInternal: true,
    items: items.map((item) => ({ ...item, label: PRIVATE_TEXT })),
  });
  for (const { id, name } of [publicTemplate, internalTemplate]) {
    const siteIds = [clinic.id, surgery.id, otherSite.id];
    await putRecord('/schedules', {
      name,
      templateId: id,
      siteIds,
      periodUnit: 'month',
      startDate: '2026-10-01',
      inspectionsPerArea: 2,
    });
  }

  async function inspectArea(time, area, ratings, template = publicTemplate) {
    setTime(time);
    const results = ratings.map((rating, index) => ({
      itemId: template.items[index].id,
      rating,
      staffNote: PRIVATE_TEXT,
      reasons: index === 0 && rating < 4 ? ['Dust'] : [],
    }));
    if (ratings[2] < 4)
      Object.assign(results[2], { note: 'Leak under the sink', photoIds: [await createPhoto()] });
    return putRecord('/inspections', org.createInspectionBody({ area, template, results }));
  }

  /** The order is due in a day. Without `fixHourCount` it stays open. */
  async function createOrder({ id, siteId, areaId, results }, itemIndex, fixHourCount?) {
    const source = { siteId, areaId, inspectionId: id, itemId: results[itemIndex].itemId };
    let order = await putRecord(
      '/workorders',
      org.createWorkOrderBody({ ...source, title: PRIVATE_TEXT, description: PRIVATE_TEXT }),
    );
    if (!fixHourCount) return;
    server.clock.advanceTime(fixHourCount * HOUR_MS);
    const proof = { note: PRIVATE_TEXT, isProof: true, photoIds: [await createPhoto()] };
    for (const input of [{ transition: 'start' }, { transition: 'complete', ...proof }]) {
      order = await putRecord(
        '/workorders',
        buildTransitionWrite(order, input, createWriteContext(server)),
        order.id,
      );
    }
  }

  await inspectArea('2026-10-31T12:00', lobby, [4, 4, 4]);
  await inspectArea('2026-11-10T09:00', theatre, [5, 4, 5]);
  await createOrder(await inspectArea('2026-11-20T09:00', ward, [5, 1, 5]), 1);
  await inspectArea('2026-11-30T23:30', lobby, [5, 5, 5]);
  await createOrder(await inspectArea('2026-12-09T09:12', washroom, [2, 5, 0]), 2, 2);
  await createOrder(await inspectArea('2026-12-10T09:00', ward, [1, 3, 5]), 0, 30);
  await createOrder(await inspectArea('2026-12-14T09:00', otherArea, [0, 0, 0]), 2, 1);
  await createOrder(await inspectArea('2026-12-15T09:00', otherArea, [0, 0, 0]), 2);
  await createOrder(
    await inspectArea('2026-12-16T09:00', theatre, [0, 0, 0], internalTemplate),
    2,
    1,
  );
  await createOrder(await inspectArea('2026-12-17T09:00', lobby, [0, 0, 0], internalTemplate), 2);
  for (const template of [publicTemplate, internalTemplate]) {
    const { id } = await inspectArea('2026-12-18T09:00', theatre, [0, 0, 0], template);
    await sendRequest('POST', `/inspections/${id}/void`, { reason: PRIVATE_TEXT });
  }
  await inspectArea('2026-12-20T09:00', washroom, [5, 5, 5]);
  await createOrder(await inspectArea('2026-12-21T09:00', washroom, [5, 4, 1]), 2);
  await inspectArea('2026-12-31T23:30', lobby, [3, 5, 5]);
  await inspectArea('2027-01-01T00:30', lobby, [0, 0, 0]);
  setTime('2027-01-03T09:00');

  const client = await org.createUser({ role: 'client', siteIds: [clinic.id, surgery.id] });
  const readPath = (path, query = {}, user?) =>
    sendRequest(
      'GET',
      `${path}?${new URLSearchParams({ ...DECEMBER, ...query })}`,
      undefined,
      user,
    );
  return {
    org,
    client,
    clinic,
    surgery,
    otherSite,
    otherArea,
    publicTemplate,
    sendRequest,
    readPath,
  };
}
