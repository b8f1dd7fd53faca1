import { EMAIL_RENDERERS } from '../../apps/server/src/emailRenderers';
import { sendDeliveryBatch } from '../../apps/server/src/features/email/deliveryBatch';

/** Sends every due delivery, in place of the worker. Returns the messages that a fake Mailer got. */
export async function sendDueEmails({ context, mailer }) {
  const startIndex = mailer.messages?.length;
  while (await sendDeliveryBatch(context, EMAIL_RENDERERS));
  return mailer.messages?.slice(startIndex);
}

/** Returns `{ [user name]: subject }`, and fails when a user has several messages. */
export function getSubjectsByName(messages, users) {
  const entries = messages.map(({ to, subject }) => [
    users.find((user) => user.email === to)?.name ?? to,
    subject,
  ]);
  const subjectByName = Object.fromEntries(entries);
  if (Object.keys(subjectByName).length < entries.length) {
    throw new Error(`A recipient has more than one message: ${JSON.stringify(entries)}`);
  }
  return subjectByName;
}
