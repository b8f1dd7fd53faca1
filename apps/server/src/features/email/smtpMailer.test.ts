import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished, vi } from 'vitest';
import { SENDER_SETTINGS, startSmtpListener } from '../../../../../test/support/smtpListener';
import { createSmtpMailer, isTlsRequired } from './smtpMailer';

it.each([
  ['smtp://user:secret@mail.example.org:587', true],
  ['smtp://user:secret@mail.example.org:587?requireTLS=false', false],
  ['smtp://user:secret@127.0.0.1:2525', false],
  ['smtp://mail.example.org', false],
])('decides whether %s requires TLS', (smtpUrl, expectedResult) => {
  expect(isTlsRequired(smtpUrl)).toBe(expectedResult);
});

async function startListener(options = {}) {
  const listener = await startSmtpListener(options);
  onTestFinished(listener.stop);
  return listener;
}

function sendMessage(smtpUrl, settings = {}) {
  const mailer = createSmtpMailer({ smtpUrl, ...SENDER_SETTINGS, ...settings });
  const message = { to: 'b@example.org', subject: 'A', text: 'A', html: 'A', messageId: '<a@b>' };
  return mailer.sendMessage(message).finally(mailer.close);
}

it('sends nothing to a server without STARTTLS when the URL requires TLS', async () => {
  const { url, messages } = await startListener();
  await expect(sendMessage(`${url}?requireTLS=true`)).rejects.toThrow(/STARTTLS/);
  expect(messages).toEqual([]);
});

it('accepts an untrusted certificate only from a local relay that gets no password', async () => {
  const { url, messages } = await startListener({ disabledCommands: ['AUTH'] });
  for (const smtpUrl of [`${url}?requireTLS=true`, url.replace('//', `//user:${randomUUID()}@`)]) {
    await expect(sendMessage(smtpUrl)).rejects.toThrow(/certificate/);
  }
  await sendMessage(url);
  expect(messages).toHaveLength(1);
});

it('authenticates after STARTTLS, with the percent-decoded credentials', async () => {
  const credentials = { username: 'me@example.org', password: `${randomUUID()}@:/%#?` };
  const onAuth = vi.fn((_auth, session, callback) => callback(null, { user: session.secure }));
  const { url, messages } = await startListener({ disabledCommands: [], onAuth });
  const userInfo = Object.values(credentials).map(encodeURIComponent).join(':');
  await sendMessage(`${url.replace('//', `//${userInfo}@`)}?tls.rejectUnauthorized=false`);
  expect(onAuth.mock.calls[0][0]).toMatchObject(credentials);
  expect(messages).toHaveLength(1);
});

it.each([
  ['https://tallywalk.example.org:8443', '', 'tallywalk.example.org'],
  ['https://tallywalk.example.org', '?name=out.example.org', 'out.example.org'],
  ['http://192.0.2.7:3000', '', '[192.0.2.7]'],
  ['http://[2001:db8::7]', '', '[ipv6:2001:db8::7]'],
])(
  'greets for the public URL %s and the query "%s" with %s',
  async (publicUrl, query, expectedName) => {
    const onMailFrom = vi.fn((_address, _session, callback) => callback());
    const { url } = await startListener({ onMailFrom });
    await sendMessage(url + query, { publicUrl });
    expect(onMailFrom.mock.calls[0][1].hostNameAppearsAs).toBe(expectedName);
  },
);

it('suppresses automatic replies, also those of Exchange', async () => {
  const { url, messages } = await startListener();
  await sendMessage(url);
  expect(Object.fromEntries(messages[0].parsed.headers)).toMatchObject({
    'auto-submitted': 'auto-generated',
    'x-auto-response-suppress': 'OOF, AutoReply',
  });
});
