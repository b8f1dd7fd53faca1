import type { Mailer } from '../../apps/server/src/features/email/mailer';

/** Its e-mails are recorded as sent, and go nowhere. */
export const DISCARDING_MAILER: Mailer = {
  maxConnectionCount: 1,
  sendMessage: async () => {},
  close() {},
};
