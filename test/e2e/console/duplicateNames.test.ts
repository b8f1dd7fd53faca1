import { expect } from '../support';
import { getBodyRows, getSelect, selectOption, test } from './consoleFixtures';
import {
  chooseRowAction,
  clickButton,
  clickLink,
  expectFieldError,
  fillFields,
  getField,
} from './setup/setupActions';

test('distinguishes areas and people of one name in reports, filters and lists', async ({
  openConsole,
  organisation,
  uploader,
}) => {
  const siteId = organisation.site.id;
  for (const [code, email] of [
    ['X101', 'ana@example.org'],
    ['X201', 'reis@example.org'],
  ]) {
    const area = await organisation.createArea({ siteId, name: 'Bath', code });
    const user = await organisation.createUser({ name: 'Ana Reis', email });
    await uploader.uploadInspection({ area, user });
    await uploader.uploadWorkOrder({ areaId: area.id, assigneeId: user.id });
  }
  await organisation.createArea({ siteId, name: 'Bath', code: 'X301' });
  const page = await openConsole(organisation.supervisor, `/reports?siteId=${siteId}`);
  await expect(getBodyRows(page, 'By site and area')).toContainText([
    'Bath (X101)',
    'Bath (X201)',
    'Bath (X301)',
  ]);

  await clickLink(page, 'Inspections');
  await selectOption(page, 'Inspector', 'Ana Reis (reis@example.org)');
  await selectOption(page, 'Site', 'Test site');
  await selectOption(page, 'Area', 'Bath (X201)');
  await expect(getBodyRows(page, 'Inspections')).toHaveText([/Bath \(X201\).*Ana Reis \(reis@/]);

  await clickLink(page, 'Work orders');
  await selectOption(page, 'Assignee', 'Ana Reis (ana@example.org)');
  await expect(getBodyRows(page, 'Work orders')).toHaveText([/Bath \(X101\).*Ana Reis \(ana@/]);
  await clickLink(page, '#1 Fix the tap');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('#1 Fix the tap');
  await expect(page.getByText('Test site · Bath (X101)')).toBeVisible();
  await expect(getSelect(page, 'Assignee')).toHaveValue('Ana Reis (ana@example.org)');
});

test("distinguishes people of one name in a user's menu and dialog", async ({
  openConsole,
  organisation,
}) => {
  await organisation.createUser({ name: 'Ana Reis' });
  await organisation.createUser({ name: 'Ana Reis', email: 'reis@example.org' });
  const page = await openConsole(organisation.admin, '/users');
  await chooseRowAction(page, 'Ana Reis (reis@example.org)', 'Sign out everywhere');
  await expect(page.getByRole('dialog')).toContainText('Sign Ana Reis (reis@example.org) out');
});

test('ignores punctuation and accents in the search of a table and of a picker', async ({
  openConsole,
  organisation,
}) => {
  const siteId = organisation.site.id;
  await organisation.createArea({ siteId, name: "Porter's lodge" });
  await organisation.createArea({ siteId, name: 'Ward', code: 'WD-2' });
  await organisation.createUser({ name: 'José Núñez' });
  const page = await openConsole(organisation.admin, `/sites/${siteId}`);
  for (const [query, expectedRow] of [
    ['porter’s', /Porter's lodge/],
    ['wd2', /WD-2/],
  ] as const) {
    await fillFields(page, { 'Search areas': query });
    await expect(getBodyRows(page, 'Areas')).toHaveText([expectedRow]);
  }

  await clickLink(page, 'Escalation rules');
  await clickButton(page, 'Add rule');
  await getField(page.getByRole('dialog'), 'People to e-mail').fill('nunez jose');
  await expect(page.getByRole('listbox').getByRole('option')).toHaveText(['José Núñez']);
});

for (const [noun, path, factoryName, saveLabel] of [
  ['site', '/sites', 'createSite', 'Save'],
  ['template', '/templates', 'createTemplate', 'Save template'],
  ['rule', '/escalation-rules', 'createEscalationRule', 'Save'],
]) {
  test(`warns of a ${noun} name that another admin has just used`, async ({
    openConsole,
    organisation,
  }) => {
    const page = await openConsole(organisation.admin, path);
    const addButton = page.getByRole('button', { name: `Add ${noun}` });
    await expect(addButton).toBeVisible();
    await organisation[factoryName]({ name: "St Mary's" });

    const [response] = await Promise.all([
      page.waitForResponse('/sync/bootstrap?*sites*'),
      addButton.click(),
    ]);
    await response.finished();
    await fillFields(page, { Name: 'st  mary’s' });
    await clickButton(page, saveLabel);

    await expectFieldError(getField(page, 'Name'), new RegExp(`Another ${noun} has this name`));
  });
}
