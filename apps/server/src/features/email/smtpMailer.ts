import { isIPv4 } from 'node:net';
import { MINUTE_MS } from '@tallywalk/core';
import once from 'lodash/once.js';
import type { Transporter } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import type { Settings } from '../../settings';
import { MailThrottleError, type Mailer } from './mailer';
import { isThrottlingReply, type SmtpError } from './smtpReplies';

/** Microsoft 365 takes no more than this from one mailbox. */
const DEFAULT_CONNECTION_COUNT = 3;
const CONNECTION_TIMEOUT_MS = 30_000;
/** RFC 5321, 4.5.3.2.6. Giving up sooner on the reply to a body repeats a message that arrives. */
const REPLY_TIMEOUT_MS = 10 * MINUTE_MS;
/** Bounds a whole message, against a server that keeps sending parts of a reply. */
const MESSAGE_TIMEOUT_MS = 15 * MINUTE_MS;
const ENCODED_WORD_LENGTH = 52;
// Exchange needs its own header. Its value `All` would suppress bounces too.
const AUTO_REPLY_HEADERS = {
  'Auto-Submitted': 'auto-generated',
  'X-Auto-Response-Suppress': 'OOF, AutoReply',
};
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

/** Returns the EHLO argument: the public host name, or an RFC 5321 address literal. */
function getGreetingName(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  return isIPv4(hostname) ? `[${hostname}]` : hostname.replace('[', '[IPv6:');
}

export function createSmtpMailer(
  { smtpUrl, mailFrom, publicUrl }: Pick<Settings, 'smtpUrl' | 'mailFrom' | 'publicUrl'>,
  { connectionTimeoutMs = CONNECTION_TIMEOUT_MS, replyTimeoutMs = REPLY_TIMEOUT_MS } = {},
): Mailer {
  const { searchParams } = new URL(smtpUrl);
  const maxConnectionCount = Number(searchParams.get('maxConnections') ?? DEFAULT_CONNECTION_COUNT);
  const transportOptions = {
    url: smtpUrl,
    name: searchParams.get('name') ?? getGreetingName(publicUrl),
    requireTLS: isTlsRequired(smtpUrl),
    ...(isLocalRelay(smtpUrl) && { tls: { rejectUnauthorized: false } }),
    pool: true,
    maxConnections: maxConnectionCount,
    // One requeue covers a pooled connection that the server has closed; the outbox does the rest.
    maxRequeues: 1,
    dnsTimeout: connectionTimeoutMs,
    connectionTimeout: connectionTimeoutMs,
    greetingTimeout: connectionTimeoutMs,
    socketTimeout: replyTimeoutMs,
    disableFileAccess: true,
    disableUrlAccess: true,
  };
  let transport: Transporter | undefined;
  // Loaded at the first message, so that it does not delay the start.
  const loadTransport = once(async () => {
    const { createTransport } = await import('nodemailer');
    transport = createTransport(transportOptions);
    return transport;
  });

  return {
    maxConnectionCount,
    async sendMessage({ to, subject, ...message }) {
      await (
        await loadTransport()
      )
        .sendMail({
          ...message,
          subject: encodeSubject(subject),
          from: mailFrom,
          // An address object is never parsed as a list of addresses.
          to: { name: '', address: to },
          signal: AbortSignal.timeout(MESSAGE_TIMEOUT_MS),
          headers: { ...AUTO_REPLY_HEADERS, ...message.headers },
        })
        .catch((error: SmtpError) => {
          throw isThrottlingReply(error) ? new MailThrottleError(error.message) : error;
        });
    },
    close: () => transport?.close(),
  };
}
