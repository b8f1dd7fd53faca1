import memoize from 'lodash/memoize.js';
import union from 'lodash/union.js';
import xor from 'lodash/xor.js';
import { createMessage, emailSchema, LIMITS, type Message } from '../../common';
import { getMatchKey, parseRecipientList, type Site } from '../../setup';
import type { FieldChange } from '../plans';
import { quoteCell } from '../sheets/cellText';
import type { FieldValues } from '../sheets/layout';

export type StoredSite = Pick<Site, 'id' | 'name' | 'clientName' | 'recipientEmails' | 'archived'>;

function parseRecipients(text: string) {
  const entries = parseRecipientList(text);
  const emails = entries.map((entry) => emailSchema.safeParse(entry).data ?? '');
  return { emails, invalidEntry: entries[emails.indexOf('')] };
}

/** Collects a site's client and recipients, which any of its rows can carry. */
export function createSiteFieldCollector(
  stored: StoredSite | undefined,
  resolveClient: (name: string) => string,
) {
  const parseRecipientsOnce = memoize(parseRecipients);
  let clientName: string | undefined;
  let recipientEmails: string[] | undefined;

  /** Returns the row's problem, in which case it has added nothing. */
  function addValues({ client, recipients }: FieldValues): Message | undefined {
    if (
      client &&
      clientName &&
      client !== clientName &&
      getMatchKey(client) !== getMatchKey(clientName)
    ) {
      return createMessage('common.importing.differentClient', { name: clientName });
    }
    if (recipients) {
      const { emails, invalidEntry } = parseRecipientsOnce(recipients);
      if (invalidEntry !== undefined) {
        return createMessage('common.importing.invalidEmail', quoteCell(invalidEntry));
      }
      const allEmails = union(recipientEmails, emails);
      if (allEmails.length > LIMITS.siteRecipientCount) {
        return createMessage('common.validation.tooManyRecipients', {
          maxCount: LIMITS.siteRecipientCount,
        });
      }
      if (allEmails.length > 0) recipientEmails = allEmails;
    }
    if (client) clientName ??= resolveClient(client);
    return undefined;
  }

  /**
   * Returns the fields that differ from the stored site's. With `hasSkippedRecipients` the
   * collected list is incomplete, so it extends the stored one as far as the limit allows.
   */
  function getChangedFields(hasSkippedRecipients: boolean) {
    const fields: { clientName?: string; recipientEmails?: string[] } = {};
    const changes: FieldChange[] = [];
    const storedClientName = stored?.clientName ?? '';
    const storedEmails = stored?.recipientEmails ?? [];
    if (clientName && getMatchKey(clientName) !== getMatchKey(storedClientName)) {
      fields.clientName = clientName;
      changes.push({ field: 'client', from: storedClientName, to: clientName });
    }
    const emails = hasSkippedRecipients
      ? union(storedEmails, recipientEmails).slice(0, LIMITS.siteRecipientCount)
      : recipientEmails;
    if (emails && xor(emails, storedEmails).length > 0) {
      fields.recipientEmails = emails;
      changes.push({
        field: 'recipients',
        from: storedEmails.join(', '),
        to: emails.join(', '),
      });
    }
    return { fields, changes };
  }

  return { addValues, getChangedFields };
}
