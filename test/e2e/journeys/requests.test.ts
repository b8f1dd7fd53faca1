import { createEmail } from '../../support/factories';
import { readPdf } from '../../support/reportFixtures';
import { createRequestScenario } from '../../support/requestScenario';
import { createImage, uploadPhoto } from '../../support/testImages';
import { downloadFile, expectNoHorizontalOverflow, selectOption } from '../console/consoleFixtures';
import { expect, expectAccessible, setSwitches, takePhoto, test } from '../support';
import { getButton, getDialogButton, getRow, getVisibleText } from '../support/inspectionActions';

test("a request goes from a label's page, through the assignee's phone offline, to Fixed on its status page", async ({
  openPhone,
  page,
  server,
  waitForEmail,
}) => {
  const { org } = await createRequestScenario(server);
  const email = createEmail('ana');
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(`/a/${org.area.labelToken}`);
  await page.getByLabel('What needs attention?').fill('The tap drips');
  await page.getByLabel('Your e-mail').fill('ana@example');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await expectAccessible(page);
  const buffer = await createImage(4032, 3024).jpeg().toBuffer();
  await page.getByLabel('Photo').setInputFiles({ name: 'tap.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByLabel('Your e-mail').fill(email);
  await expectAccessible(page);
  await expectNoHorizontalOverflow(page);
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByRole('status')).toContainText('Received');
  await expectAccessible(page);

  const phone = await openPhone(org.assignee);
  await getRow(phone, 'The tap drips').tap();
  await expect(getVisibleText(phone, 'Requested from the door label').first()).toBeVisible();
  await setSwitches(phone, { airplaneMode: true });
  await getButton(phone, 'Start').tap();
  await getButton(phone, 'Complete').tap();
  await expect(phone.getByRole('dialog')).toContainText(
    'The person who asked will see these photos',
  );
  await phone.getByRole('textbox', { name: 'What was done' }).fill('Washer replaced');
  await takePhoto(getDialogButton(phone, 'Add photo'));
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: /Photo 1 of 1/ })
    .waitFor();
  await getDialogButton(phone, 'Complete').tap();
  await expect(phone.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(page.getByRole('status')).toContainText('Received');

  await setSwitches(phone, { airplaneMode: false });
  expect((await waitForEmail(email, /^Fixed/)).text).not.toContain('drips');
  await page.reload();
  await expect(page.getByRole('status')).toContainText('Fixed on');
  await expect(page.getByRole('img', { name: /^After the work/ })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expect(page.getByRole('main')).not.toContainText('Washer');
  await expectAccessible(page);
  await expectNoHorizontalOverflow(page);
});

test('an admin turns requests on and replaces a label, and a client makes and follows a request', async ({
  openConsole,
  page,
  server,
}) => {
  const scenario = await createRequestScenario(server);
  const { admin, assignee, site, area, createUser } = scenario.org;
  await scenario.updateSite({ acceptsRequests: false, defaultAssigneeId: null });
  await page.goto(`/a/${area.labelToken}`);
  await expect(page.getByText('This label is for the staff')).toBeVisible();
  await expectAccessible(page);
  await openConsole(admin, `/sites/${site.id}`);
  const dialog = page.getByRole('dialog');
  await page.getByRole('button', { name: 'Set up requests' }).click();
  await dialog.getByLabel('Accept requests').check();
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog).toContainText('Choose who gets this site’s requests');
  await selectOption(page, 'Default assignee', assignee.name);
  await expectAccessible(page);
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('region', { name: 'Requests' })).toContainText(
    `work order for ${assignee.name}`,
  );

  await page.getByRole('row', { name: area.name }).getByRole('button').last().click();
  await page.getByRole('menuitem', { name: 'Replace label' }).click();
  await expectAccessible(page);
  await dialog.getByRole('button', { name: 'Replace label' }).click();
  await expect(dialog).toContainText('You need 1 sheet');
  await expectAccessible(page);
  const pdf = await downloadFile(dialog.getByRole('button', { name: 'Download PDF' }));
  expect((await readPdf(pdf)).text).toBe(`${area.name} ${site.name} Scan to report a problem`);
  expect((await server.request('GET', `/a/${area.labelToken}`)).status).toBe(404);

  await openConsole(await createUser({ role: 'client', siteIds: [site.id] }));
  await page.getByRole('link', { name: 'Requests' }).click();
  await page.getByRole('button', { name: 'New request' }).click();
  await selectOption(page, 'Area (optional)', area.name);
  await dialog.getByLabel('What needs attention?').fill('The light flickers');
  await expectAccessible(page);
  await dialog.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByRole('listitem')).toHaveText(/Request #1.*Received.*The light flickers/);
  const photoIds = [await uploadPhoto(server, assignee)];
  await scenario.completeOrder((await scenario.listOrders())[0], { photoIds, isProof: true });
  await page.reload();
  await expect(page.getByRole('listitem')).toContainText('Fixed on');
  await expect(page.getByRole('listitem').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await expectAccessible(page);
});
