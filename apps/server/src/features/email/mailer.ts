export interface EmailContent {
  /** One address, so that a refusal affects one recipient only. */
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
  headers?: Record<string, string>;
}

export interface EmailMessage extends EmailContent {
  /** The `Message-ID` header, which is the same for every attempt of a delivery. */
  messageId: string;
}

/** The mail server asks this sender to slow down. The message itself was not refused. */
export class MailThrottleError extends Error {
  override readonly name = 'MailThrottleError';
}

export interface Mailer {
  /** How many messages may be in progress at once. */
  maxConnectionCount: number;
  /** Resolves once the mail server has accepted the message, and rejects otherwise. */
  sendMessage(message: EmailMessage): Promise<void>;
  close(): void;
}
