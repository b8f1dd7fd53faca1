import { HOUR_MS } from '@tallywalk/core';
import { expect, test } from 'vitest';
import { createPhoneFixture, fillDraft } from '../../../../test/support/phoneFixtures';

async function createDraftFixture({ itemCount = 5, ...draftOptions } = {}) {
  const fixture = await createPhoneFixture({ itemCount });
  const { phone, target, template } = fixture;
  const draftId = await fillDraft(phone, target, { ratings: [], ...draftOptions });
  const getDraft = () => phone.getDrafts().draftById.get(draftId);
  const itemIds = template.items.map((item) => item.id);
  const getRatings = () => getDraft().results.map((result) => result.rating);
  return { ...fixture, drafts: phone.getDrafts(), draftId, itemIds, getDraft, getRatings };
}

test("one rating of 500 writes one key in each replica and replaces one item's result", async () => {
  const { phone, drafts, draftId, itemIds, getDraft } = await createDraftFixture({
    itemCount: 500,
  });
  const previous = getDraft();
  const writtenKeys = [];
  phone.onWrite = (key) => writtenKeys.push(key);
  drafts.setRating(draftId, itemIds[250], 1);
  drafts.setRating(draftId, itemIds[250], 1);

  const { results, template, progress } = getDraft();
  expect(writtenKeys).toEqual(Array(2).fill(`draftEntries/${draftId}`));
  expect(itemIds.filter((_, index) => results[index] !== previous.results[index])).toEqual([
    itemIds[250],
  ]);
  expect(template).toBe(previous.template);
  expect(progress).toMatchObject({
    score: { scorePercent: 20 },
    answeredCount: 1,
    failingCount: 1,
  });
});

test('restores a rating of 0, N/A, notes and photos after a restart', async () => {
  const { phone, drafts, draftId, itemIds, getDraft } = await createDraftFixture({
    ratings: [4, 0, null],
    photoCount: 1,
  });
  drafts.setNote(draftId, itemIds[3], 'Left tap ');
  const expectedDraft = getDraft();
  await phone.launchApp();
  expect(getDraft()).toEqual(expectedDraft);
  expect(getDraft().progress).toMatchObject({
    answeredCount: 3,
    firstUnratedIndex: 3,
    sections: [{ bulkCounts: { full_marks: { applicableCount: 1 } } }],
  });
});

test('full marks skips touched items, and undo keeps later changes', async () => {
  const { drafts, draftId, itemIds, getRatings } = await createDraftFixture({
    itemCount: 6,
    ratings: [2, null],
  });
  drafts.setNote(draftId, itemIds[2], 'Locked');
  await drafts.addPhoto(draftId, itemIds[3]);
  drafts.applyBulkAction(draftId, 'full_marks');
  drafts.applyBulkAction(draftId, 'full_marks');
  expect(getRatings()).toEqual([2, null, null, null, 5, 5]);

  drafts.setRating(draftId, itemIds[4], 3);
  drafts.undoBulkAction(draftId, 'full_marks');
  expect(getRatings()).toEqual([2, null, null, null, 3, null]);
});

test('refuses to submit when every item is N/A', async () => {
  const { phone, drafts, draftId } = await createDraftFixture({
    itemCount: 2,
    ratings: [null, null],
  });
  expect(drafts.submitDraft(draftId)).toEqual({ ok: false, errorCode: 'no_rated_items' });
  expect(phone.getSync().pendingCount).toBe(0);
});

test('undoes full marks after a restart, including those of a second tap', async () => {
  const { phone, drafts, draftId, itemIds, getRatings } = await createDraftFixture({
    ratings: [2, 5],
  });
  const writtenKeys = [];
  phone.onWrite = (key) => writtenKeys.push(key);
  drafts.applyBulkAction(draftId, 'full_marks');
  expect(writtenKeys).toEqual(Array(2).fill(`draftEntries/${draftId}`));
  drafts.clearAnswer(draftId, itemIds[0]);
  drafts.applyBulkAction(draftId, 'full_marks');
  expect(getRatings()).toEqual([5, 5, 5, 5, 5]);

  await phone.launchApp();
  phone.getDrafts().undoBulkAction(draftId, 'full_marks');
  expect(getRatings()).toEqual([null, 5, null, null, null]);
});

test('clears a rating or N/A, and keeps the note and the photos', async () => {
  const { phone, drafts, draftId, itemIds, getDraft } = await createDraftFixture({
    ratings: [0, null, 4],
    photoCount: 1,
  });
  drafts.setNote(draftId, itemIds[0], 'Locked');
  drafts.clearAnswer(draftId, itemIds[0]);
  drafts.clearAnswer(draftId, itemIds[1]);

  await phone.launchApp();
  expect(getDraft().results.slice(0, 2)).toMatchObject([
    { rating: null, answered: false, note: 'Locked', photoIds: [expect.any(String)] },
    { rating: null, answered: false },
  ]);
  expect(getDraft().progress).toMatchObject({ answeredCount: 1, score: { scorePercent: 80 } });
});

test('keeps a note that is too long, and submits only once it is shortened', async () => {
  const { phone, clock, server, drafts, draftId, itemIds, getDraft } = await createDraftFixture({
    ratings: [5],
  });
  drafts.setNote(draftId, itemIds[0], ' a\0b\ud800 ');
  drafts.setNote(draftId, itemIds[1], '😀'.repeat(2001));
  await phone.launchApp();
  const { findSubmitProblem, setNote, submitDraft } = phone.getDrafts();
  expect(getDraft().results[1].note).toBe('😀'.repeat(2001));
  expect(findSubmitProblem(draftId)).toEqual({ errorCode: 'note_too_long', itemIndex: 1 });
  expect(submitDraft(draftId)).toEqual({ ok: false, errorCode: 'note_too_long' });

  setNote(draftId, itemIds[1], `${'😀'.repeat(2000)}\n`);
  expect(submitDraft(draftId)).toEqual({ ok: true });
  await clock.waitUntilIdle();
  const [first, second] = server.records.inspections.get(draftId).results;
  expect([first.note, second.note]).toEqual(['ab', '😀'.repeat(2000)]);
});

test('lists the draft that was changed last first', async () => {
  const { phone, clock, server, target } = await createPhoneFixture();
  const otherArea = server.putArea({ siteId: target.siteId, name: 'Kitchen' });
  await phone.getSync().syncNow();
  const olderId = await fillDraft(phone, target);
  await clock.advanceTime(1000);
  const newerId = await fillDraft(phone, { ...target, areaId: otherArea.id });
  await clock.advanceTime(1000);
  await fillDraft(phone, target, { ratings: [1] });
  expect(phone.getDrafts().resumableDraftIds).toEqual([olderId, newerId]);
});

test("counts a draft's age from its last edit", async () => {
  const { phone, clock, target, drafts, draftId, itemIds } = await createDraftFixture({
    ratings: [4],
  });
  phone.isForeground.setValue(false);
  await clock.advanceTime(11 * HOUR_MS);
  drafts.setNote(draftId, itemIds[1], 'Locked');
  await clock.advanceTime(11 * HOUR_MS);

  await phone.launchApp();
  expect(phone.getDrafts().startDraft(target)).toEqual({ ok: true, draftId, isStale: false });
});

test('continues a draft, marks it as stale after 12 hours, and can start again', async () => {
  const { phone, clock, target, drafts, draftId } = await createDraftFixture({ photoCount: 1 });
  phone.isForeground.setValue(false);
  await clock.advanceTime(12 * HOUR_MS);
  expect(drafts.startDraft(target)).toEqual({ ok: true, draftId, isStale: false });
  await clock.advanceTime(1);
  expect(drafts.startDraft(target)).toEqual({ ok: true, draftId, isStale: true });

  const restarted = drafts.restartDraft(draftId);
  expect([...phone.getDrafts().draftById.values()]).toMatchObject([
    { id: restarted.draftId, progress: { hasEntries: false } },
  ]);
  expect(phone.disk.files.size).toBe(0);
});

test('changes the template and discards a draft only while nothing is entered', async () => {
  const { phone, server, target, drafts, draftId } = await createDraftFixture();
  const otherTemplate = server.putTemplate();
  await phone.getSync().syncNow();
  const changedId = drafts.changeTemplate(draftId, otherTemplate.id).draftId;
  drafts.setRating(changedId, otherTemplate.items[0].id, null);
  expect(drafts.changeTemplate(changedId, target.templateId)).toMatchObject({
    errorCode: 'not_allowed',
  });

  drafts.discardDraftIfEmpty(changedId);
  drafts.discardDraftIfEmpty(drafts.startDraft(target).draftId);
  expect([...phone.getDrafts().draftById.keys()]).toEqual([changedId]);
});

test('submits and scores on its own version after the template is edited and archived', async () => {
  const { phone, clock, server, template, area, draftId } = await createDraftFixture({
    ratings: [5, 3],
  });
  server.putTemplate({
    id: template.id,
    items: template.items.slice(1),
    passThreshold: 95,
    archived: true,
  });
  server.putArea({ id: area.id, archived: true });
  await phone.getSync().syncNow();
  await phone.launchApp();
  expect(phone.getSetup().searchTemplates('')).toEqual([]);

  phone.getDrafts().submitDraft(draftId);
  await clock.waitUntilIdle();
  expect(server.records.inspections.get(draftId)).toMatchObject({
    templateVersion: 1,
    scorePercent: 80,
    passed: true,
  });
});

test('limits an item to three photos, and reports a denied camera', async () => {
  const { phone, drafts, draftId, itemIds, getDraft } = await createDraftFixture({ photoCount: 3 });
  expect(await drafts.addPhoto(draftId, itemIds[0])).toMatchObject({ errorCode: 'photo_limit' });
  drafts.removePhoto(draftId, itemIds[0], getDraft().results[0].photoIds[1]);
  expect(phone.disk.files.size).toBe(2);

  phone.camera.isPermissionGranted = false;
  expect(await drafts.addPhoto(draftId, itemIds[0])).toMatchObject({
    errorCode: 'permission_denied',
  });
});

test('does not let an assignee start an inspection', async () => {
  const { phone, target } = await createPhoneFixture({ role: 'assignee' });
  expect(phone.getDrafts().startDraft(target)).toEqual({ ok: false, errorCode: 'not_allowed' });
});

test.each([
  ['site', 'putSite'],
  ['area', 'putArea'],
  ['template', 'putTemplate'],
])('keeps a draft that cannot start again because its %s is archived', async (entity, putName) => {
  const fixture = await createDraftFixture({ ratings: [4] });
  const { phone, server, drafts, draftId, getRatings } = fixture;
  server[putName]({ id: fixture[entity].id, archived: true });
  await phone.getSync().syncNow();
  expect(drafts.restartDraft(draftId)).toEqual({ ok: false, errorCode: 'unavailable' });
  expect(getRatings()[0]).toBe(4);
});
