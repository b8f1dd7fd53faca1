import { EventEmitter, once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { EmailMessage } from '../../apps/server/src/features/email/mailer';

const WAIT_TIMEOUT_MS = 30_000;

/** The settings of `createSmtpMailer`, other than `smtpUrl`. */
export const SENDER_SETTINGS = {
  mailFrom: 'Tallywalk <tallywalk@example.org>',
  publicUrl: 'https://tallywalk.example.org',
};

export interface ReceivedMessage extends EmailMessage {
  parsed: ParsedMail;
}

/** Starts a real SMTP server on an ephemeral loopback port. */
export async function startSmtpListener(options: SMTPServerOptions = {}) {
  const messages: ReceivedMessage[] = [];
  const refusedAddresses = new Set<string>();
  const emitter = new EventEmitter().setMaxListeners(0);
  let server: SMTPServer | undefined;
  let port = 0;

  /** After `stop`, listens on the same port again. */
  async function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo({ address }, _session, callback) {
        callback(refusedAddresses.has(address) ? new Error('Mailbox unavailable') : undefined);
      },
      onData(stream, session, callback) {
        simpleParser(stream, { skipTextToHtml: true, skipImageLinks: true }).then((parsed) => {
          messages.push({
            to: session.envelope.rcptTo.map(({ address }) => address).join(', '),
            subject: parsed.subject ?? '',
            text: parsed.text ?? '',
            html: parsed.html || '',
            messageId: parsed.messageId ?? '',
            parsed,
          });
          callback();
          emitter.emit('message');
        }, callback);
      },
      ...options,
    });
    // A client process that is killed resets its connections, which is not a listener failure.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = (server.server.address() as AddressInfo).port;
  }

  async function stop() {
    const runningServer = server;
    server = undefined;
    if (runningServer) await new Promise<void>((resolve) => runningServer.close(resolve));
  }

  /** Resolves with the first message, past or future, that matches `predicate`. */
  async function waitForMessage(predicate: (message: ReceivedMessage) => boolean) {
    const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
    for (;;) {
      const message = messages.find(predicate);
      if (message) return message;
      await once(emitter, 'message', { signal });
    }
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    refusedAddresses,
    getMessagesTo: (address: string) => messages.filter(({ to }) => to === address),
    waitForMessage,
    start,
    stop,
  };
}

/** Starts a listener that accepts connections, writes `greeting` and then never replies. */
export async function startUnresponsiveListener(greeting = '') {
  const server = createServer((socket) =>
    socket
      .on('error', () => {})
      .resume()
      .write(greeting),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    waitForConnection: () => once(server, 'connection'),
    stop: () => void server.close(),
  };
}
