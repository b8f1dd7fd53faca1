import { DAY_MS } from '@tallywalk/core';
import { runRecipientEmailJob } from '../../../apps/server/src/features/recipient-emails/recipientEmailJob';
import { getRecipientLinkPath } from '../../support/outbox';
import {
  createRecipientScenario,
  getPreferencesPath,
  RATINGS,
} from '../../support/recipientScenario';
import { expect, expectAccessible } from '../support';
import { getBodyRows, test } from './consoleFixtures';
import {
  clickButton,
  expectFieldError,
  expectUsablePage,
  getField,
  submitDialog,
} from './setup/setupActions';

const email = 'facilities.manager@harbour.example';

test('an admin gives a recipient the daily summary, and the recipient changes it and unsubscribes', async ({
  openConsole,
  server,
  waitForEmail,
}) => {
  const scenario = await createRecipientScenario(server);
  const otherSite = await scenario.createSite({ name: 'Depot', recipientEmails: [email] });
  await scenario.saveSite([{ email }, { email: 'reception@harbour.example' }]);
  const sitePath = `/sites/${scenario.site.id}`;
  const page = await openConsole(scenario.admin, sitePath);
  const row = getBodyRows(page, 'Scores go to').first();

  await clickButton(page, `Change the e-mails for ${email}`);
  for (const label of ['Daily summary', 'Monthly review', 'Use the same at their other site']) {
    await getField(page, label).check();
  }
  await expectUsablePage(page);
  await submitDialog(page);
  await expect(row).toContainText('Daily summary · Monthly review');

  await scenario.uploadInspection({ ratings: RATINGS.fail });
  const { id } = await scenario.uploadInspection({
    area: await scenario.createArea({ siteId: otherSite.id, name: 'Loading bay' }),
  });
  await page.goto(`/console/inspections/${id}`);
  await expect(page.getByText('Next daily summary')).toBeVisible();
  server.clock.advanceTime(2 * DAY_MS);
  await runRecipientEmailJob(server.context);
  const summary = await waitForEmail(email, /^Daily summary for 2 sites: 2 inspections, 1 failed/);
  expect(summary.parsed.headerLines.map(({ line }) => line.replace(/\s+/g, ' '))).toEqual(
    expect.arrayContaining([
      'Auto-Submitted: auto-generated',
      `List-Unsubscribe: <${server.url}${getPreferencesPath(summary)}/unsubscribe>`,
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    ]),
  );

  await page.goto(`${getPreferencesPath(summary)}/unsubscribe`);
  await expect(page.getByRole('button', { name: 'Unsubscribe' })).toBeVisible();
  await expectAccessible(page);
  await page.goto(getPreferencesPath(summary));
  await page
    .getByRole('radio', { name: /^Daily summary/ })
    .evaluate((radio) => (radio.value = 'hourly'));
  await clickButton(page, 'Save');
  await expect(page.getByRole('main')).toContainText('Nothing was changed');
  await expectAccessible(page);
  await page.goto(getPreferencesPath(summary));
  await expect(page.getByRole('radio', { name: /^Daily summary/ })).toBeChecked();
  await expectUsablePage(page);
  await page.getByRole('radio', { name: /^Failures only/ }).check();
  await page.getByRole('radio', { name: 'Español' }).check();
  await clickButton(page, 'Save');
  await expect(page.getByRole('status')).toContainText('Guardado');
  await expect(page.getByRole('radio', { name: /^Solo las no aprobadas/ })).toBeChecked();
  await expect(page.getByRole('checkbox')).toBeChecked();
  await clickButton(page, 'Cancelar la suscripción');
  await expect(page.getByRole('heading')).toHaveText('Canceló su suscripción');
  await expectAccessible(page);

  await openConsole(scenario.admin, sitePath);
  await expect(row).toContainText('Unsubscribed');
  await clickButton(page, `Change the e-mails for ${email}`);
  await expect(getField(page, 'Every score')).toBeDisabled();
});

test('a supervisor voids an inspection, and its recipient is told', async ({
  openConsole,
  server,
  waitForEmail,
}) => {
  const scenario = await createRecipientScenario(server);
  await scenario.saveSite([{ email }]);
  const { id } = await scenario.uploadInspection({ ratings: RATINGS.fail });
  const score = await waitForEmail(email);
  const reason = 'Recorded against the <wrong> room';
  const page = await openConsole(scenario.supervisor, `/inspections/${id}`);

  await expect(page.getByRole('button', { name: /^Create work order/ }).first()).toBeVisible();
  await clickButton(page, 'Void');
  await clickButton(page, 'Void inspection');
  await expectFieldError(getField(page, 'Reason'), /Say why it is voided/);
  await expectAccessible(page);
  await submitDialog(page, { Reason: reason }, 'Void inspection');

  await expect(page.getByRole('note', { name: /^Voided by Test supervisor/ })).toContainText(
    reason,
  );
  await expect(
    page.getByRole('button', { name: /^(Void|Send the score|Create work order.*)$/ }),
  ).toHaveCount(0);
  await expectUsablePage(page);
  await page.goto('/console/inspections');
  await expect(getBodyRows(page, 'Inspections')).toContainText('Voided');
  const notice = await waitForEmail(email, /^Withdrawn/);
  expect(notice.text).toContain(reason);
  await page.goto(getRecipientLinkPath(score));
  await expect(page.getByRole('heading')).toHaveText('This inspection was withdrawn');
  await expectUsablePage(page);
});

test('an admin makes a template internal', async ({ openConsole, organisation }) => {
  const page = await openConsole(organisation.admin, `/templates/${organisation.template.id}`);
  await getField(page, 'Internal').check();
  await clickButton(page, 'Save template');
  await expect(getBodyRows(page, 'Templates')).toContainText('Internal');
});
