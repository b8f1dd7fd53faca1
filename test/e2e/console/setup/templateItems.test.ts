import { createEmptyOrganisation } from '../../../support/factories';
import { expect, expectAccessible } from '../../support';
import { getBodyRows, test } from '../consoleFixtures';
import {
  clickButton,
  expectFieldError,
  expectUsablePage,
  fetchSetupData,
  fillFields,
  getField,
  submitDialog,
} from './setupActions';
import { chooseBulkAction, expectItemLabels } from './templateActions';

test('starts from a starter, previews an item, and asks where a critical item fails', async ({
  server,
  openConsole,
}) => {
  const organisation = await createEmptyOrganisation(server);
  const page = await openConsole(organisation.admin, '/templates');
  await expect(page.getByText('No templates yet')).toBeVisible();
  await clickButton(page, 'Use a starter');
  await page.getByRole('radio', { name: /^Office/ }).click();
  await expectUsablePage(page);
  await submitDialog(page, {}, 'Use this one');

  await clickButton(page, 'Options of item 1');
  const preview = page.getByRole('figure');
  await clickButton(preview, 'Good');
  await expect(preview).not.toContainText('Not vacuumed');
  await clickButton(preview, 'Fair');
  await expect(preview).toContainText('Not vacuumed');
  await getField(page, 'Answer of item 1').selectOption('Your own words');
  await fillFields(page, { 'Words on the buttons': 'Filthy\nDusty\n\n Fine \nLike new\n' });
  await getField(page, 'Answer of item 2').selectOption('0 to 5');
  await clickButton(page, 'Options of item 2');
  await getField(page, 'Critical').check();
  await clickButton(page, 'Options of item 2');
  await clickButton(page, 'Save template');

  const failureSelect = getField(page, 'At which rating does it fail the inspection?');
  await expect(failureSelect).toBeFocused();
  await expectFieldError(failureSelect, /Choose the rating/);
  await expectUsablePage(page);
  await failureSelect.selectOption('2 or worse');
  await clickButton(page, 'Save template');
  await expect(getBodyRows(page, 'Templates')).toHaveText([/Office/]);
  const [template] = (await fetchSetupData(server, organisation)).templates;
  expect(template.items.slice(0, 2)).toMatchObject([
    { section: 'Floors', maxRating: 3, ratingLabels: ['Filthy', 'Dusty', 'Fine', 'Like new'] },
    { maxRating: 5, ratingLabels: null, isCritical: true, minPassingRating: 3 },
  ]);
});

test('drags an item, and changes, removes and restores a section in bulk', async ({
  server,
  organisation,
  openConsole,
}) => {
  const { id } = await organisation.createTemplate({ name: 'Daily', itemCount: 4 });
  const page = await openConsole(organisation.admin, `/templates/${id}`);
  await getField(page, 'Move item 1').hover();
  const target = await getField(page, 'Move item 3').boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 5 });
  await expect(page.getByText('After “Item 3”')).toBeAttached();
  await page.mouse.up();
  // For 50 ms after a drop, dnd-kit stops every click at the document.
  await page.waitForFunction(() => {
    let hasPropagated = false;
    document.body.addEventListener('click', () => (hasPropagated = true), { once: true });
    document.body.click();
    return hasPropagated;
  });
  await expectItemLabels(page, ['Item 2', 'Item 3', 'Item 1', 'Item 4']);

  await getField(page, 'Select item 2').press('Space');
  await chooseBulkAction(page, 'Add a heading above');
  await expect(getField(page, 'Heading of section 1')).toBeFocused();
  await page.keyboard.type('Basins');
  await getField(page, 'Select item 1').click();
  await getField(page, 'Select item 3').click({ modifiers: ['Shift'] });
  await chooseBulkAction(page, 'Change answer and options');
  await getField(page.getByRole('dialog'), 'Answer').selectOption('Pass / Fail');
  await expectAccessible(page);
  await submitDialog(page, { 'Reasons for failing': 'Dust\nSoap, dried' }, 'Apply');
  await getField(page, 'Select section 1').click();
  await chooseBulkAction(page, 'Remove');
  await expectItemLabels(page, ['Item 2']);
  await expect(page.getByText('Removed 3 items')).toBeVisible();
  await clickButton(page, 'Undo');
  await clickButton(page, 'Save template');

  await expect(page.getByText('Daily is saved')).toBeVisible();
  const { templates } = await fetchSetupData(server, organisation);
  const changedFields = { ratingLabels: ['Fail', 'Pass'], failureReasons: ['Dust', 'Soap, dried'] };
  expect(templates.find((template) => template.id === id).items).toMatchObject([
    { label: 'Item 2', section: null, ...changedFields },
    { label: 'Item 3', section: 'Basins', ...changedFields },
    { label: 'Item 1', section: 'Basins', ...changedFields },
    { label: 'Item 4', section: 'Basins', ratingLabels: null, failureReasons: [] },
  ]);
});
