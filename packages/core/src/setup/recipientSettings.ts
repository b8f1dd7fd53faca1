import keyBy from 'lodash/keyBy.js';
import type { Locale } from '../common';
import type { DeliveryMode, RecipientSetting, RecipientSettingWrite } from './recipientSchemas';

export interface SiteRecipients {
  recipientEmails: readonly string[];
  recipientSettings: readonly RecipientSetting[];
}

/** What the owner of an address has chosen for all of an organisation's sites. */
export interface RecipientChoice {
  deliveryMode: DeliveryMode | null;
  declinesMonthlyReport: boolean;
  locale: Locale | null;
}

/** An unsubscribe and a declined review override `write`. A recipient's other choices do not. */
function createSetting(write: RecipientSettingWrite, choice?: RecipientChoice): RecipientSetting {
  return {
    email: write.email,
    deliveryMode: write.deliveryMode ?? 'immediate',
    receivesMonthlyReport: write.receivesMonthlyReport ?? false,
    locale: write.locale ?? null,
    ...(choice?.deliveryMode === 'none' && { deliveryMode: 'none', isUnsubscribed: true }),
    ...(choice?.declinesMonthlyReport && {
      receivesMonthlyReport: false,
      declinesMonthlyReport: true,
    }),
  };
}

/** Returns a setting for each address, with the defaults for those that have none stored. */
export function listRecipientSettings(site: SiteRecipients): RecipientSetting[] {
  const settingByEmail = keyBy(site.recipientSettings, 'email');
  return site.recipientEmails.map((email) => settingByEmail[email] ?? createSetting({ email }));
}

/**
 * Returns the `recipientSettings` to store. It drops the entries of addresses outside
 * `recipientEmails`, and starts an address with no entry from its owner's choice.
 */
export function mergeRecipientSettings(
  storedSettings: readonly RecipientSetting[],
  write: {
    recipientEmails: readonly string[];
    recipientSettings?: readonly RecipientSettingWrite[] | null;
  },
  findChoice: (email: string) => RecipientChoice | undefined,
): RecipientSetting[] {
  const { recipientEmails, recipientSettings = storedSettings } = write;
  const storedByEmail = keyBy(storedSettings, 'email');
  const writeByEmail = keyBy(recipientSettings, 'email');
  return recipientEmails.flatMap((email) => {
    const choice = findChoice(email);
    const entry = writeByEmail[email] && { ...storedByEmail[email], ...writeByEmail[email] };
    // `email` is last, because a stored `choice` can have the address in another encoding.
    return entry || choice ? createSetting({ ...choice, ...entry, email }, choice) : [];
  });
}
