import { randomInt, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { createHttpClient } from './httpClient';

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
) {
  const id = randomUUID();
  const body = createPhotoForm(await createImage().jpeg().toBuffer());
  const { status } = await server.request('POST', `/photos/${id}`, { user, body });
  if (status !== 200) throw new Error(`POST /photos/${id} returned ${status}`);
  return id;
}
