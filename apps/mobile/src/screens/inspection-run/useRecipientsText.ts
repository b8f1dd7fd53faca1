import type { Translate } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import partition from 'lodash/partition.js';
import { useHasSite, useI18n, useSetup } from '../../hooks';
import { listDraftRecipients } from '../../store/draftRules';
import type { Draft } from '../../store/draftsState';

const LISTED_RECIPIENT_COUNT = 3;

function describeRecipients(
  t: Translate<'phone'>,
  messageName: 'recipients' | 'summaryRecipients',
  recipients: readonly { email: string }[],
): string | null {
  if (recipients.length === 0) return null;
  const emails = recipients
    .slice(0, LISTED_RECIPIENT_COUNT)
    .map(({ email }) => email)
    .join(', ');
  const count = recipients.length - LISTED_RECIPIENT_COUNT;
  return count > 0
    ? t(`phone.inspectionRun.${messageName}AndOthers`, { emails, count })
    : t(`phone.inspectionRun.${messageName}`, { emails });
}

/** Says who would get the draft's score, and when. */
export function useRecipientsText(draft: Draft): string {
  const { t } = useI18n();
  const site = useSetup((state) => state.siteById.get(draft.siteId));
  const hasSite = useHasSite(draft.siteId);
  if (draft.template.isInternal) return t('common.internalUse.notice');
  if (!hasSite) return t('phone.access.formerSiteDraft');
  if (!site?.recipientEmails.length) return t('phone.inspectionRun.noRecipients');
  const [summaryRecipients, recipients] = partition(
    listDraftRecipients(draft, site),
    'isInSummary',
  );
  const sentences = compact([
    describeRecipients(t, 'recipients', recipients),
    describeRecipients(t, 'summaryRecipients', summaryRecipients),
  ]);
  return sentences.join(' ') || t('phone.inspectionRun.noneEmailed');
}
