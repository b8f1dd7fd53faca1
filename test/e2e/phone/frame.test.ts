import { expect, signIn, test } from '../support';

test('a wide window frames the app, and its switches act at once and persist over a reload', async ({
  openPhone,
  organisation,
}) => {
  const page = await openPhone(null, { viewport: { width: 1280, height: 900 } });
  const phone = page.frameLocator('iframe');
  const airplaneSwitch = page.getByRole('switch', { name: 'Airplane mode' });
  const offlineBanner = phone.getByText(/You're offline/);
  const buttonLabel = phone.getByText('New inspection', { exact: true });
  await signIn(phone, organisation.inspector);
  const fontSizePx = await buttonLabel.evaluate((label) =>
    parseFloat(getComputedStyle(label).fontSize),
  );

  await airplaneSwitch.check();
  await expect(offlineBanner).toBeVisible();
  await page.getByRole('switch', { name: 'Large text' }).check();
  await expect(buttonLabel).not.toHaveCSS('font-size', `${fontSizePx}px`);

  await page.reload();
  await expect(offlineBanner).toBeVisible();
  await expect(buttonLabel).not.toHaveCSS('font-size', `${fontSizePx}px`);
  await airplaneSwitch.uncheck();
  await expect(offlineBanner).toBeHidden();
});

test('a second tab starts the app only after the first has closed', async ({ openPhone }) => {
  const firstTab = await openPhone();
  await expect(firstTab.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const secondTab = await firstTab.context().newPage();

  await secondTab.goto(firstTab.url());
  await expect(secondTab.getByText('This phone is open in another tab')).toBeVisible();

  await firstTab.close();
  await expect(secondTab.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
