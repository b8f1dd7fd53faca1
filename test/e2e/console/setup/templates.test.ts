import { randomUUID } from 'node:crypto';
import { createEmptyOrganisation } from '../../../support/factories';
import { expect, expectAccessible } from '../../support';
import { getBodyRows, test } from '../consoleFixtures';
import {
  chooseRowAction,
  clickButton,
  clickLink,
  expectFieldError,
  expectUsablePage,
  fetchSetupData,
  fillFields,
  getField,
  putRecord,
  submitDialog,
} from './setupActions';
import { chooseBulkAction, moveItemUp } from './templateActions';

test('builds a template from a pasted list, with order and weights', async ({
  server,
  openConsole,
}) => {
  const organisation = await createEmptyOrganisation(server);
  const page = await openConsole(organisation.admin, '/templates');
  await clickButton(page, 'Add template');
  await clickButton(page, 'Paste a list');
  const pasteDialog = page.getByRole('dialog');
  await fillFields(pasteDialog, { Items: 'Task\tWeight\nFloors\t2\nBins\tlots\nTaps\t1' });
  await clickButton(pasteDialog, 'Actions for Taps');
  await expect(pasteDialog.getByRole('menu')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await clickButton(pasteDialog, 'Add 2 items');
  await expect(pasteDialog.getByText('Correct or leave out the rows')).toBeInViewport();
  await expectAccessible(page);
  await submitDialog(page, { Items: '1. Floors\n\n2. Bins\n3. Taps' }, 'Add 3 items');
  await clickButton(page, 'Add item');
  await page.keyboard.type('Mirrors\n');
  await expect(getField(page, 'Label of item 5')).toBeFocused();
  await fillFields(page, { 'Weight of item 2': '1,000', 'Pass mark (0 to 100)': '120' });
  await clickButton(page, 'Save template');
  await expectFieldError(getField(page, 'Name'), /Enter a name/);
  await expectFieldError(getField(page, 'Pass mark (0 to 100)'), /from 0 to 100/);
  await moveItemUp(page, 2);
  await expect(getField(page, 'Move item 1')).toBeFocused();
  await expectFieldError(getField(page, 'Weight of item 1'), /Enter a weight/);
  await expect(getField(page, 'Weight of item 1')).toHaveValue('1,000');
  await expectUsablePage(page);

  await clickLink(page, 'Users');
  await expectAccessible(page);
  await submitDialog(page, {}, 'Keep editing');
  await clickButton(page, 'Remove item 3');
  await expect(getField(page, 'Remove item 3')).toBeFocused();
  await getField(page, 'Answer of item 3').selectOption('0 to 1');
  await fillFields(page, {
    Name: 'Washroom',
    'Weight of item 1': '2,5',
    'Pass mark (0 to 100)': '75%',
  });
  await clickButton(page, 'Save template');
  await expect(getBodyRows(page, 'Templates')).toHaveText([/Washroom/]);
  await expectUsablePage(page);
  expect((await fetchSetupData(server, organisation)).templates).toMatchObject([
    {
      passThreshold: 75,
      items: [
        { label: 'Bins', maxRating: 5, weight: 2.5, isRequired: true },
        { label: 'Floors', maxRating: 5, weight: 1 },
        { label: 'Mirrors', maxRating: 1, weight: 1, isRequired: true },
      ],
    },
  ]);
});

test('pages a long list, and turns to the page of a new, moved or invalid item', async ({
  organisation,
  openConsole,
}) => {
  const page = await openConsole(organisation.admin, '/templates/new');
  await clickButton(page, 'Paste a list');
  await submitDialog(page, { Items: 'Floors\n'.repeat(50) }, 'Add 50 items');
  await clickButton(page, 'Add item');
  await page.keyboard.type('Bins');
  await expect(getField(page, 'Label of item 1')).toBeHidden();
  await getField(page, 'Select item 51').check();
  await chooseBulkAction(page, 'Move');
  await getField(page, 'Where to').selectOption('After 49. Floors');
  await expectAccessible(page);
  await submitDialog(page, {}, 'Move');
  await expect(getField(page, 'Label of item 50')).toBeFocused();
  await expect(getField(page, 'Label of item 50')).toHaveValue('Bins');

  await fillFields(page, { Name: 'Audit', 'Weight of item 50': '0' });
  await clickButton(page, 'Next page');
  await clickButton(page, 'Save template');
  await expect(getField(page, 'Weight of item 50')).toBeFocused();
  await fillFields(page, { 'Weight of item 50': '2' });
  await clickButton(page, 'Save template');
  await expect(page.getByRole('row', { name: /Audit/ })).toContainText('51');
});

test('versions an edit of the items only, copies and archives, and merges concurrent edits', async ({
  server,
  organisation,
  openConsole,
}) => {
  const page = await openConsole(organisation.admin, `/templates/${organisation.template.id}`);
  for (const [fields, expectedVersion] of [
    [{ Name: 'Daily' }, 1],
    [{ 'Label of item 1': 'Floors' }, 2],
  ] as const) {
    await fillFields(page, fields);
    await clickButton(page, 'Save template');
    await clickLink(page, 'Daily');
    await expect(page.getByText(`Version ${expectedVersion}.`)).toBeVisible();
  }
  await clickLink(page, 'All templates');
  await chooseRowAction(page, 'Daily', 'Make a copy');
  await clickButton(page, 'Save template');
  await chooseRowAction(page, 'Daily', 'Archive');
  await expect(getBodyRows(page, 'Templates')).toHaveText([/Copy of Daily/]);
  const { templates } = await fetchSetupData(server, organisation);
  expect(templates.map(({ items }) => items[0].label)).toEqual(['Floors', 'Floors']);

  const copy = templates.find(({ archived }) => !archived);
  await clickLink(page, copy.name);
  await fillFields(page, { 'Label of item 2': 'Taps' });
  await page.keyboard.press('Enter');
  const items = [...copy.items, { ...copy.items[0], id: randomUUID(), label: 'Bins', order: 2 }];
  await putRecord(server, organisation, `templates/${copy.id}`, { ...copy, items });
  await clickButton(page, 'Save template');
  const notice = page.getByRole('alert').filter({ hasText: 'Somebody else' });
  await expect(notice).toBeFocused();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await expectUsablePage(page);
  await expect(notice).toBeVisible();
  await clickButton(page, 'Save template');
  await clickLink(page, copy.name);
  await expect(getField(page, 'Label of item 2')).toHaveValue('Taps');
  await expect(getField(page, 'Label of item 3')).toHaveValue('Bins');
});
