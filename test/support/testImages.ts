import { randomInt, randomUUID } from 'node:crypto';
import { request as createRequest } from 'node:http';
import sharp from 'sharp';
import { assertSuccess, type createHttpClient } from './httpClient';

/** Returns a sharp pipeline of one random colour, so that two images differ in their bytes. */
export function createImage(width = 64, height = 48) {
  const background = { r: randomInt(256), g: randomInt(256), b: randomInt(256) };
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createPhotoForm(bytes: Uint8Array, fields: Record<string, string> = {}) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

/** Uploads a small JPEG, and returns its id. */
export async function uploadPhoto(
  server: { request: ReturnType<typeof createHttpClient> },
  user: { accessToken: string },
  id = randomUUID(),
) {
  const body = createPhotoForm(await createImage().jpeg().toBuffer());
  assertSuccess(await server.request('POST', `/photos/${id}`, { user, body }));
  return id;
}

/** Sends the start of a form with no Content-Length, and leaves the request open. */
export function startChunkedUpload(
  server: { url: string },
  user: { accessToken: string },
  byteCount: number,
) {
  const upload = createRequest(`${server.url}/photos/${randomUUID()}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.accessToken}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  }).on('error', () => {});
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
  upload.write(Buffer.alloc(byteCount));
  return upload;
}
