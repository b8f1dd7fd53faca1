import { expect } from '../../support';
import { test } from '../consoleFixtures';
import {
  clickButton,
  clickLink,
  expectUsablePage,
  fetchSetupData,
  fillFields,
  getField,
} from './setupActions';
import { expectItemLabels } from './templateActions';

/** Sends the second click of a double click, at the pointer's position. */
async function repeatClick(page) {
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

// `page.goBack` waits for a navigation, which the console blocks.
const pressBack = (page) => page.evaluate(() => history.back());

test('removes one template item for a double click or a held Enter, and undoes removals', async ({
  openConsole,
  organisation,
}) => {
  const template = await organisation.createTemplate({ name: 'Daily', itemCount: 4 });
  const page = await openConsole(organisation.admin, `/templates/${template.id}`);

  await getField(page, 'Remove item 2').dblclick();
  await expectItemLabels(page, ['Item 1', 'Item 3', 'Item 4']);
  for (let count = 0; count < 3; count++) await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  await expectItemLabels(page, ['Item 1', 'Item 4']);
  await expect(page.getByText('Removed “Item 3”')).toBeVisible();
  await expectUsablePage(page);

  await clickButton(page, 'Undo');
  await clickButton(page, 'Undo');
  await expectItemLabels(page, ['Item 1', 'Item 2', 'Item 3', 'Item 4']);
});

test('restores a site, and opens a dialog, for a double click', async ({
  server,
  openConsole,
  organisation,
}) => {
  const site = await organisation.createSite({ name: 'Depot', archived: true });
  const page = await openConsole(organisation.admin, `/sites/${site.id}`);

  await clickButton(page, 'Restore site');
  await expect(page.getByRole('button', { name: 'Archive site' })).toBeEnabled();
  await repeatClick(page);
  await clickButton(page, 'Add area');
  await expect(getField(page, 'Name')).toBeFocused();
  await repeatClick(page);

  await expect(getField(page, 'Name')).toBeFocused();
  expect((await fetchSetupData(server, organisation)).sites).toContainEqual(
    expect.objectContaining({ id: site.id, archived: false }),
  );
});

test('asks before Back or a reload discards a filled dialog', async ({
  openConsole,
  organisation,
}) => {
  const page = await openConsole(organisation.admin, '/templates');
  await clickLink(page, 'Sites and areas');
  await clickButton(page, 'Add site');
  await fillFields(page, { Name: 'Depot' });

  await pressBack(page);
  await clickButton(page, 'Keep editing');
  const prompt = page.waitForEvent('dialog');
  await page.evaluate(() => setTimeout(() => location.reload()));
  expect((await prompt).type()).toBe('beforeunload');
  await (await prompt).dismiss();
  await expect(getField(page, 'Name')).toHaveValue('Depot');
  await pressBack(page);
  await clickButton(page, 'Leave');

  // This dialog's page has a form of its own.
  await clickButton(page, 'Add template');
  await clickButton(page, 'Paste a list');
  await fillFields(page.getByRole('dialog'), { Items: 'Floors' });
  await pressBack(page);
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Add 1 item');
  await pressBack(page);
  await clickButton(page, 'Keep editing');
  await expectItemLabels(page, ['Floors']);
});
