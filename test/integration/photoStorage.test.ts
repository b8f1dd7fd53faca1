import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, open, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import times from 'lodash/times.js';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  MAX_MEMORY_BYTE_COUNT,
  MAX_MEMORY_CHUNK_COUNT,
} from '../../apps/server/src/features/photos/uploadFile';
import { createTestOrganisation } from '../support/factories';
import { createPhotoForm, startChunkedUpload } from '../support/testImages';
import { createTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

vi.mock('node:fs/promises', { spy: true });

const PRIVATE_TEXT = 'Private location';
const LARGE_BYTE_COUNT = 10_000_000;

let server;
let user;
let id;

beforeAll(async () => {
  server = await createTestServer();
  user = (await createTestOrganisation(server)).inspector;
});
afterAll(() => server.close());
beforeEach(() => {
  id = randomUUID();
});

const postPhoto = (bytes) =>
  server.request('POST', `/photos/${id}`, { user, body: createPhotoForm(bytes) });
const getPhoto = async (query = '') =>
  (await server.request('GET', `/photos/${id}${query}`, { user })).bytes;
const createNoise = (width = 800, height = 60) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });

function insertSegment(jpeg, offset, marker) {
  const header = Buffer.from([0xff, marker, 0, PRIVATE_TEXT.length + 2]);
  return Buffer.concat([
    jpeg.subarray(0, offset),
    header,
    Buffer.from(PRIVATE_TEXT),
    jpeg.subarray(offset),
  ]);
}

describe('a small upright JPEG', () => {
  it('keeps its pixels, and loses its metadata and trailing bytes', async () => {
    const noise = createNoise().jpeg();
    const plainJpeg = await noise.clone().toBuffer();
    const taggedJpeg = await noise
      .withExif({ IFD0: { ImageDescription: PRIVATE_TEXT } })
      .withIccProfile('srgb')
      .toBuffer();
    const metadata = taggedJpeg.subarray(0, taggedJpeg.indexOf('ffdb0043', 0, 'hex'));
    const bytes = Buffer.concat([
      insertSegment(insertSegment(metadata, 2, 0xfe), 2, 0xed),
      plainJpeg.subarray(2),
      Buffer.from(PRIVATE_TEXT),
    ]);

    expect((await postPhoto(bytes)).status).toBe(200);
    expect((await getPhoto()).equals(plainJpeg)).toBe(true);
  });

  it('gets its thumbnail at the first read', async () => {
    const readStoredThumbnail = async () =>
      (await server.db.$client.query('select thumbnail from photos where id = $1', [id])).rows[0]
        .thumbnail;
    await postPhoto(await createNoise().jpeg().toBuffer());
    expect(await readStoredThumbnail()).toBeNull();

    const thumbnail = await getPhoto('?size=thumbnail');
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 400, height: 30 });
    expect(await readStoredThumbnail()).toEqual(thumbnail);
  });

  it('is refused when it names a quantisation table that it lacks', async () => {
    const bytes = await createNoise().jpeg().toBuffer();
    bytes[bytes.indexOf('ffc0', 0, 'hex') + 12] = 3;
    expect((await postPhoto(bytes)).status).toBe(415);
  });

  it('has a thumbnail when its scan is damaged', async () => {
    const bytes = await createNoise().jpeg().toBuffer();
    const damagedBytes = Buffer.concat([bytes.subarray(0, 5000), Buffer.from('00ffd9', 'hex')]);
    expect((await postPhoto(damagedBytes)).status).toBe(200);
    expect(await sharp(await getPhoto('?size=thumbnail')).metadata()).toMatchObject({ width: 400 });
  });
});

describe('any other JPEG', () => {
  it.each([false, true])(
    'loses a comment after its scan, with progressive %s',
    async (progressive) => {
      const bytes = await createNoise().jpeg({ progressive }).toBuffer();
      expect((await postPhoto(insertSegment(bytes, bytes.length - 2, 0xfe))).status).toBe(200);
      expect((await getPhoto()).includes(PRIVATE_TEXT)).toBe(false);
    },
  );

  it('is reduced to 4,096 pixels a side', async () => {
    await postPhoto(await createNoise(8192, 8).jpeg().toBuffer());
    expect(await sharp(await getPhoto()).metadata()).toMatchObject({ width: 4096, height: 4 });
  });

  it('keeps its colours when its profile is Display P3', async () => {
    const background = { r: 220, g: 30, b: 30 };
    const image = sharp({ create: { width: 16, height: 16, channels: 3, background } });
    await postPhoto(await image.withIccProfile('p3').jpeg().toBuffer());
    const [red, green] = await sharp(await getPhoto(), { ignoreIcc: true })
      .raw()
      .toBuffer();
    expect([red, green]).toEqual([expect.closeTo(220, -1), expect.closeTo(30, -1)]);
  });
});

describe('temporary files', () => {
  async function stubTemporaryDirectory() {
    const directory = await mkdtemp(path.join(tmpdir(), 'tallywalk-test-'));
    vi.stubEnv('TMPDIR', directory).stubEnv('TEMP', directory);
    onTestFinished(async () => {
      vi.unstubAllEnvs();
      await rm(directory, { recursive: true });
    });
    return directory;
  }

  it('have no name while an upload arrives, and are closed when it is aborted or completed', async () => {
    const directory = await stubTemporaryDirectory();
    const getLastHandle = () => vi.mocked(open).mock.results.at(-1)?.value;
    vi.mocked(open).mockClear();

    const upload = startChunkedUpload(server, user, LARGE_BYTE_COUNT);
    const handle = await waitUntil(getLastHandle);
    await waitUntil(async () => (await handle.stat()).size > 0);
    expect(await readdir(directory)).toEqual([]);
    upload.destroy();
    await waitUntil(() => handle.fd === -1);

    const jpeg = await createNoise().jpeg().toBuffer();
    expect((await postPhoto(Buffer.concat([jpeg], LARGE_BYTE_COUNT))).status).toBe(200);
    expect(open).toHaveBeenCalledTimes(2);
    expect((await getLastHandle()).fd).toBe(-1);
  });

  async function writeUpload(chunks) {
    const file = server.app.createUploadFile();
    onTestFinished(file.close);
    await file.writeStream(chunks);
    expect((await file.readBytes()).equals(Buffer.concat(chunks))).toBe(true);
    return file;
  }

  it('hold only an upload of many chunks', async () => {
    vi.mocked(open).mockClear();
    await writeUpload(times(MAX_MEMORY_CHUNK_COUNT, () => randomBytes(10)));
    expect(open).not.toHaveBeenCalled();
    await writeUpload(times(MAX_MEMORY_CHUNK_COUNT + 2, () => randomBytes(10)));
    expect(open).toHaveBeenCalledOnce();
  });

  it('hold a small upload while others use up the memory limit', async () => {
    vi.mocked(open).mockClear();
    const otherFile = await writeUpload([Buffer.alloc(MAX_MEMORY_BYTE_COUNT)]);
    await writeUpload([randomBytes(10)]);
    expect(open).toHaveBeenCalledOnce();
    await otherFile.close();
    await writeUpload([randomBytes(10)]);
    expect(open).toHaveBeenCalledOnce();
  });

  it('of a killed process are removed at the next start', async () => {
    const directory = await stubTemporaryDirectory();
    for (const fileName of [`tallywalk-upload-${randomUUID()}`, 'unrelated']) {
      await writeFile(path.join(directory, fileName), '');
    }
    await (await createTestServer({ database: server.database })).close();
    expect(await readdir(directory)).toEqual(['unrelated']);
  });
});
