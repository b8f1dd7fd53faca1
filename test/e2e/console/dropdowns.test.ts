import times from 'lodash/times.js';
import { expect, expectAccessible } from '../support';
import { getSelect, test } from './consoleFixtures';
import { clickButton } from './setup/setupActions';

/** Runs axe, and checks that nothing clips or covers the dropdown's top or bottom edge. */
async function expectUsableDropdown(dropdown) {
  await expect(dropdown).toBeInViewport({ ratio: 0.99 });
  const isOnTop = (element) => {
    const { x, width, top, bottom } = element.getBoundingClientRect();
    return [top + 2, bottom - 2].every((y) =>
      element.contains(document.elementFromPoint(x + width / 2, y)),
    );
  };
  await expect.poll(() => dropdown.evaluate(isOnTop)).toBe(true);
  await expectAccessible(dropdown.page());
}

test.beforeEach(({ organisation }) =>
  Promise.all(
    times(15, (index) =>
      organisation.createSite({ name: `Depot ${index}`, clientName: `Client ${index}` }),
    ),
  ),
);

test('opens the lists, menus and popovers of a page within its landmarks', async ({
  openConsole,
  organisation,
}) => {
  const page = await openConsole(organisation.admin, '/inspections');
  const main = page.getByRole('main');

  await getSelect(page, 'Site').click();
  await expectUsableDropdown(main.getByRole('listbox'));
  await expect(getSelect(page, 'Site')).toHaveAttribute('aria-expanded', 'true');
  await getSelect(page, 'Site').fill('no such site');
  await expect(main.getByRole('listbox')).toHaveText('Nothing matches');
  await expectAccessible(page);
  await getSelect(page, 'Site').clear();
  await expect(main.getByRole('option', { name: 'Depot 0' })).toBeVisible();
  await page.keyboard.press('ArrowUp');
  await expect(main.getByRole('option', { name: 'Test site' })).toBeInViewport();
  await page.keyboard.press('Escape');

  for (const [buttonName, dropdown] of [
    ['Export', main.getByRole('menu')],
    ['Custom', main.getByRole('dialog')],
    ['Language', page.getByRole('banner').getByRole('menu')],
  ]) {
    await clickButton(page, buttonName);
    await expectUsableDropdown(dropdown);
    await page.keyboard.press('Escape');
    await expect(dropdown).toBeHidden();
  }

  await page.goto('/console/users');
  await main
    .getByRole('button', { name: /^Actions for/ })
    .last()
    .click();
  await expectUsableDropdown(main.getByRole('menu'));

  await page.goto('/console/schedules/new');
  await getSelect(page, 'Sites').click();
  await expectUsableDropdown(main.getByRole('listbox'));
});

test('opens a list inside its dialog, and lets it extend past the dialog’s edge', async ({
  openConsole,
  organisation,
}) => {
  await Promise.all(times(15, () => organisation.createUser({ role: 'assignee', siteIds: [] })));
  const page = await openConsole(organisation.admin, `/sites/${organisation.site.id}`);
  const dialog = page.getByRole('dialog');

  for (const buttonName of ['Edit site', 'Add people', 'Set up requests']) {
    await clickButton(page, buttonName);
    await dialog.getByRole('combobox').first().click();
    await expectUsableDropdown(dialog.getByRole('listbox'));
    await page.keyboard.press('Escape');
    await expect(dialog.getByRole('listbox')).toBeHidden();
    await clickButton(dialog, 'Cancel');
  }
});
