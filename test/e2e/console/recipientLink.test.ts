import { createInspectionWithText, HOSTILE_TEXT, readPdf } from '../../support/reportFixtures';
import { expect, expectAccessible, test } from '../support';
import { downloadFile, expectNoHorizontalOverflow } from './consoleFixtures';

test.use({ viewport: { width: 320, height: 640 } });

test('a recipient opens the report from a score e-mail on a small phone', async ({
  page,
  server,
  waitForEmail,
}) => {
  const text = `${HOSTILE_TEXT} ${'W'.repeat(40)}`;
  await createInspectionWithText(server, text);
  const email = await waitForEmail('client@example.org');

  await page.goto(/http\S+/.exec(email.text)[0]);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(`${text} area (${text} code)`);
  await expect(page.getByRole('img', { name: 'Score 20.0 out of 100' })).toBeVisible();
  await expect(page.getByRole('img', { name: /photo 1 of 1/ })).toHaveJSProperty(
    'naturalWidth',
    64,
  );
  await expectNoHorizontalOverflow(page);
  await expectAccessible(page);
  const bytes = await downloadFile(page.getByRole('link', { name: 'Download PDF' }));
  expect((await readPdf(bytes)).text).toContain(HOSTILE_TEXT);
});

test('an unknown link says what to do next', async ({ page, server }) => {
  for (const [path, advice] of [
    ['r', 'ask the people who sent the e-mail'],
    ['preferences', 'use the link at the end of your latest e-mail'],
    ['a', 'tell the building’s staff'],
    ['s', 'check that you have all of it'],
  ]) {
    await page.goto(`${server.url}/${path}/unknown`);
    await expect(page.getByRole('main')).toContainText(advice);
    await expectAccessible(page);
  }
});

test('a link says to try again while the database fails', async ({
  browserErrors,
  page,
  server,
}) => {
  browserErrors.allowError(/status of 503/);
  const { logger } = server.context;
  const logLevel = logger.level;
  logger.level = 'silent';
  server.db.$client.query = () => Promise.reject(new Error('injected by the test'));
  try {
    for (const path of ['r', 'preferences', 'a', 's']) {
      await page.goto(`${server.url}/${path}/${'a'.repeat(43)}`);
      await expect(page.getByRole('main')).toContainText(/try again in a minute/i);
      await expectAccessible(page);
    }
  } finally {
    delete server.db.$client.query;
    logger.level = logLevel;
  }
});
