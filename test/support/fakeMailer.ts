import type { EmailMessage } from '../../apps/server/src/features/email/mailer';

/** A `Mailer` that records messages. */
export function createFakeMailer() {
  const mailer = {
    /** Accepted messages, oldest first. */
    messages: [] as EmailMessage[],
    /** Every message handed in, whether accepted or refused. */
    attempts: [] as EmailMessage[],
    maxConnectionCount: 3,
    isOffline: false,
    refusedAddresses: new Set<string>(),

    async sendMessage(message: EmailMessage) {
      mailer.attempts.push(message);
      if (mailer.isOffline) throw new Error('connect ECONNREFUSED');
      if (mailer.refusedAddresses.has(message.to)) throw new Error('550 Mailbox unavailable');
      mailer.messages.push(message);
    },
    getMessagesTo: (address: string) => mailer.messages.filter(({ to }) => to === address),
    close() {},
  };
  return mailer;
}
