// Takes the README's screenshots from the running apps, with the demo data.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { PALETTE } from '@tallywalk/core';
import sharp from 'sharp';
import { runEntryPoint } from '../apps/server/src/entryPoint';
import { runDemoSession, type DemoSession } from './browser/demoSession';
import { setSwitches, takePhoto } from './browser/pageActions';
import { drawPhoto } from './demo/photoDrawings';
import { ROOT_DIRECTORY } from './paths';
import { getConsoleBuild, getPhoneBuild } from './webBuilds';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'docs', 'images');
const PAGE_OPTIONS = { deviceScaleFactor: 1.5, reducedMotion: 'reduce' } as const;
const CONSOLE_OPTIONS = { ...PAGE_OPTIONS, viewport: { width: 1480, height: 925 } };
const PNG_OPTIONS = { palette: true, dither: 0 };
const PHONE_GAP_PX = 36;
const STABLE_DURATION_MS = 500;

/** Waits until loading and animations have stopped changing the page. */
async function captureStablePage(page: Page): Promise<Buffer> {
  await page.mouse.move(0, 0);
  let previousImage = await page.screenshot();
  for (;;) {
    await page.waitForTimeout(STABLE_DURATION_MS);
    const image = await page.screenshot();
    if (image.equals(previousImage)) return image;
    previousImage = image;
  }
}

async function capturePhoneScreens({ openPhone }: DemoSession): Promise<Buffer[]> {
  const phone = await openPhone('inspector', PAGE_OPTIONS);
  const getButton = (name: string | RegExp) => phone.getByRole('button', { name }).first();

  await getButton('New inspection').click();
  for (const name of [/^Harbour Office$/, /^Staff kitchen/, /^Kitchen hygiene/])
    await getButton(name).click();
  await setSwitches(phone, { airplaneMode: true });
  await phone.getByRole('radio', { name: 'Worktops sanitised, 5 of 5' }).click();
  await phone.getByRole('radio', { name: 'Waste removed, 4 of 5' }).click();
  await phone.getByRole('textbox', { name: 'Fridge temperature', exact: true }).fill('8');
  await phone.getByText('Door left open').click();
  await takePhoto(getButton('Take a photo of Fridge temperature'), await drawPhoto('warm-fridge'));
  await getButton('Photo 1 of 1').waitFor();
  await phone
    .getByRole('heading', { name: 'Fridge', exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  const run = await captureStablePage(phone);

  await getButton(/^Full marks for/).click();
  await getButton('Submit').click();
  await phone.getByRole('button', { name: 'Submit' }).last().click();
  await getButton('Next area here').waitFor();
  const detail = await captureStablePage(phone);

  await getButton('Home').click();
  const home = await captureStablePage(phone);

  const assigneePhone = await openPhone('assignee', PAGE_OPTIONS);
  await assigneePhone.getByRole('button', { name: 'Leak under the basin' }).click();
  return [home, run, detail, await captureStablePage(assigneePhone)];
}

async function writeScreenshots(session: DemoSession): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  const screens = await capturePhoneScreens(session);
  const [gap, background] = [PHONE_GAP_PX, PALETTE.border];
  await sharp(screens, { join: { across: screens.length, shim: gap, background } })
    .extend({ top: gap, right: gap, bottom: gap, left: gap, background })
    .png(PNG_OPTIONS)
    .toFile(join(OUTPUT_DIRECTORY, 'phone.png'));

  const consolePage = await session.openConsole('supervisor', CONSOLE_OPTIONS);
  await consolePage.getByRole('link', { name: 'Northgate School' }).first().waitFor();
  await sharp(await captureStablePage(consolePage))
    .png(PNG_OPTIONS)
    .toFile(join(OUTPUT_DIRECTORY, 'console.png'));
  console.log(`Wrote phone.png and console.png to ${OUTPUT_DIRECTORY}`);
}

await runEntryPoint(async () => {
  const [phoneDirectory, consoleDirectory] = await Promise.all([
    getPhoneBuild(),
    getConsoleBuild(),
  ]);
  await runDemoSession({ phoneDirectory, consoleDirectory }, writeScreenshots);
});
