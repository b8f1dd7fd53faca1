import { randomUUID } from 'node:crypto';
import { getRecentDateRange, HOUR_MS } from '@tallywalk/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestOrganisation } from '../support/factories';
import { createFakeClock } from '../support/fakeClock';
import { answeredItemArbitrary } from '../support/itemArbitraries';
import { createItemTypeFixture, SIGNATURE_PATH, STAFF_NOTE } from '../support/itemTypeFixtures';
import { getTarget } from '../support/phoneFixtures';
import { openPhone } from '../support/phoneScenario';
import { createTestServer } from '../support/testServer';

const SIGNATURE = { type: 'signature', value: 'Ana Reis', signaturePath: SIGNATURE_PATH };

const clock = createFakeClock();
let server;
beforeAll(async () => {
  server = await createTestServer({ clock });
});
afterAll(() => server.close());

/** An offline phone with an empty draft of the template that has every type of item. */
async function openDraft() {
  const { organisation, template, itemIds } = await createItemTypeFixture(server);
  const phone = await openPhone(server, organisation.inspector);
  phone.setAirplaneMode(true);
  const drafts = phone.getDrafts();
  const { draftId } = drafts.startDraft(getTarget({ ...organisation, template }));
  const getDraft = () => phone.getDrafts().draftById.get(draftId);
  return { organisation, phone, drafts, draftId, itemIds, getDraft };
}

test('any draft survives a restart whole', async () => {
  const organisation = await createTestOrganisation(server);
  const phone = await openPhone(server, organisation.inspector);
  const entryArbitrary = fc.record({
    row: answeredItemArbitrary,
    isSkipped: fc.boolean(),
    hasPhoto: fc.boolean(),
    readingText: fc.option(fc.constantFrom('4,5', '-18', '-', '7.', '1,000')),
  });
  const bulkArbitrary = fc.tuple(
    fc.constantFrom('applyBulkAction', 'applyBulkAction', 'undoBulkAction'),
    fc.constantFrom('full_marks', 'not_applicable'),
    fc.option(fc.nat(3), { nil: undefined }),
  );
  const entriesArbitrary = fc.array(entryArbitrary, { minLength: 1, maxLength: 10 });

  await fc.assert(
    fc.asyncProperty(entriesArbitrary, fc.array(bulkArbitrary), async (entries, bulkSteps) => {
      const template = await organisation.createTemplate({
        items: entries.map(({ row }) => row.item),
      });
      phone.setAirplaneMode(false);
      await phone.getSync().syncNow();
      phone.setAirplaneMode(true);
      const drafts = phone.getDrafts();
      const { draftId } = drafts.startDraft(getTarget({ ...organisation, template }));
      for (const [index, { row, isSkipped, hasPhoto, readingText }] of entries.entries()) {
        if (isSkipped) continue;
        const { id: itemId, type } = template.items[index];
        if (type === 'number' && readingText) drafts.setReading(draftId, itemId, readingText);
        else drafts.setAnswer(draftId, itemId, row.answer);
        for (const reason of row.evidence.reasons) drafts.toggleReason(draftId, itemId, reason);
        drafts.setNote(draftId, itemId, row.evidence.note);
        drafts.setStaffNote(draftId, itemId, row.evidence.staffNote);
        if (hasPhoto) await drafts.addPhoto(draftId, itemId);
      }
      for (const [method, action, sectionIndex] of bulkSteps)
        drafts[method](draftId, action, sectionIndex);
      const expectedDraft = phone.getDrafts().draftById.get(draftId);
      fc.pre(expectedDraft.progress.hasEntries);

      await phone.launchApp();

      expect(phone.getDrafts().draftById.get(draftId)).toEqual(expectedDraft);
      phone.getDrafts().deleteDraft(draftId);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('stops Submit at each missing or invalid entry, then sends a critical, partial result', async () => {
  const { organisation, phone, drafts, draftId, itemIds, getDraft } = await openDraft();
  const expectProblem = (errorCode, itemIndex) =>
    expect(drafts.findSubmitProblem(draftId)).toEqual({ errorCode, itemIndex });

  drafts.applyBulkAction(draftId, 'full_marks');
  expect(getDraft().progress.score).toMatchObject({ scorePercent: 100, passed: true });
  expectProblem('answer_required', 2);
  drafts.setRating(draftId, itemIds.extinguisher, 0);
  expectProblem('photo_required', 2);
  await drafts.addPhoto(draftId, itemIds.extinguisher);
  expectProblem('answer_required', 6);
  drafts.setAnswer(draftId, itemIds.signature, SIGNATURE);
  drafts.setReading(draftId, itemIds.freezer, '-');
  expectProblem('invalid_number', 3);
  drafts.setReading(draftId, itemIds.freezer, '-18,5');
  expect(drafts.submitDraft(draftId)).toEqual({ ok: true });

  const expectedResult = {
    scorePercent: 66.7,
    passed: false,
    failedCriticalItemIds: [itemIds.extinguisher],
    isPartial: true,
  };
  expect(phone.getInspections().recentInspections).toMatchObject([expectedResult]);
  phone.setAirplaneMode(false);
  await phone.getSync().syncNow();
  const inspections = (await openPhone(server, organisation.supervisor)).getInspections();
  expect(inspections.getLastInspection(organisation.area.id)).toMatchObject(expectedResult);
  await inspections.loadInspection(draftId);
  expect(inspections.getInspection(draftId).results[3].value).toBe(-18.5);
});

test("a section's bulk actions leave other sections, critical items and typed text alone", async () => {
  const { drafts, draftId, itemIds, getDraft } = await openDraft();
  const listAnswered = () =>
    Object.keys(itemIds).filter((_, index) => getDraft().results[index].answered);

  drafts.applyBulkAction(draftId, 'not_applicable', 1);
  expect(listAnswered()).toEqual(['freezer']);
  drafts.applyBulkAction(draftId, 'full_marks', 0);
  drafts.applyBulkAction(draftId, 'not_applicable', 0);
  expect(listAnswered()).toEqual(['mirrors', 'water', 'freezer']);
  drafts.undoBulkAction(draftId, 'not_applicable', 0);
  expect(listAnswered()).toEqual(['mirrors', 'freezer']);
  drafts.setReading(draftId, itemIds.water, '1,000');
  drafts.applyBulkAction(draftId, 'not_applicable', 0);
  drafts.undoBulkAction(draftId, 'full_marks');
  expect(listAnswered()).toEqual(['freezer']);
});

test('resumes at an optional item only until a later one is answered', async () => {
  const { drafts, draftId, itemIds, getDraft } = await openDraft();
  for (const itemId of Object.values(itemIds).slice(0, 4)) drafts.setRating(draftId, itemId, null);
  expect(getDraft().progress).toMatchObject({ resumeIndex: 4, firstUnratedIndex: 6 });

  drafts.setAnswer(draftId, itemIds.remarks, { type: 'text', value: 'Quiet day' });
  expect(getDraft().progress.resumeIndex).toBe(6);
});

test('words a work order from its reasons, without the staff note, and counts the reasons', async () => {
  const { phone, drafts, draftId, itemIds } = await openDraft();
  const prepareOrder = (itemId) =>
    phone.getWorkOrders().prepareWorkOrder({ inspectionId: draftId, itemId });
  drafts.setRating(draftId, itemIds.mirrors, 0);
  drafts.toggleReason(draftId, itemIds.mirrors, 'Streaks');
  drafts.setStaffNote(draftId, itemIds.mirrors, STAFF_NOTE);
  drafts.setRating(draftId, itemIds.extinguisher, 0);

  expect(prepareOrder(itemIds.mirrors)).toMatchObject({
    title: 'Mirrors: streaks',
    description: '',
    priority: 'normal',
  });
  expect(prepareOrder(itemIds.extinguisher)).toMatchObject({
    priority: 'urgent',
    dueAt: new Date(clock.getTimeMs() + 4 * HOUR_MS).toISOString(),
  });

  drafts.setRating(draftId, itemIds.extinguisher, 1);
  drafts.setAnswer(draftId, itemIds.signature, SIGNATURE);
  drafts.submitDraft(draftId);
  const range = getRecentDateRange(1, clock.getTimeMs(), 'UTC');
  expect(phone.getReports().getReport({ ...range, templateId: null }).reasons).toMatchObject({
    counts: [{ label: 'Mirrors', reason: 'Streaks', count: 1 }],
    uncountedInspectionCount: 0,
  });
});

test("a colleague's fire walk neither changes a round's template nor counts as done", async () => {
  const organisation = await createTestOrganisation(server);
  const { site, createArea, createTemplate } = organisation;
  const [office, washroom, kitchen] = await Promise.all(
    ['Office', 'Washroom', 'Kitchen'].map((typeName) =>
      createArea({ siteId: site.id, name: typeName, typeName }),
    ),
  );
  const officeCheck = await createTemplate({ name: 'Office check', areaTypes: ['Office'] });
  const washroomCheck = await createTemplate({ name: 'Washroom check', areaTypes: ['washroom'] });
  for (const name of ['Kitchen check', 'Fridges'])
    await createTemplate({ name, areaTypes: ['Kitchen'] });
  const fireWalk = await createTemplate({ name: 'Fire walk' });
  for (const [area, template] of [
    [office, fireWalk],
    [kitchen, fireWalk],
    [washroom, washroomCheck],
  ]) {
    const body = organisation.createInspectionBody({ area, template });
    await server.request('PUT', `/inspections/${randomUUID()}`, {
      user: organisation.supervisor,
      body,
    });
  }

  const { getNextTemplateId, getLastInspection } = (
    await openPhone(server, organisation.inspector)
  ).getInspections();

  const areas = [office, washroom, kitchen];
  expect(areas.map(({ id }) => getNextTemplateId(id, officeCheck.id))).toEqual([
    officeCheck.id,
    washroomCheck.id,
    null,
  ]);
  expect(areas.map(({ id }) => getLastInspection(id, officeCheck.id))).toMatchObject([
    null,
    { templateId: washroomCheck.id },
    null,
  ]);
});
