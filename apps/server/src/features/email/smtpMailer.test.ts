import { expect, it, onTestFinished } from 'vitest';
import { startSmtpListener } from '../../../../../test/support/smtpListener';
import { createSmtpMailer, isTlsRequired } from './smtpMailer';

it.each([
  ['smtp://user:secret@mail.example.org:587', true],
  ['smtp://user:secret@mail.example.org:587?requireTLS=false', false],
  ['smtp://user:secret@127.0.0.1:2525', false],
  ['smtp://mail.example.org', false],
])('decides whether %s requires TLS', (smtpUrl, expectedResult) => {
  expect(isTlsRequired(smtpUrl)).toBe(expectedResult);
});

it('sends nothing to a server without STARTTLS when the URL requires TLS', async () => {
  const listener = await startSmtpListener();
  const mailer = createSmtpMailer({
    smtpUrl: `${listener.url}?requireTLS=true`,
    mailFrom: 'a@example.org',
  });
  onTestFinished(async () => {
    mailer.close();
    await listener.stop();
  });
  const message = { to: 'b@example.org', subject: 'A', text: 'A', html: 'A', messageId: '<a@b>' };
  await expect(mailer.sendMessage(message)).rejects.toThrow(/STARTTLS/);
  expect(listener.messages).toEqual([]);
});
