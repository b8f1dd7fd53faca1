import { createHash, randomUUID } from 'node:crypto';
import {
  buildCreateWrite,
  buildNoteWrite,
  buildTransitionWrite,
  getDefaultDueAt,
  getLatestReviewTimeMs,
  getNextEscalation,
  HOUR_MS,
  MINUTE_MS,
  type WorkOrder,
  type WorkOrderBody,
} from '@tallywalk/core';
import sortBy from 'lodash/sortBy.js';
import type { AppContext } from '../../apps/server/src/context';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { createInspectionWriter } from '../../apps/server/src/features/inspections/inspectionWriter';
import { createPhotoWriter } from '../../apps/server/src/features/photos/photoWriter';
import { saveWorkOrder } from '../../apps/server/src/features/work-orders/saveWorkOrder';
import { buildInspection, planInspections } from './inspectionHistory';
import type { DemoLocation, DemoSetup } from './loadSetup';
import { drawPhoto, type DrawingName } from './photoDrawings';
import type { UserKey } from './users';
import { DEMO_WORK_ORDERS, type DemoWorkOrder } from './workOrders';

/** A past action, to run while the context's clock reads `timeMs`. */
interface Step {
  timeMs: number;
  executeStep(): Promise<unknown>;
}

async function uploadDrawing(
  context: AppContext,
  user: DemoSetup['users'][UserKey],
  drawing: DrawingName,
) {
  const id = randomUUID();
  const bytes = await drawPhoto(drawing);
  await createPhotoWriter(context)(user, {
    id,
    takenAt: null,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    readBytes: () => Promise.resolve(bytes),
  });
  return id;
}

/** Submits the inspection that found the fault, and returns the order's references to it. */
async function submitFinding(
  context: AppContext,
  { users }: DemoSetup,
  location: DemoLocation,
  { finding, creator, title }: DemoWorkOrder,
) {
  if (!finding) return { photoIds: [] };
  const { itemIndex, drawing, answer = { rating: 1 } } = finding;
  const inspectionId = randomUUID();
  const photoIds = [await uploadDrawing(context, users[creator], drawing)];
  const timeMs = context.clock.getTimeMs();
  const body = buildInspection({ location, timeMs, faultProbability: 0.1, seed: title });
  const note = location.demoItems[itemIndex]?.faultNote ?? '';
  const results = body.results.map((result, index) =>
    index === itemIndex ? { ...result, ...answer, note, photoIds } : result,
  );
  await createInspectionWriter(context)(users[creator], inspectionId, { ...body, results });
  return { inspectionId, itemId: results[itemIndex]?.itemId, photoIds };
}

function planWorkOrder(
  context: AppContext,
  setup: DemoSetup,
  order: DemoWorkOrder,
  nowMs: number,
): Step[] {
  const { title, description, priority, areaCode, updates = [] } = order;
  const location = setup.locations.find((candidate) => candidate.areaCode === areaCode);
  if (!location) throw new Error(`areaCode ${areaCode} is not in DEMO_SITES`);
  const { siteId, areaId, serviceLevel } = location;
  const originMs = order.isBeforeReview ? getLatestReviewTimeMs(nowMs, setup.timeZone) : nowMs;
  const createdAtMs = originMs - Math.round(order.createdHoursAgo * HOUR_MS);
  const dueAt = getDefaultDueAt(priority, createdAtMs, serviceLevel);
  const assigneeId = setup.users[order.assignee].id;
  const form = { title, description, priority, siteId, areaId, assigneeId, dueAt };
  const getWriteContext = () => ({ nowMs: context.clock.getTimeMs(), createId: randomUUID });
  const workOrderId = randomUUID();
  let stored: WorkOrder;

  async function saveWrite(userKey: UserKey, body: WorkOrderBody) {
    const write = { workOrderId, sender: setup.users[userKey], body };
    stored = (await saveWorkOrder(context, write)).workOrder;
  }

  const creationStep = {
    timeMs: createdAtMs,
    async executeStep() {
      const references = await submitFinding(context, setup, location, order);
      await saveWrite(
        order.creator,
        buildCreateWrite({ ...form, ...references }, getWriteContext()),
      );
    },
  };
  const updateSteps = updates.map(({ hoursLater, user, transition, note = '', drawing }) => ({
    timeMs: createdAtMs + hoursLater * HOUR_MS,
    async executeStep() {
      const photoIds = drawing ? [await uploadDrawing(context, setup.users[user], drawing)] : [];
      await saveWrite(
        user,
        transition
          ? buildTransitionWrite(
              stored,
              { transition, note, photoIds, isProof: !!drawing },
              getWriteContext(),
            )
          : buildNoteWrite(stored, { text: note }, getWriteContext()),
      );
    },
  }));
  const escalationSteps = serviceLevel.levels.flatMap((_, escalationLevel) => {
    const next = getNextEscalation({ ...form, status: 'open', escalationLevel }, serviceLevel);
    const executeStep = () => runEscalations(context);
    return next ? { timeMs: next.thresholdMs + MINUTE_MS, executeStep } : [];
  });
  return [creationStep, ...updateSteps, ...escalationSteps];
}

/** Returns everything that the demo organisation did before `nowMs`, oldest first. */
export function planTimeline(context: AppContext, setup: DemoSetup, nowMs: number): Step[] {
  const saveInspection = createInspectionWriter(context);
  const steps = [
    ...planInspections(setup, nowMs).map((plan) => {
      const inspector = setup.users[plan.location.site.inspector];
      const executeStep = () => saveInspection(inspector, randomUUID(), buildInspection(plan));
      return { timeMs: plan.timeMs, executeStep };
    }),
    ...DEMO_WORK_ORDERS.flatMap((order) => planWorkOrder(context, setup, order, nowMs)),
  ];
  return sortBy(steps, 'timeMs').filter(({ timeMs }) => timeMs < nowMs);
}
