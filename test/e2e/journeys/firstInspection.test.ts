import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { organisations } from '../../../apps/server/src/db/schema';
import {
  choosePassword,
  clickButton,
  clickLink,
  fillFields,
  findPasswordLink,
  submitDialog,
} from '../console/setup/setupActions';
import { expect, signIn, test } from '../support';
import { rateItems, startInspection, submitInspection } from '../support/inspectionActions';

const CLI_PATH = fileURLToPath(new URL('../../../apps/server/src/cli.ts', import.meta.url));

test("goes from an empty database to an invited inspector's first score e-mail", async ({
  server,
  page,
  openPhone,
  waitForEmail,
}) => {
  const admin = { email: 'ada@example.org', password: randomUUID() };
  const inspector = { email: 'ines@example.org', password: randomUUID() };
  expect(await server.db.$count(organisations)).toBe(0);

  await test.step('the operator creates the organisation, and its admin signs in', async () => {
    const options = [
      '--name=Brightside',
      '--time-zone=Europe/London',
      '--admin-name=Ada',
      `--admin-email=${admin.email}`,
    ];
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import=tsx', CLI_PATH, 'create-organisation', ...options],
      { env: { ...process.env, DATABASE_URL: server.database.url, PUBLIC_URL: server.url } },
    );
    await choosePassword(page, findPasswordLink(stdout), admin.password);
    await clickLink(page, 'Go to sign-in');
    await signIn(page, admin);
  });

  await test.step("the admin follows the console's next steps", async () => {
    await clickLink(page, 'Sites and areas');
    await clickButton(page, 'Add site');
    await submitDialog(page, { Name: 'Harbour Office', Recipients: 'client@example.org' });
    await clickButton(page, 'Add area');
    await submitDialog(page, { Name: 'Staff kitchen' });

    await clickLink(page, 'create a template');
    await clickButton(page, 'Add template');
    await fillFields(page, { Name: 'Daily clean' });
    await clickButton(page, 'Paste a list');
    await submitDialog(page, { Items: 'Item 1\nItem 2' }, 'Add 2 items');
    await clickButton(page, 'Save template');

    await clickLink(page, 'invite your inspectors');
    await clickButton(page, 'Add user');
    await submitDialog(page, { Name: 'Ines', 'E-mail': inspector.email }, 'Send invitation');
  });

  await test.step('the inspector follows the invitation, and inspects', async () => {
    const invitation = await waitForEmail(inspector.email, /Brightside/);
    const phone = await openPhone(null, { serverUrl: null });
    const phoneBrowser = await phone.context().newPage();
    await choosePassword(phoneBrowser, findPasswordLink(invitation.text), inspector.password);
    await phoneBrowser.close();

    const [, serverAddress] = /Server address: (\S+)/.exec(invitation.text);
    await phone.getByRole('textbox', { name: /^Server address/ }).fill(serverAddress);
    await signIn(phone, inspector);
    await startInspection(phone, {
      site: { name: 'Harbour Office' },
      area: { name: 'Staff kitchen' },
      template: { name: 'Daily clean' },
    });
    await rateItems(phone, [5, 3]);
    await submitInspection(phone);
  });

  const scoreEmail = await waitForEmail('client@example.org');
  expect(scoreEmail.subject).toBe('Pass 80.0: Staff kitchen, Harbour Office');
  await clickLink(page, 'Inspections');
  await expect(page.getByRole('row', { name: /Staff kitchen/ })).toContainText('80.0');
});
