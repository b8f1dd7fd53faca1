import { expect, test } from 'vitest';
import {
  createPhoneFixture,
  createWorkOrder,
  fillDraft,
} from '../../../../test/support/phoneFixtures';
import { getUnsentWork } from './unsentWork';

const listDrafts = (phone) => [...phone.getFormDrafts().formDraftById.values()];

function saveDraft(phone, values) {
  const draft = {
    kind: 'create',
    workOrderId: phone.getWorkOrders().prepareWorkOrder().id,
    values,
  };
  expect(phone.getFormDrafts().saveFormDraft(draft)).toEqual({ ok: true });
  return draft;
}

test('keeps a draft and its photo over a restart, and deletes both on request', async () => {
  const { phone } = await createPhoneFixture();
  const { photoId } = await phone.getPhotos().capturePhoto();
  const draft = saveDraft(phone, { title: 'Leak', photoIds: [photoId] });

  await phone.launchApp();
  expect(listDrafts(phone)).toEqual([draft]);
  expect(phone.disk.files.size).toBe(1);
  expect(getUnsentWork(phone.getSession().userStores)).toMatchObject({
    entries: [{ type: 'formDraft', name: 'Leak' }],
    draftCount: 1,
    pendingCount: 0,
  });

  phone.getFormDrafts().deleteFormDraft(draft);
  expect(listDrafts(phone)).toEqual([]);
  expect(phone.disk.files.size).toBe(0);
});

test.each(['inspection', 'work order'])(
  'keeps a shared photo when the %s draft is deleted',
  async (deletedKind) => {
    const { phone, target } = await createPhoneFixture();
    const draftId = await fillDraft(phone, target, { photoCount: 1 });
    const { photoIds } = phone.getDrafts().draftById.get(draftId).results[0];
    const draft = saveDraft(phone, { photoIds });

    if (deletedKind === 'inspection') phone.getDrafts().deleteDraft(draftId);
    else phone.getFormDrafts().deleteFormDraft(draft);
    expect(phone.getPhotos().getPhotoUri(photoIds[0], 'full')).not.toBeNull();
  },
);

test('deletes the draft of an order that was saved just before a kill', async () => {
  const fixture = await createPhoneFixture();
  const { phone } = fixture;
  createWorkOrder(phone, fixture, { id: saveDraft(phone, { title: 'Leak' }).workOrderId });

  await phone.launchApp();
  expect(listDrafts(phone)).toEqual([]);
});

test('deletes the draft of a note that was saved just before a kill, but not one that repeats it', async () => {
  const fixture = await createPhoneFixture();
  const { phone } = fixture;
  createWorkOrder(phone, fixture);
  const values = { note: 'Waiting for parts ', photoIds: [] };
  function saveNoteDraft() {
    const [workOrder] = phone.getWorkOrders().getOrderList('allWorkOrders');
    const draft = { kind: 'action', action: 'note', workOrderId: workOrder.id, workOrder, values };
    phone.getFormDrafts().saveFormDraft(draft);
    return draft;
  }

  phone.getWorkOrders().addNote(saveNoteDraft().workOrderId, values.note);
  await phone.launchApp();
  expect(listDrafts(phone)).toEqual([]);

  saveNoteDraft();
  await phone.launchApp();
  expect(listDrafts(phone)).toMatchObject([{ values }]);
});

test('prefills a label that is longer than a title in full, in the description', async () => {
  const { phone, server, template, target } = await createPhoneFixture({ itemCount: 1 });
  const item = { ...template.items[0], label: 'x'.repeat(200) };
  server.putTemplate({ id: template.id, items: [item] });
  await phone.getSync().syncNow();
  const inspectionId = await fillDraft(phone, target, { ratings: [1] });
  phone.getDrafts().setNote(inspectionId, item.id, 'Drips');

  expect(phone.getWorkOrders().prepareWorkOrder({ inspectionId, itemId: item.id })).toMatchObject({
    title: `${'x'.repeat(119)}…`,
    description: `${item.label}\n\nDrips`,
  });
});
