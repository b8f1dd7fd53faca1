import assert from 'node:assert/strict';
import { canEditWorkOrder, getWorkOrderTransitions, WORK_ORDER_TRANSITIONS } from '@tallywalk/core';
import { hashBytes } from '../support/memoryStorage';

const CONTENDED_ORDER_COUNT = 2;

/** Returns a write that the user's screens would offer. `eventText` is unique to it. */
function pickWrite({ random, actors, expectedWrites }, { phone }, photoIds) {
  // An offline phone does not know of a change to its user's sites.
  const user = phone.getSetup().currentUser;
  const workOrders = phone.getWorkOrders();
  const eventText = `Write ${expectedWrites.length}`;
  const assigneeId = random.pickElement(actors).user.id;
  // Choosing among the newest few makes different phones edit the same orders.
  const orderIds = [...new Set(expectedWrites.map((write) => write.orderId))]
    .filter((id) => workOrders.workOrderById.has(id))
    .slice(-CONTENDED_ORDER_COUNT);

  if (orderIds.length === 0 || random.getBoolean(0.15)) {
    const siteId = random.pickElement(phone.getSetup().searchWorkOrderSites('')).id;
    const input = {
      ...workOrders.prepareWorkOrder(),
      title: eventText,
      siteId,
      assigneeId,
      photoIds,
    };
    return {
      orderId: input.id,
      action: 'create',
      saveWrite: () => workOrders.createWorkOrder(input),
    };
  }
  const orderId = random.pickElement(orderIds);
  const order = workOrders.workOrderById.get(orderId);
  const changes = { description: eventText, assigneeId, photoIds };
  const otherWrites = [
    {
      action: 'note',
      eventText,
      saveWrite: () => workOrders.addNote(orderId, eventText, photoIds),
    },
    ...(canEditWorkOrder(user, order)
      ? [{ action: 'edit', saveWrite: () => workOrders.editWorkOrder(orderId, changes) }]
      : []),
  ];
  const transitionWrites = getWorkOrderTransitions(user, order).map((transition) => {
    const { toStatus } = WORK_ORDER_TRANSITIONS[transition];
    const details = { note: eventText, photoIds };
    return {
      action: transition,
      eventText,
      saveWrite: () => workOrders.changeStatus(orderId, toStatus, details),
    };
  });
  const isTransition = transitionWrites.length > 0 && random.getBoolean(0.6);
  return { orderId, ...random.pickElement(isTransition ? transitionWrites : otherWrites) };
}

export async function writeWorkOrder(simulation, actor) {
  const { phone } = actor;
  if (phone.getSetup().searchWorkOrderSites('').length === 0) return;
  const capture = simulation.random.getBoolean(0.2) && (await phone.getPhotos().capturePhoto());
  if (!phone.isAlive()) return;
  const photo = capture && { id: capture.photoId, sha256: hashBytes(phone.camera.lastImageBytes) };

  const { saveWrite, ...write } = pickWrite(simulation, actor, photo ? [photo.id] : []);
  const result = saveWrite();
  // A write that a kill interrupted was never shown as saved, so it may or may not arrive.
  const isSaved = phone.isAlive();
  if (isSaved) assert.deepEqual(result, { ok: true });
  simulation.expectedWrites.push({
    ...write,
    photo,
    isSaved,
    userId: actor.user.id,
    timeMs: simulation.clock.getTimeMs(),
  });
}
