import once from 'lodash/once.js';

let isRestricted = false;

/** Makes `loadSharp` change process-wide settings of libvips, so only an entry point calls it. */
export function configureImageLibrary(): void {
  isRestricted = true;
}

/** Loads sharp at the first image, because linking libvips would delay the start. */
export const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  if (isRestricted) {
    // No image is decoded twice, so the operation cache would only retain memory.
    sharp.cache(false);
    // Uploads are untrusted: no decoder but these three reads even a header.
    sharp.block({ operation: ['VipsForeignLoad'] });
    sharp.unblock({
      operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'],
    });
  }
  return sharp;
});
