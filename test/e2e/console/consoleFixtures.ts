import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import times from 'lodash/times.js';
import { createUploader } from '../../support/consoleRecords';
import { test as baseTest, expect } from '../support';

export const test = baseTest.extend<{ uploader: ReturnType<typeof createUploader> }>({
  uploader: ({ server, organisation }, use) => use(createUploader(server, organisation)),

  // A blocked eval that a library catches is reported by this event only, not in the console.
  async page({ page }, use) {
    await page.addInitScript(() =>
      document.addEventListener('securitypolicyviolation', (event) =>
        console.error(`CSP violation: ${event.violatedDirective} in ${event.sourceFile}`),
      ),
    );
    await use(page);
  },
});

export function getSelect(page: Page, name: string) {
  return page.getByRole('combobox', { name, exact: true });
}

export async function selectOption(page: Page, selectName: string, optionName: string) {
  await getSelect(page, selectName).click();
  await page.getByRole('option', { name: optionName, exact: true }).click();
}

export function getBodyRows(page: Page, tableName: string) {
  return page.getByRole('table', { name: tableName }).locator('tbody tr');
}

export async function downloadFile(trigger: Locator) {
  const [download] = await Promise.all([trigger.page().waitForEvent('download'), trigger.click()]);
  return readFile(await download.path());
}

export async function expectNoHorizontalOverflow(page: Page) {
  const overflowWidths = await page
    .locator('html, :has(> table)')
    .evaluateAll((elements) =>
      elements.map((element) => element.scrollWidth - element.clientWidth),
    );
  expect(Math.max(...overflowWidths), page.url()).toBe(0);
}

/** Adds a site of 500 rooms. The first was inspected today, and the next 22 in the period before. */
export async function createLargeReport(organisation, uploader) {
  const { id: siteId } = await organisation.createSite({ name: 'Tower' });
  const rooms = await Promise.all(
    times(500, (index) => organisation.createArea({ siteId, name: 'Room', code: `R${index + 1}` })),
  );
  await uploader.uploadInspection({ area: rooms[0], ratings: [2, 2] });
  for (const area of rooms.slice(1, 23)) await uploader.uploadInspection({ area, ageDays: 40 });
  return rooms;
}
