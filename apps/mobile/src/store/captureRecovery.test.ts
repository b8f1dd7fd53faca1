import { idSchema } from '@tallywalk/core';
import { expect, test, vi } from 'vitest';
import { readDocument } from '../../../../test/support/memoryStorage';
import { createPhoneFixture, fillDraft } from '../../../../test/support/phoneFixtures';

const readPhotos = (phone, photoIds) =>
  photoIds.map((id) => readDocument(phone.disk, phone.getPhotos().getPhotoUri(id, 'full')));

async function killBehindCamera({ phone, clock }, openCamera) {
  phone.camera.leavesImagePending = true;
  void openCamera();
  await clock.waitUntilIdle();
  await phone.launchApp();
}

/** The draft has no entry, so only the pending capture keeps it over the restart. */
async function interruptItemCapture() {
  const fixture = await createPhoneFixture();
  const { phone, target, template } = fixture;
  const draftId = await fillDraft(phone, target, { ratings: [] });
  await killBehindCamera(fixture, () => phone.getDrafts().addPhoto(draftId, template.items[1].id));
  const readItemPhotos = () =>
    readPhotos(phone, phone.getDrafts().draftById.get(draftId).results[1].photoIds);
  return { ...fixture, location: { draftId, itemIndex: 1 }, readItemPhotos };
}

test('attaches a photo to its item after a kill behind the camera', async () => {
  const { phone, location, readItemPhotos } = await interruptItemCapture();

  expect(await phone.getPhotos().recoverCapture()).toEqual({ location, hasPhoto: true });
  expect(readItemPhotos()).toEqual([phone.camera.lastImageBytes]);
  expect(await phone.getPhotos().recoverCapture()).toBeNull();
});

test('stores the photo before the app reloads, and returns its item afterwards', async () => {
  const { phone, clock, location, readItemPhotos } = await interruptItemCapture();
  vi.spyOn(phone.camera, 'resetLauncher').mockImplementationOnce(() => {
    phone.camera.pendingImage = null;
    phone.killApp();
    return new Promise(() => {});
  });
  void phone.getPhotos().recoverCapture();
  await clock.waitUntilIdle();
  expect(phone.isAlive()).toBe(false);

  await phone.launchApp();
  expect(await phone.getPhotos().recoverCapture()).toEqual({ location, hasPhoto: true });
  expect(readItemPhotos()).toEqual([phone.camera.lastImageBytes]);
});

test('returns the item without a photo when the camera took none', async () => {
  const { phone, location } = await interruptItemCapture();
  phone.camera.pendingImage = null;
  expect(await phone.getPhotos().recoverCapture()).toEqual({ location, hasPhoto: false });
});

test("adds the photo to a form's draft, after its earlier photo", async () => {
  const fixture = await createPhoneFixture();
  const { phone } = fixture;
  const draft = { kind: 'create', workOrderId: 'order', values: { title: 'Leak' } };
  const { photoId } = await phone.getPhotos().capturePhoto(draft);
  const firstImageBytes = phone.camera.lastImageBytes;
  expect(await phone.getPhotos().recoverCapture()).toBeNull();
  await killBehindCamera(fixture, () =>
    phone.getPhotos().capturePhoto({ ...draft, values: { title: 'Leak', photoIds: [photoId] } }),
  );

  expect(await phone.getPhotos().recoverCapture()).toMatchObject({
    location: { formDraft: draft },
    hasPhoto: true,
  });
  const { photoIds } = phone.getFormDrafts().findFormDraft(draft).values;
  expect(readPhotos(phone, photoIds)).toEqual([firstImageBytes, phone.camera.lastImageBytes]);
});

const ORDER = { id: '0b6f5f0e-3f0c-4a55-9d0c-52f1a9a4a001', title: 'Door' };
const SOURCE = { inspectionId: 'inspection', itemId: 'item' };

test.each([
  [
    'new order',
    { source: SOURCE },
    { title: 'Leak' },
    { kind: 'create', values: { ...SOURCE, title: 'Leak' } },
  ],
  [
    'edit',
    { workOrderId: ORDER.id },
    { title: 'Leak' },
    { kind: 'edit', workOrderId: ORDER.id, values: { title: 'Leak' } },
  ],
  [
    'completion',
    { workOrderId: ORDER.id },
    { action: 'complete', workOrder: ORDER, note: 'Fixed' },
    { kind: 'action', action: 'complete', workOrder: ORDER, values: { note: 'Fixed' } },
  ],
])(
  'recovers the %s that version 1.0.0 stored while its camera was open',
  async (_title, params, input, expectedDraft) => {
    const fixture = await createPhoneFixture();
    const { phone } = fixture;
    const { photoId } = await phone.getPhotos().capturePhoto();
    const form = { route: { key: 'Form-x1Y2', params }, input: { ...input, photoIds: [photoId] } };
    phone.setWorkValue('state/schemaVersion', '1');
    phone.setWorkValue('state/pendingForm', JSON.stringify(form));
    await killBehindCamera(fixture, phone.camera.captureImage);

    const { formDraft } = (await phone.getPhotos().recoverCapture()).location;
    const storedDraft = phone.getFormDrafts().findFormDraft(formDraft);
    expect(storedDraft).toMatchObject(expectedDraft);
    expect(idSchema.parse(storedDraft.workOrderId)).toBe(storedDraft.workOrderId);
    expect(readPhotos(phone, storedDraft.values.photoIds)).toEqual([
      expect.anything(),
      phone.camera.lastImageBytes,
    ]);
  },
);
