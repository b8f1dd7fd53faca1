import { describe, expect, it } from 'vitest';
import { expectError } from '../support/expectError';
import { registerSetupScenario } from '../support/setupScenario';

const { scenario, requestAsAdmin, putRecord, postPublic, inviteUser, receiveEmails, getBootstrap } =
  registerSetupScenario();

const putOrganisation = (fields) =>
  requestAsAdmin('PUT', '/admin/organisation', {
    name: 'Brightside',
    timeZone: 'America/Chicago',
    ...fields,
  });
const putPreferences = (user, body) =>
  scenario.server.request('PUT', '/account/preferences', { user, body });

describe('stored locales', () => {
  it("keeps the organisation's locale when a PUT omits it, and resets it on null", async () => {
    expect((await putOrganisation({ locale: 'en-US' })).body.locale).toBe('en-US');
    await putOrganisation({});
    expect((await getBootstrap()).organisation.locale).toBe('en-US');
    expect((await putOrganisation({ locale: null })).body.locale).toBe('en-GB');
  });

  it("keeps a user's locale when a PUT omits it, and clears it on null", async () => {
    const { locale, ...user } = await inviteUser({ locale: 'es' });
    expect(locale).toBe('es');
    expect((await putRecord('users', user)).body.locale).toBe('es');
    expect((await putRecord('users', { ...user, locale: null })).body.locale).toBeNull();
  });

  it('lets a user change their own locale, and no other field', async () => {
    const { assignee } = scenario.org;
    const reply = await putPreferences(assignee, { locale: 'es', role: 'admin' });
    expect(reply.body).toMatchObject({ id: assignee.id, locale: 'es', role: 'assignee' });
    expect((await putPreferences(assignee, {})).body.locale).toBe('es');
    expectError(await putPreferences(assignee, { locale: 'fr' }), 400, 'validation_failed');
    expect((await putPreferences(assignee, { locale: null })).body.locale).toBeNull();
  });

  it('keeps error messages in English for a Spanish caller', async () => {
    await putOrganisation({ locale: 'es' });
    await putPreferences(scenario.org.admin, { locale: 'es' });
    expect((await putOrganisation({ name: ' ' })).body.error).toEqual({
      code: 'validation_failed',
      message: 'name: Enter a name',
      details: [{ path: 'name', message: 'Enter a name', code: 'common.validation.nameRequired' }],
    });
  });
});

describe('account e-mails', () => {
  const SUBJECT_BY_LANGUAGE = {
    en: 'You’re invited to join Brightside on Tallywalk',
    es: 'Invitación para unirse a Brightside en Tallywalk',
  };

  it.each([
    { organisation: 'en-GB', sender: 'en-GB', reader: 'es', language: 'es' },
    { organisation: 'en-GB', sender: 'es', reader: null, language: 'en' },
    { organisation: 'es', sender: 'en-GB', reader: null, language: 'es' },
    { organisation: 'es', sender: 'es', reader: 'en-US', language: 'en' },
  ])(
    'invites in $language for reader $reader, sender $sender and organisation $organisation',
    async ({ organisation, sender, reader, language }) => {
      await putOrganisation({ locale: organisation });
      await putPreferences(scenario.org.admin, { locale: sender });
      const [email] = await receiveEmails(await inviteUser({ locale: reader }));
      expect(email.subject).toBe(SUBJECT_BY_LANGUAGE[language]);
      expect(email.html).toContain(`<html lang="${language}">`);
    },
  );

  it('words a password reset in Spanish, with its duration and signature', async () => {
    const { inspector, name } = scenario.org;
    await putPreferences(inspector, { locale: 'es' });
    await postPublic('/auth/password-reset', { email: inspector.email });
    const [{ subject, text }] = await receiveEmails(inspector);
    expect(subject).toBe('Restablezca su contraseña de Tallywalk');
    expect(text).toContain('El enlace funciona una sola vez, durante 1 hora.');
    expect(text).toContain(`Enviado por Tallywalk para ${name}`);
  });

  it("combines the reader's language with the organisation's clock", async () => {
    const { admin } = scenario.org;
    await putOrganisation({ locale: 'en-US' });
    await putPreferences(admin, { locale: 'es' });
    await requestAsAdmin('POST', '/admin/emails/test');
    const [{ text }] = await receiveEmails(admin);
    expect(text).toMatch(/prueba el \d+ de \w+ de \d{4}, \d+:\d\d [ap]\. m\. \(hora de Chicago\)/);
  });
});
