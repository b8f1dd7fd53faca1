import { EMAIL_RENDERERS } from '../../apps/server/src/emailRenderers';
import { sendDueDeliveries } from '../../apps/server/src/features/email/outboxWorker';

/** Sends every due delivery, in place of the worker. Returns the messages that a fake Mailer got. */
export async function sendDueEmails({ context, mailer }) {
  const startIndex = mailer.messages?.length;
  await sendDueDeliveries(context, EMAIL_RENDERERS);
  return mailer.messages?.slice(startIndex);
}

/** Returns the path of the recipient link in a score e-mail. */
export const getRecipientLinkPath = ({ text }) => /\/r\/[\w-]+/.exec(text)[0];

const omitOrderNumber = (subject) => subject.replace(/ \(#\d+\)$/, '');

/** Returns `{ [user name]: subject }` without order numbers, and fails when a user has several messages. */
export function getSubjectsByName(messages, users) {
  const entries = messages.map(({ to, subject }) => [
    users.find((user) => user.email === to)?.name ?? to,
    omitOrderNumber(subject),
  ]);
  const subjectByName = Object.fromEntries(entries);
  if (Object.keys(subjectByName).length < entries.length) {
    throw new Error(`A recipient has more than one message: ${JSON.stringify(entries)}`);
  }
  return subjectByName;
}
