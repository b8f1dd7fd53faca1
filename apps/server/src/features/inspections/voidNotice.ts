import { and, eq, isNull, sql } from 'drizzle-orm';
import { createRecipientScope } from '../../access/accessScope';
import type { Clock } from '../../clock';
import type { Queryable, Transaction } from '../../db/database';
import { emailDeliveries, summaryEntries } from '../../db/schema';
import { renderEmail } from '../email/layout';
import { queueEmails, skipDeliveries, type EmailRenderer } from '../email/outbox';
import { findRecipientLocale } from '../email/recipientLocale';
import { findSkipReason } from '../email/recipientState';
import { lockScoreDeliveries } from '../email/scoreDeliveries';
import { deleteUnsentEntries, DISPATCHED_CONDITION } from '../email/summaryEntries';
import { loadInspectionView, type InspectionView } from './inspectionView';
import { createRecipientLinks } from './recipientLinks';

/** Returns the addresses that were sent an inspection, as a score or in a summary. */
async function listEmailedAddresses(db: Queryable, orgId: string, inspectionId: string) {
  const { rows } = await db.execute<{ email: string }>(sql`
    select recipient_email as email from email_deliveries
    where (org_id, inspection_id, kind) = (${orgId}, ${inspectionId}, 'score') and ${DISPATCHED_CONDITION}
    union
    select entry.recipient_email from summary_entries entry
    join email_deliveries on email_deliveries.id = entry.delivery_id
    where (entry.org_id, entry.inspection_id) = (${orgId}, ${inspectionId}) and ${DISPATCHED_CONDITION}`);
  return rows.map((row) => row.email);
}

/** Ends the unsent e-mails of an inspection that `transaction` voids, and tells those who have it. */
export async function withdrawScore(
  transaction: Transaction,
  clock: Clock,
  orgId: string,
  inspectionId: string,
): Promise<void> {
  const matchInspection = (table: typeof emailDeliveries | typeof summaryEntries) =>
    and(eq(table.orgId, orgId), eq(table.inspectionId, inspectionId));
  await lockScoreDeliveries(transaction, orgId);
  // A worker skips locked rows, so no queued summary is rendered before the void commits.
  await transaction.execute(sql`
    select from email_deliveries
    where id in (select delivery_id from summary_entries where ${matchInspection(summaryEntries)})
    for update`);
  await skipDeliveries(
    transaction,
    and(matchInspection(emailDeliveries), isNull(emailDeliveries.leaseId)),
    'obsolete',
  );
  await deleteUnsentEntries(transaction, matchInspection(summaryEntries));
  const addresses = await listEmailedAddresses(transaction, orgId, inspectionId);
  await queueEmails(
    transaction,
    clock,
    addresses.map((recipientEmail) => ({
      orgId,
      kind: 'void_notice',
      recipientEmail,
      inspectionId,
    })),
  );
}

/** Words a withdrawal for the notice and the recipient's page. It leaves the score out. */
export function describeWithdrawal(view: InspectionView) {
  const { i18n, organisationName, voiding } = view;
  if (!voiding) return null;
  const { t, formatFullTime } = i18n;
  const fields: [label: string, value: string][] = [
    [t('server.voidNotice.reason'), voiding.reason],
    [t('server.voidNotice.withdrawn'), formatFullTime(voiding.voidedAt)],
    [t('server.voidNotice.withdrawnBy'), voiding.authorName],
    [t('server.inspectionReport.fields.inspection'), view.templateName],
    [t('server.inspectionReport.fields.submitted'), formatFullTime(view.submittedAt)],
  ];
  return {
    i18n,
    organisationName,
    location: view.locationName,
    title: t('server.voidNotice.title'),
    text: t('server.voidNotice.text', { organisationName }),
    fields,
  };
}

export type Withdrawal = NonNullable<ReturnType<typeof describeWithdrawal>>;

export const renderVoidNotice: EmailRenderer = async (context, delivery) => {
  const { db } = context;
  const { orgId, inspectionId } = delivery;
  // The mode `none` stops a correction only where the recipient chose it.
  const skipReason = await findSkipReason(db, delivery.id, { isUnsubscribed: true });
  if (skipReason) return skipReason;
  const reader = { readerLocale: await findRecipientLocale(db, delivery) };
  const scope = createRecipientScope(orgId);
  const view = inspectionId && (await loadInspectionView(db, scope, inspectionId, reader));
  const withdrawal = view && describeWithdrawal(view);
  if (!withdrawal) return 'obsolete';

  const { i18n, organisationName, location, title, text, fields } = withdrawal;
  const { preferencesUrl } = await createRecipientLinks(context, delivery);
  return renderEmail(i18n, {
    to: delivery.recipientEmail,
    subject: i18n.t('server.voidNotice.subject', { location }),
    organisationName,
    heading: location,
    blocks: [
      { type: 'banner', tone: 'warning', title, text },
      { type: 'paragraph', text: i18n.t('server.voidNotice.advice') },
      { type: 'fields', fields },
    ],
    footer: i18n.t('server.voidNotice.footer'),
    preferencesUrl,
  });
};
