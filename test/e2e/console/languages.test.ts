import type { Page, Route } from '@playwright/test';
import { expect, expectAccessible } from '../support';
import { expectNoHorizontalOverflow, getBodyRows, test } from './consoleFixtures';
import {
  clickButton,
  clickLink,
  expectFieldError,
  fillFields,
  getField,
  putRecord,
  submitDialog,
} from './setup/setupActions';

const getTitle = (page: Page) => page.getByRole('heading', { level: 1 });

async function chooseLanguage(page: Page, menuName: string, optionName: string) {
  await clickButton(page, menuName);
  await page.getByRole('menuitemradio', { name: optionName }).click();
}

/** The chunks of both languages have the same name, so the content identifies them. */
async function blockSpanishCatalogue(page: Page) {
  await page.route('**/assets/*.js', async (route) => {
    const response = await route.fetch();
    const isCatalogue = (await response.text()).includes('Sitios y áreas');
    await (isCatalogue ? route.abort() : route.fulfill({ response }));
  });
}

test("follows the user's choice of language, and keeps what a form holds", async ({
  organisation,
  openConsole,
}) => {
  const page = await openConsole(organisation.admin, '/templates/new');
  await fillFields(page, { Name: 'Baños' });
  await chooseLanguage(page, 'Language', 'Español');
  await expect(getField(page, 'Nombre')).toHaveValue('Baños');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await fillFields(page, { Nombre: '' });

  await page.reload();
  await expect(getTitle(page)).toHaveText('Plantilla nueva');
  await chooseLanguage(page, 'Idioma', 'El de este navegador');
  await expect(getTitle(page)).toHaveText('New template');
});

test("applies the organisation's region, and invites a user in their language", async ({
  organisation,
  openConsole,
  waitForEmail,
}) => {
  const page = await openConsole(organisation.admin, '/organisation');
  await getField(page, 'Region').selectOption('English (United States)');
  await clickButton(page, 'Save');
  await expect(page.getByText('Test organisation is saved')).toBeVisible();

  await clickLink(page, 'Users');
  await clickButton(page, 'Add user');
  await getField(page, 'Language').selectOption('Español');
  await submitDialog(page, { Name: 'Inés', 'E-mail': 'ines@example.org' }, 'Send invitation');
  await waitForEmail('ines@example.org', /^Invitación/);
  await clickLink(page, 'E-mail log');
  await expect(getBodyRows(page, 'E-mails')).toContainText(/\w{3} \d+, \d{4}, \d+:\d\d [AP]M/);
});

test('stays usable when the chosen language fails to download', async ({
  organisation,
  openConsole,
  browserErrors,
}) => {
  browserErrors.allowError(/ERR_FAILED/);
  const page = await openConsole(organisation.supervisor, '/inspections');
  await expect(page.getByText('No inspections yet')).toBeVisible();
  await blockSpanishCatalogue(page);
  await chooseLanguage(page, 'Language', 'Español');
  await expect(page.getByText('Your language couldn’t be downloaded.')).toBeVisible();
  await expect(getTitle(page)).toHaveText('Inspections');

  await page.unrouteAll({ behavior: 'wait' });
  await clickButton(page, 'Reload the page');
  await expect(getTitle(page)).toHaveText('Inspecciones');
});

test.describe('in a browser whose language is not supported', () => {
  test.use({ locale: 'pl-PL' });

  test("covers the page until the organisation's language is known", async ({
    page,
    server,
    organisation,
    openConsole,
  }) => {
    await putRecord(server, organisation, 'organisation', {
      name: 'Brillo',
      timeZone: 'UTC',
      locale: 'es',
    });
    const bootstrapRoute = new Promise<Route>((resolve) =>
      page.route('/sync/bootstrap?*sites*', resolve, { times: 1 }),
    );
    await openConsole(organisation.supervisor, '/inspections');
    await expect(page.locator('[aria-busy=true]')).toBeInViewport({ ratio: 1 });

    await (await bootstrapRoute).continue();
    await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
    expect(await getTitle(page).textContent()).toBe('Inspecciones');
  });
});

test.describe('in a Spanish browser', () => {
  test.use({ locale: 'es-MX', viewport: { width: 320, height: 640 } });

  async function signIn(page: Page, { email, password }, path: string) {
    await page.goto(`/console/${path}`);
    await page.getByLabel(/^Correo/).fill(email);
    await fillFields(page, { Contraseña: password });
    await clickButton(page, 'Iniciar sesión');
    await expect(page.getByRole('button', { name: 'Menú' })).toBeVisible();
  }

  test('offers a reload when no catalogue has downloaded', async ({ page, browserErrors }) => {
    browserErrors.allowError(/ERR_FAILED/);
    await blockSpanishCatalogue(page);
    await page.goto('/console/');
    await expect(page.getByText('No se pudo mostrar esta página')).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });
    await clickButton(page, 'Recargar la página');
    await expect(getTitle(page)).toHaveText('Iniciar sesión');
  });

  test("words the form's and the server's errors in Spanish", async ({ page, organisation }) => {
    await signIn(page, organisation.admin, 'users');
    await clickButton(page, 'Agregar usuario');
    await clickButton(page, 'Enviar invitación');
    await expectFieldError(getField(page, 'Nombre'), /Escriba un nombre/);
    await fillFields(page, { Nombre: 'Inés', Correo: organisation.inspector.email });
    await clickButton(page, 'Enviar invitación');
    await expectFieldError(getField(page, 'Correo'), /Otra cuenta tiene esta dirección/);
    await expectAccessible(page);
    await clickButton(page, 'Cerrar');

    await page.goto('/console/sites/import');
    await fillFields(page, {
      'O pegue las filas': 'Sitio;Área;Código\nSede;Patio;7\nSede;Portón;7',
    });
    await clickButton(page, 'Vista previa');
    await expect(getBodyRows(page, 'Vista previa').first()).toContainText(
      'El código 7 también se usa para Patio, en la fila 2',
    );
  });

  test('fits each page on a 320 px screen', async ({ page, organisation, uploader }) => {
    await organisation.createSite({ name: 'Bodega' });
    await uploader.uploadInspection({ ageDays: 40 });
    const { id } = await uploader.uploadInspection({ ratings: [1, 2] });
    await uploader.uploadWorkOrder({ dueInMinutes: -60 });
    await signIn(page, organisation.admin, 'reports');
    for (const path of [
      'reports',
      'inspections',
      `inspections/${id}`,
      'work-orders',
      'sites',
      'templates',
      'users',
    ]) {
      await page.goto(`/console/${path}`);
      await expect(page.getByRole('main')).toContainText('Test');
      await expect(page.getByText('Cargando')).toHaveCount(0);
      await expectNoHorizontalOverflow(page);
    }
  });
});
