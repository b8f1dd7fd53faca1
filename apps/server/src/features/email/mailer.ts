export interface EmailContent {
  /** One address, so that a refusal affects one recipient only. */
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface EmailMessage extends EmailContent {
  /** The `Message-ID` header, which is the same for every attempt of a delivery. */
  messageId: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message, and rejects otherwise. */
  sendMessage(message: EmailMessage): Promise<void>;
  close(): void;
}
