import { join } from 'node:path';
import sharp from 'sharp';

export type DrawingName =
  'bin' | 'clean-floor' | 'cold-fridge' | 'fire-door' | 'sink' | 'spill' | 'warm-fridge';

/** Renders a drawing as a 1600 × 1200 JPEG, the size of a photo from the phone. */
export function drawPhoto(name: DrawingName): Promise<Buffer> {
  return sharp(join(import.meta.dirname, 'drawings', `${name}.svg`))
    .jpeg()
    .toBuffer();
}
