import assert from 'node:assert/strict';
import { canReadWorkOrder, DAY_MS, isFinalStatus, LIMITS } from '@tallywalk/core';
import groupBy from 'lodash/groupBy.js';
import { signIn } from '../support/factories';

const ALL_DAYS = { from: '2000-01-01', to: '2100-01-01', templateId: null };

async function selectRows({ server, organisation }, columns: string, tableName: string) {
  const statement = `select ${columns} from ${tableName} where org_id = $1`;
  return (await server.db.$client.query(statement, [organisation.id])).rows;
}

function checkQueues({ actors }) {
  for (const { phone, user } of actors) {
    assert.deepEqual(phone.getSync().getPendingRecords(), []);
    assert.equal(phone.getSync().lastError, null, `the ${user.role}'s last run failed`);
  }
}

async function checkInspections(simulation, hashByPhotoId) {
  const { expectedInspections, actors } = simulation;
  const rows = await selectRows(simulation, '*', 'inspections');
  const rowById = new Map(rows.map((row) => [row.id, row]));
  const lostCount = [...expectedInspections.keys()].filter((id) => !rowById.has(id)).length;
  assert.equal(lostCount, 0, `${lostCount} submitted inspections are not on the server`);
  assert.equal(rows.length, expectedInspections.size, 'the server has duplicate inspections');

  for (const { id, inspector_id: inspectorId, results } of rows) {
    const content = results.map(({ rating, note, photoIds }) => ({
      rating,
      note,
      photoHashes: photoIds.map((photoId) => hashByPhotoId.get(photoId)),
    }));
    assert.deepEqual({ inspectorId, content }, expectedInspections.get(id));
  }

  const expectedSummaries = rows.map((row) =>
    [
      row.id,
      new Date(row.submitted_at).toISOString(),
      row.score_tenths / 10,
      'synced',
      'sent',
    ].join(),
  );
  for (const { phone } of actors) {
    const summaries = phone
      .getReports()
      .getReport(ALL_DAYS)
      .inspections.map(({ id, submittedAt, scorePercent, status, emailStatus }) =>
        [id, submittedAt, scorePercent, status, emailStatus].join(),
      );
    assert.deepEqual(summaries.sort(), expectedSummaries.sort());
  }
}

async function checkDeliveries(simulation) {
  const { expectedInspections, organisation, server } = simulation;
  const rows = await selectRows(simulation, 'inspection_id, recipient_email', 'email_deliveries');
  for (const email of organisation.site.recipientEmails) {
    const ids = rows.filter((row) => row.recipient_email === email).map((row) => row.inspection_id);
    assert.deepEqual(ids.sort(), [...expectedInspections.keys()].sort());
    assert.equal(server.mailer.getMessagesTo(email).length, expectedInspections.size);
  }
}

function checkWrites(order, writes, hashByPhotoId) {
  const savedWrites = writes.filter((write) => write.isSaved);
  const storedCount = order?.writes.length ?? 0;
  assert(storedCount >= savedWrites.length, `order ${writes[0].orderId} lost a write`);
  assert(storedCount <= writes.length, `order ${writes[0].orderId} has a duplicate write`);
  for (const { eventText, photo } of savedWrites) {
    if (eventText) {
      const events = order.events.filter((event) => event.text === eventText);
      assert.equal(events.length, 1, `${events.length} events have the text "${eventText}"`);
    }
    if (photo) {
      assert(order.photoIds.includes(photo.id), `order ${order.id} lost photo ${photo.id}`);
      assert.equal(hashByPhotoId.get(photo.id), photo.sha256);
    }
  }
}

function checkCachedOrders({ phone, user }, orderById, nowMs) {
  const { workOrderById } = phone.getWorkOrders();
  for (const id of workOrderById.keys()) assert(orderById.has(id), `only a phone has order ${id}`);
  for (const [id, order] of orderById) {
    // A clock that is a year behind can date a finished order before the days that phones hold.
    const ageDayCount = (nowMs - Date.parse(order.updatedAt)) / DAY_MS;
    const isExpired =
      isFinalStatus(order.status) && ageDayCount > LIMITS.cachedFinalWorkOrderDayCount;
    if (isExpired && !workOrderById.has(id)) continue;
    const expectedOrder = { ...order, hasPendingWrites: false, isUnsent: false };
    assert.deepEqual(
      workOrderById.get(id),
      canReadWorkOrder(user, order) ? expectedOrder : undefined,
    );
  }
}

async function checkWorkOrders(simulation, hashByPhotoId) {
  const { server, organisation, expectedWrites, actors } = simulation;
  const user = await signIn(server, organisation.admin);
  const writesByOrderId = groupBy(expectedWrites, 'orderId');
  const orderById = new Map();
  for (const { id } of await selectRows(simulation, 'id', 'work_orders')) {
    assert(id in writesByOrderId, `nobody created order ${id}`);
    orderById.set(id, (await server.request('GET', `/workorders/${id}`, { user })).body);
  }
  for (const [orderId, writes] of Object.entries(writesByOrderId)) {
    checkWrites(orderById.get(orderId), writes, hashByPhotoId);
  }

  for (const actor of actors) checkCachedOrders(actor, orderById, server.clock.getTimeMs());
}

/** Throws unless nothing was lost or duplicated, and every phone agrees with the server. */
export async function checkInvariants(simulation) {
  const photoRows = await selectRows(simulation, 'id, sha256', 'photos');
  const hashByPhotoId = new Map(photoRows.map((row) => [row.id, row.sha256]));
  checkQueues(simulation);
  await checkInspections(simulation, hashByPhotoId);
  await checkDeliveries(simulation);
  await checkWorkOrders(simulation, hashByPhotoId);
  return { photoCount: photoRows.length };
}
