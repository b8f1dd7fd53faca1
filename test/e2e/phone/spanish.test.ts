import { createEmail, createTestOrganisation } from '../../support/factories';
import { expect, expectAccessible, restartPhone, setSwitches, takePhoto, test } from '../support';
import { getButton, getDialogButton, getRow, getVisibleText } from '../support/inspectionActions';

const SPANISH_PHONE_OPTIONS = { locale: 'es-MX', viewport: { width: 320, height: 568 } };

async function chooseLanguage(phone, optionLabel) {
  await getButton(phone, /^(Language|Idioma), /).tap();
  const option = phone.getByRole('radio', { name: optionLabel });
  await option.waitFor();
  await expectAccessible(phone);
  await option.tap();
}

test('inspects offline in Spanish, and each recipient gets the score in their own language', async ({
  openPhone,
  server,
  waitForEmail,
}) => {
  const [email, clientEmail] = [createEmail('inspector'), createEmail('client')];
  const { site, area, template, createUser } = await createTestOrganisation(server, {
    recipientEmails: [email, clientEmail],
  });
  const { password } = await createUser({ email });
  const phone = await openPhone(null, SPANISH_PHONE_OPTIONS);
  await phone.getByRole('textbox', { name: 'Correo' }).fill(email);
  await getButton(phone, 'Iniciar sesión').tap();
  await expect(getVisibleText(phone, 'Escriba su contraseña')).toBeVisible();
  await phone.getByLabel(/^Contraseña/).fill(password);
  await getButton(phone, 'Iniciar sesión').tap();

  await getButton(phone, 'Nueva inspección').tap();
  await setSwitches(phone, { airplaneMode: true });
  for (const { name } of [site, area, template]) await getRow(phone, name).tap();
  await phone.getByRole('radio', { name: 'Item 1, 3 de 5' }).tap();
  await phone.getByRole('textbox', { name: 'Nota para Item 1' }).fill('El baño está sucio');
  await takePhoto(getButton(phone, 'Tomar una foto de Item 1'));
  await getButton(phone, 'Foto 1 de 1').waitFor();
  await getButton(phone, 'Máximo a 1 restante').tap();
  await getButton(phone, 'Enviar').tap();
  await getDialogButton(phone, 'Enviar').tap();
  await expect(getVisibleText(phone, 'Esperando señal')).toBeVisible();
  await expect(getVisibleText(phone, 'Aprobada')).toBeVisible();

  await getButton(phone, 'Inicio').tap();
  await getRow(phone, '1 pendiente').tap();
  await chooseLanguage(phone, 'Español');
  await setSwitches(phone, { airplaneMode: false });
  await expect(getVisibleText(phone, '0 pendientes')).toBeVisible();
  await expectAccessible(phone);

  const spanishEmail = await waitForEmail(email);
  expect(spanishEmail.subject).toBe(`Aprobada 80.0: ${area.name}, ${site.name}`);
  expect(spanishEmail.text).toContain('El baño está sucio');
  expect((await waitForEmail(clientEmail)).subject).toBe(`Pass 80.0: ${area.name}, ${site.name}`);
});

test("keeps a language chosen offline over a restart, and returns to the phone's", async ({
  openPhone,
  organisation,
}) => {
  const phone = await openPhone(organisation.inspector);
  await setSwitches(phone, { airplaneMode: true });
  await getButton(phone, 'Sync and settings').tap();
  await chooseLanguage(phone, 'Español');
  await expect(getButton(phone, 'Cerrar sesión')).toBeVisible();

  await restartPhone(phone);
  await getButton(phone, 'Sincronización y ajustes').tap();
  await chooseLanguage(phone, 'El de este teléfono');
  await expect(getButton(phone, 'Sign out')).toBeVisible();
});
