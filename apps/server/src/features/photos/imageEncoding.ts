import { ApiError, LIMITS } from '@tallywalk/core';
import type { Metadata } from 'sharp';
import { loadSharp } from './imageLibrary';
import { removeJpegMetadata } from './jpegSegments';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_IMAGE_EDGE_PX = 4096;
const MAX_THUMBNAIL_EDGE_PX = 400;
/** Over 400 dots an inch at the size in a review. */
const MAX_LOGO_SIZE_PX = { width: 780, height: 288 };
const IMAGE_QUALITY = 82;
const THUMBNAIL_QUALITY = 72;
/** Above any photo of the phone app. A larger file is worth encoding again, to save storage. */
const MAX_UNENCODED_BYTE_COUNT = 2 * 1024 * 1024;
/** The start of the ICC tag for sRGB's red primary, whose X is 0.436. Profile names vary. */
const SRGB_RED_PRIMARY_TAG = Buffer.from('XYZ \0\0\0\0\0\0\x6f', 'latin1');
/** Some cameras write valid files that raise decoder warnings. `error` still rejects truncation. */
const DECODER_OPTIONS = { failOn: 'error', limitInputPixels: false } as const;

function rejectImage(): never {
  throw new ApiError('unsupported_media_type', 'file must be a whole JPEG, PNG or WebP image');
}

/** sharp writes no metadata by default. `optimiseCoding` would hold the whole image in memory. */
async function encodeJpeg(bytes: Buffer, maxEdgePx: number, quality: number): Promise<Buffer> {
  const sharp = await loadSharp();
  return sharp(bytes, { ...DECODER_OPTIONS, autoOrient: true })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality, optimiseCoding: false })
    .toBuffer();
}

/** Checks an upload's format and pixel count, without decoding it. */
export async function readImageHeader(bytes: Buffer): Promise<Metadata> {
  if (bytes.length === 0) rejectImage();
  const sharp = await loadSharp();
  const header = await sharp(bytes, DECODER_OPTIONS).metadata().catch(rejectImage);
  const { format, width, height } = header;
  if (!ACCEPTED_FORMATS.includes(format)) rejectImage();
  if (width * height > LIMITS.photoPixelCount) {
    throw new ApiError(
      'payload_too_large',
      `file must be at most ${LIMITS.photoPixelCount / 1e6} megapixels, got ${width} x ${height}`,
    );
  }
  return header;
}

/**
 * Returns the image to store for a JPEG that is already small, upright and sRGB, as a phone's is.
 * Returns `null` for an upload that needs `encodePhoto`.
 */
export async function extractStorableJpeg(bytes: Buffer, header: Metadata): Promise<Buffer | null> {
  const { format, space, icc, orientation = 1, width, height } = header;
  const isStorable =
    format === 'jpeg' &&
    bytes.length <= MAX_UNENCODED_BYTE_COUNT &&
    Math.max(width, height) <= MAX_IMAGE_EDGE_PX &&
    orientation === 1 &&
    space === 'srgb' &&
    (icc?.includes(SRGB_RED_PRIMARY_TAG) ?? true);
  const image = isStorable ? removeJpegMetadata(bytes) : null;
  if (!image) return null;

  const sharp = await loadSharp();
  // The decoder rejects invalid tables before its first pixel. It only warns of faults in the scan.
  await sharp(image, DECODER_OPTIONS)
    .extract({ left: 0, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer()
    .catch(rejectImage);
  return image;
}

/** Decodes an upload that passed `readImageHeader`, and returns an upright JPEG without metadata. */
export function encodePhoto(bytes: Buffer): Promise<Buffer> {
  return encodeJpeg(bytes, MAX_IMAGE_EDGE_PX, IMAGE_QUALITY).catch(rejectImage);
}

export function encodeThumbnail(image: Buffer): Promise<Buffer> {
  return encodeJpeg(image, MAX_THUMBNAIL_EDGE_PX, THUMBNAIL_QUALITY);
}

/** Returns an upright PNG without metadata. Transparency is kept. */
export async function encodeLogo(bytes: Buffer): Promise<Buffer> {
  await readImageHeader(bytes);
  const sharp = await loadSharp();
  return sharp(bytes, { ...DECODER_OPTIONS, autoOrient: true })
    .resize({ ...MAX_LOGO_SIZE_PX, fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer()
    .catch(rejectImage);
}
