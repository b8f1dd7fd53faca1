import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { LIMITS } from '@tallywalk/core';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestOrganisation } from '../support/factories';
import {
  createImage,
  createPhotoForm,
  startChunkedUpload,
  uploadPhoto,
} from '../support/testImages';
import { createTestServer } from '../support/testServer';

let server;
let organisation;
let id;

beforeAll(async () => {
  server = await createTestServer();
  organisation = await createTestOrganisation(server);
});
afterAll(() => server.close());
beforeEach(() => {
  id = randomUUID();
});

const postBody = (body, headers = {}) =>
  server.request('POST', `/photos/${id}`, { user: organisation.inspector, body, headers });
const postPhoto = (bytes, fields = {}) => postBody(createPhotoForm(bytes, fields));
const getPhoto = (user = organisation.inspector, query = '') =>
  server.request('GET', `/photos/${id}${query}`, { user });
const getMetadata = async (query = '') =>
  sharp((await getPhoto(undefined, query)).bytes).metadata();
const createNoise = () =>
  sharp(randomBytes(200 * 200 * 3), { raw: { width: 200, height: 200, channels: 3 } });

async function expectRefusal(reply, expectedStatus, expectedMessage) {
  expect([reply.status, reply.body.error.message]).toEqual([
    expectedStatus,
    expect.stringContaining(expectedMessage),
  ]);
  expect((await getPhoto()).status).toBe(404);
}

describe('upload', () => {
  it.each(['jpeg', 'png', 'webp'] as const)('accepts only a whole %s', async (format) => {
    const bytes = await createNoise().toFormat(format).toBuffer();
    await expectRefusal(await postPhoto(bytes.subarray(0, -100)), 415, 'whole');

    const sha256 = createHash('sha256').update(bytes).digest('hex');
    expect((await postPhoto(bytes)).body).toEqual({ id, sha256, remotePath: `/photos/${id}` });
    expect((await getPhoto()).headers.get('content-type')).toBe('image/jpeg');
    expect(await getMetadata()).toMatchObject({ format: 'jpeg', width: 200, height: 200 });
  });

  it('serves the image and its thumbnail upright and without metadata', async () => {
    const bytes = await createImage(1600, 1200)
      .withMetadata({ orientation: 6 })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(bytes).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.any(Buffer),
    });
    await postPhoto(bytes, { takenAt: '2026-03-01T09:00:00+01:00' });

    const images = [await getMetadata(), await getMetadata('?size=thumbnail')];
    expect(images.map(({ width, height, exif }) => [width, height, exif])).toEqual([
      [1200, 1600, undefined],
      [300, 400, undefined],
    ]);
  });

  it('accepts one of two concurrent uploads with other bytes, and each of its re-sends', async () => {
    const files = [await createNoise().jpeg().toBuffer(), await createNoise().jpeg().toBuffer()];
    const replies = await Promise.all([...files, ...files].map((bytes) => postPhoto(bytes)));
    expect(replies.map((reply) => reply.status)).toBeOneOf([
      [200, 409, 200, 409],
      [409, 200, 409, 200],
    ]);
  });

  it.each([
    ['an empty file', () => Buffer.alloc(0)],
    ['HTML', () => Buffer.from('<html><script>alert(1)</script></html>')],
    ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['GIF', () => createImage().gif().toBuffer()],
  ])('returns 415 for %s', async (_name, createBytes) => {
    await expectRefusal(await postPhoto(await createBytes()), 415, 'JPEG, PNG or WebP');
  });

  it('accepts 15 MB and no more', async () => {
    const image = await createImage().jpeg().toBuffer();
    const createFile = (excessByteCount) =>
      Buffer.concat([image], LIMITS.photoByteCount + excessByteCount);
    await expectRefusal(await postPhoto(createFile(1)), 413, '15 MB');
    await expectRefusal(await postPhoto(createFile(5_000_000)), 413, '15 MB');
    expect((await postPhoto(createFile(0))).status).toBe(200);
  });

  it('returns 413 for a chunked upload as soon as it passes the limit', async () => {
    const upload = startChunkedUpload(
      server,
      organisation.inspector,
      LIMITS.photoByteCount + 100_000,
    );
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });

  it('returns 413 for a header that declares over 60 megapixels', async () => {
    const bytes = await createImage().jpeg().toBuffer();
    const frameHeaderOffset = bytes.indexOf('ffc0', 0, 'hex');
    bytes.writeUInt16BE(6001, frameHeaderOffset + 5);
    bytes.writeUInt16BE(10_000, frameHeaderOffset + 7);
    await expectRefusal(await postPhoto(bytes), 413, '60 megapixels');
  });

  it('names the fault of a malformed form', async () => {
    const bytes = await createImage().jpeg().toBuffer();
    const formWithTwoFiles = createPhotoForm(bytes);
    formWithTwoFiles.append('file', new Blob([bytes]), 'second.jpg');
    const truncatedForm =
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab';
    const headers = { 'content-type': 'multipart/form-data; boundary=b' };

    await expectRefusal(await postBody({ file: 'text' }), 415, 'multipart/form-data');
    await expectRefusal(await postBody(new FormData()), 400, 'file');
    await expectRefusal(await postBody(formWithTwoFiles), 400, 'one file');
    await expectRefusal(await postBody(truncatedForm, headers), 400, 'whole form');
    await expectRefusal(await postBody('', { 'content-type': 'multipart/form-data' }), 400, 'form');
    await expectRefusal(await postPhoto(bytes, { takenAt: 'yesterday' }), 400, 'takenAt');
  });
});

describe('rights', () => {
  const getStatuses = (users) =>
    Promise.all(users.map(async (user) => (await getPhoto(user)).status));

  function attachToInspection(user, owner = organisation) {
    const results = [{ itemId: owner.template.items[0].id, rating: 1, photoIds: [id] }];
    const body = owner.createInspectionBody({ results });
    return server.request('PUT', `/inspections/${randomUUID()}`, { user, body });
  }

  function attachToWorkOrder(user) {
    const body = organisation.createWorkOrderBody({ photoIds: [id] });
    return server.request('PUT', `/workorders/${randomUUID()}`, { user, body });
  }

  it('follows the records that hold the photo', async () => {
    const { inspector, assignee, supervisor } = organisation;
    const users = [inspector, assignee, supervisor, await organisation.createUser()];
    id = await uploadPhoto(server, inspector);
    expect(await getStatuses(users)).toEqual([200, 403, 403, 403]);
    await attachToWorkOrder(inspector);
    expect(await getStatuses(users)).toEqual([200, 200, 200, 403]);
    await attachToInspection(supervisor);
    expect(await getStatuses(users)).toEqual([200, 200, 200, 200]);
  });

  it('refuses to attach a photo that the sender may not read', async () => {
    id = await uploadPhoto(server, organisation.assignee);
    expect((await attachToInspection(organisation.inspector)).status).toBe(403);
    expect((await attachToWorkOrder(organisation.inspector)).status).toBe(403);
    expect((await getPhoto()).status).toBe(403);

    const otherOrganisation = await createTestOrganisation(server);
    const { body } = await attachToInspection(otherOrganisation.admin, otherOrganisation);
    expect(body.error).toMatchObject({ code: 'photo_missing', details: { photoIds: [id] } });
  });
});
