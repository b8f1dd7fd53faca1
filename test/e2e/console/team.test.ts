import { uploadInspection } from '../../support/reportFixtures';
import { readSheet } from '../../support/spreadsheets';
import { expect, expectAccessible } from '../support';
import {
  downloadFile,
  expectNoHorizontalOverflow,
  getBodyRows,
  selectOption,
  test,
} from './consoleFixtures';

test("compares inspectors, and exports one person's answers to Excel", async ({
  openConsole,
  server,
  organisation,
}) => {
  const user = await organisation.createUser({
    name: 'María de los Ángeles Fernández-Castellanos',
  });
  const submittedAtMs = Date.parse('2020-03-10T12:00:00Z');
  for (const [durationSeconds, options] of [
    [45, { user }],
    [200, { ratings: [5, 4] }],
    [300, { ratings: [2, 3] }],
  ]) {
    await uploadInspection(server, organisation, {
      startedAt: new Date(submittedAtMs - durationSeconds * 1000).toISOString(),
      submittedAt: new Date(submittedAtMs).toISOString(),
      ...options,
    });
  }

  const page = await openConsole(organisation.supervisor, '/team?from=2020-03-01&to=2020-03-31');
  await expect(getBodyRows(page, 'By inspector')).toHaveText([
    /Test inspector.*70\.050\.0%4 min 10 s/,
    /María.*100\.0100\.0%45 s/,
  ]);
  await expectAccessible(page);
  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 720 });
  await expect(() => expectNoHorizontalOverflow(page)).toPass();
  await page.setViewportSize(viewport);

  await page.getByRole('link', { name: 'Test inspector' }).click();
  await expect(getBodyRows(page, 'Inspections')).toHaveCount(2);
  const exportButton = page.getByRole('button', { name: 'Export' });
  const answersItem = page.getByRole('menuitem', { name: 'Excel: a column per item' });
  await exportButton.click();
  await expect(answersItem).toBeDisabled();
  await page.keyboard.press('Escape');
  await selectOption(page, 'Template', 'Test template');
  await exportButton.click();
  const { rows } = readSheet(await downloadFile(answersItem));
  expect(rows.map((row) => row['Item 1']).sort()).toEqual([2, 5]);
});
