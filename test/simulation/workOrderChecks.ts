import assert from 'node:assert/strict';
import { canReadWorkOrder, DAY_MS } from '@tallywalk/core';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import { signIn } from '../support/factories';
import { runQuery, selectRows } from './queries';
import { checkRecordedTime } from './timeChecks';

/** Records each stored change of status, with the events that arrived with it. No restore reverts it. */
export function createStatusLog({ db }) {
  return db.$client.query(`
    create schema simulation;
    create table simulation.status_changes
      (org_id uuid, order_id uuid, old_status text, new_status text, event_texts text[]);
    create function simulation.log_status_change() returns trigger language plpgsql as $$ begin
      insert into simulation.status_changes values (new.org_id, new.id, old.status, new.status, array(
        select jsonb_array_elements(new.events) ->> 'text'
        except select jsonb_array_elements(old.events) ->> 'text'));
      return null;
    end $$;
    create trigger log_status_change after update on work_orders for each row
      when (old.status <> new.status) execute function simulation.log_status_change()`);
}

/** A final status never changes, and a completed order changes only by a reopening or a close. */
async function checkStatusChanges(simulation) {
  const actionByText = new Map(
    simulation.expectedWrites.map((write) => [write.eventText, write.action]),
  );
  for (const change of await selectRows(simulation, '*', 'simulation.status_changes')) {
    const { order_id: id, old_status: oldStatus, new_status: newStatus } = change;
    const actions = change.event_texts.map((text) => actionByText.get(text));
    const message = `order ${id} went from ${oldStatus} to ${newStatus} on ${actions}`;
    assert(oldStatus !== 'closed' && oldStatus !== 'cancelled', message);
    if (oldStatus !== 'completed') continue;
    assert.deepEqual(actions, [{ in_progress: 'reopen', closed: 'close' }[newStatus]], message);
  }
}

/** Every active order has an active assignee, or was reported to the admins after the deactivation. */
export async function checkInactiveAssignees(simulation) {
  const unreportedOrders = await runQuery(
    simulation,
    `with inactive_user as (select * from users where org_id = $1 and deactivated_at is not null)
     select work_orders.id from work_orders join inactive_user on inactive_user.id = assignee_id
     where status in ('open', 'in_progress')
     except
     select unnest(work_order_ids) from email_deliveries join inactive_user using (org_id)
     where kind = 'inactive_assignee' and recipient_email = $2
       and email_deliveries.created_at >= deactivated_at`,
    simulation.organisation.admin.email,
  );
  assert.deepEqual(unreportedOrders, [], 'an order with an inactive assignee was not reported');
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

/** An order is dated when it was raised, and work that was done stays done unless somebody objects. */
function checkOutcome(order, writes, { deactivatedUserIds }) {
  const [{ timeMs }] = writes;
  checkRecordedTime(`the creation of order ${order.id}`, order.createdAt, timeMs);
  checkRecordedTime(`the due time of order ${order.id}`, order.dueAt, timeMs + 3 * DAY_MS);

  const isDone = writes.some((write) => write.action === 'complete' && write.isSaved);
  const isContested = writes.some(
    ({ action, userId }) =>
      deactivatedUserIds.has(userId) || ['reopen', 'cancel', 'edit'].includes(action),
  );
  if (!isDone || isContested) return;
  assert(['completed', 'closed'].includes(order.status), `order ${order.id} is ${order.status}`);
}

function checkCachedOrders({ phone, user }, orderById) {
  const { workOrderById, getOrderList } = phone.getWorkOrders();
  for (const { id } of getOrderList('allWorkOrders'))
    assert(orderById.has(id), `only a phone has order ${id}`);
  for (const [id, order] of orderById) {
    const cachedOrder = workOrderById.get(id);
    assert.deepEqual(
      cachedOrder && pick(cachedOrder, Object.keys(order)),
      canReadWorkOrder(user, order) ? order : undefined,
    );
  }
}

/** Returns how many stored transitions were out of date, and so had no effect. */
export async function checkWorkOrders(simulation, hashByPhotoId) {
  const { server, organisation, expectedWrites, actors } = simulation;
  const user = await signIn(server, organisation.admin);
  const writesByOrderId = groupBy(expectedWrites, 'orderId');
  const orderById = new Map();
  for (const { id } of await selectRows(simulation, 'id', 'work_orders')) {
    assert(id in writesByOrderId, `nobody created order ${id}`);
    orderById.set(id, (await server.request('GET', `/workorders/${id}`, { user })).body);
  }
  for (const [orderId, writes] of Object.entries(writesByOrderId)) {
    const order = orderById.get(orderId);
    checkWrites(order, writes, hashByPhotoId);
    if (order) checkOutcome(order, writes, simulation);
  }
  await checkStatusChanges(simulation);
  for (const actor of actors) checkCachedOrders(actor, orderById);

  const events = [...orderById.values()].flatMap((order) => order.events);
  return events.filter((event) => event.hasEffect === false).length;
}
