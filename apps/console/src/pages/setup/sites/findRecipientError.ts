import { emailSchema, parseRecipientList } from '@tallywalk/core';
import truncate from 'lodash/truncate.js';
import type { ConsoleTranslate } from '../../../hooks/useI18n';

export function findRecipientError(t: ConsoleTranslate, text: string): string | undefined {
  const entry = parseRecipientList(text).find((email) => !emailSchema.safeParse(email).success);
  return (
    entry && t('console.sites.dialog.invalidRecipient', { entry: truncate(entry, { length: 80 }) })
  );
}
