// Redraws the phone app's icons and splash image from the design tokens.
import { join } from 'node:path';
import { LOGO, PALETTE } from '@tallywalk/core';
import sharp from 'sharp';
import { MOBILE_DIRECTORY } from './paths';

const SIDE_PX = 1024;
const ASSETS_DIRECTORY = join(MOBILE_DIRECTORY, 'src/assets');
const ICON_BACKGROUND = `
  <rect width="100%" height="100%" fill="${PALETTE.primary}"/>
  <path d="M0 800Q560 880 1024 520V1024H0Z" fill="${PALETTE.primaryDark}"/>`;

function drawLogo(logoSidePx: number, background = '') {
  const offsetPx = (SIDE_PX - logoSidePx) / 2;
  return sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="${SIDE_PX}" height="${SIDE_PX}">
        ${background}
        <svg x="${offsetPx}" y="${offsetPx}" width="${logoSidePx}" height="${logoSidePx}"
          viewBox="${LOGO.viewBox}" fill="none" stroke="${PALETTE.onPrimary}"
          stroke-linecap="round" stroke-linejoin="round">
          <path d="${LOGO.tallyPath}" stroke-width="${LOGO.tallyStrokeWidth}"
            opacity="${LOGO.tallyOpacity}"/>
          <path d="${LOGO.checkPath}" stroke-width="${LOGO.checkStrokeWidth}"/>
        </svg>
      </svg>`),
  );
}

// The App Store refuses an icon with an alpha channel.
await drawLogo(700, ICON_BACKGROUND).removeAlpha().toFile(join(ASSETS_DIRECTORY, 'icon.png'));
// Android masks an adaptive icon to a circle of 61% of its side.
await drawLogo(500).toFile(join(ASSETS_DIRECTORY, 'logo.png'));
// Android draws a notification's icon from its alpha channel alone.
await sharp(await drawLogo(SIDE_PX).toBuffer())
  .resize(96)
  .toFile(join(ASSETS_DIRECTORY, 'notification.png'));
