import { ApiError, LIMITS } from '@tallywalk/core';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_IMAGE_EDGE_PX = 4096;
const MAX_THUMBNAIL_EDGE_PX = 400;
const IMAGE_QUALITY = 82;
const THUMBNAIL_QUALITY = 72;
/** Leaves one of libuv's four threads to password hashing and compression. */
const MAX_CONCURRENT_ENCODING_COUNT = 3;
/** Larger images are decoded one at a time, because a progressive one is held in memory whole. */
const LARGE_IMAGE_PIXEL_COUNT = 8_000_000;

/** Changes process-wide settings of libvips, so only an entry point calls it. */
export function configureImageLibrary(): void {
  // No image is decoded twice, so the operation cache would only retain memory.
  sharp.cache(false);
  // Uploads are untrusted: no decoder but these three reads even a header.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'],
  });
}

function rejectImage(): never {
  throw new ApiError('unsupported_media_type', 'file must be a whole JPEG, PNG or WebP image');
}

/** sharp writes no metadata by default. `optimiseCoding` would hold the whole image in memory. */
function encodeJpeg(image: Sharp, maxEdgePx: number, quality: number): Promise<Buffer> {
  return image
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality, optimiseCoding: false })
    .toBuffer();
}

/** Reads and checks the header only. */
async function openImage(bytes: Buffer) {
  if (bytes.length === 0) rejectImage();
  // Some cameras write valid files that raise decoder warnings. `error` still rejects truncation.
  const source = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await source.metadata().catch(rejectImage);
  if (!ACCEPTED_FORMATS.includes(format)) rejectImage();
  if (width * height > LIMITS.photoPixelCount) {
    throw new ApiError(
      'payload_too_large',
      `file must be at most ${LIMITS.photoPixelCount / 1e6} megapixels, got ${width} x ${height}`,
    );
  }
  return { source, pixelCount: width * height };
}

async function encodeImages(source: Sharp) {
  const image = await encodeJpeg(source, MAX_IMAGE_EDGE_PX, IMAGE_QUALITY).catch(rejectImage);
  const thumbnail = await encodeJpeg(sharp(image), MAX_THUMBNAIL_EDGE_PX, THUMBNAIL_QUALITY);
  return { image, thumbnail };
}

/** Returns a function that decodes an upload in full, and returns upright JPEGs without metadata. */
export function createPhotoEncoder() {
  const limitEncodings = pLimit(MAX_CONCURRENT_ENCODING_COUNT);
  const limitLargeEncodings = pLimit(1);

  return async (bytes: Buffer) => {
    const { source, pixelCount } = await openImage(bytes);
    const runEncoding = () => limitEncodings(encodeImages, source);
    return pixelCount > LARGE_IMAGE_PIXEL_COUNT ? limitLargeEncodings(runEncoding) : runEncoding();
  };
}
