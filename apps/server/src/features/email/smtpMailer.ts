import { createTransport } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import type { Settings } from '../../settings';
import type { Mailer } from './mailer';

const DEFAULT_TIMEOUT_MS = 20_000;
/** One for each message that the outbox worker has in progress, so that none waits for another. */
export const MAX_SMTP_CONNECTION_COUNT = 15;
const ENCODED_WORD_LENGTH = 52;
/** Bounds a whole message, its wait for a pooled connection included. */
const MESSAGE_TIMEOUT_MS = 120_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** A password crosses the network only over TLS, unless the URL says `requireTLS=false`. */
export function isTlsRequired(smtpUrl: string): boolean {
  const { password, hostname, searchParams } = new URL(smtpUrl);
  return (
    password !== '' &&
    !LOOPBACK_HOSTS.includes(hostname) &&
    searchParams.get('requireTLS') !== 'false'
  );
}

/**
 * A relay on the same host usually offers STARTTLS with a self-signed certificate. It is not
 * verified, unless the URL has a password or asks for TLS.
 */
function isLocalRelay(smtpUrl: string): boolean {
  const { protocol, password, hostname, searchParams } = new URL(smtpUrl);
  return (
    protocol === 'smtp:' &&
    password === '' &&
    LOOPBACK_HOSTS.includes(hostname) &&
    searchParams.get('requireTLS') !== 'true'
  );
}

/** Nodemailer leaves ASCII as it is, and readers would decode text that resembles an encoded word. */
function encodeSubject(subject: string): string {
  return subject.includes('=?') ? encodeWord(subject, 'B', ENCODED_WORD_LENGTH) : subject;
}

/** `timeoutMs` bounds each wait for the mail server: look-up, connection, greeting and reply. */
export function createSmtpMailer(
  { smtpUrl, mailFrom }: Pick<Settings, 'smtpUrl' | 'mailFrom'>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: isTlsRequired(smtpUrl),
    ...(isLocalRelay(smtpUrl) && { tls: { rejectUnauthorized: false } }),
    pool: true,
    maxConnections: MAX_SMTP_CONNECTION_COUNT,
    // One requeue covers a pooled connection that the server has closed; the outbox does the rest.
    maxRequeues: 1,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    async sendMessage({ to, subject, ...message }) {
      await transport.sendMail({
        ...message,
        subject: encodeSubject(subject),
        from: mailFrom,
        // An address object is never parsed as a list of addresses.
        to: { name: '', address: to },
        signal: AbortSignal.timeout(MESSAGE_TIMEOUT_MS),
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
    close: () => transport.close(),
  };
}
