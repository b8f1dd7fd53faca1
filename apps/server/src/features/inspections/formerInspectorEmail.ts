import { formatResult, formatScore } from '@tallywalk/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { findAdminRecipient } from '../users/userRecipients';
import { renderEmail } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { listInspectionSummaries } from './inspectionQueries';
import { loadInspectionView } from './inspectionView';

/** Selects, for `buildDeliveryInsert`, each admin for each inspection in `source`, if `condition` holds. */
export function selectFormerInspectorDeliveries(source: SQL, condition: SQLWrapper): SQL {
  return sql`
    select org_id, 'former_inspector', email, users.id, inspections.id
    from ${source} as inspections join users using (org_id)
    where ${condition} and role = 'admin' and deactivated_at is null and email is not null`;
}

/** Tells an admin of an inspection from a user who is deactivated, or whose role has changed. */
export const renderFormerInspectorEmail: EmailRenderer = async ({ db, settings }, delivery) => {
  const { orgId, inspectionId } = delivery;
  const recipient = await findAdminRecipient(db, delivery);
  if (typeof recipient === 'string') return recipient;
  const scope = { ...recipient, orgId };
  const reader = { readerLocale: recipient.locale };
  const view = inspectionId && (await loadInspectionView(db, scope, inspectionId, reader));
  if (!view || view.voiding) return 'obsolete';

  const [summary] = await listInspectionSummaries(db, scope, [view.id]);
  const scoreState = summary?.isScoreWithheld ? 'withheld' : 'released';
  const { i18n, evaluation, passed, locationName } = view;
  const { t } = i18n;
  const title = t(`server.formerInspectorEmail.${scoreState}.title`);
  return renderEmail(i18n, {
    to: recipient.email,
    subject: `${title}: ${locationName}`,
    organisationName: view.organisationName,
    heading: locationName,
    blocks: [
      {
        type: 'banner',
        tone: 'warning',
        title,
        text: t(`server.formerInspectorEmail.${scoreState}.text`, { name: view.inspectorLabel }),
      },
      {
        type: 'button',
        label: t('server.formerInspectorEmail.button'),
        url: `${settings.publicUrl}/console/inspections/${view.id}`,
      },
      {
        type: 'fields',
        fields: [
          [
            t('server.formerInspectorEmail.score'),
            `${formatResult(i18n, { ...evaluation, passed })} ${formatScore(view.scorePercent)}`,
          ],
          [t('server.formerInspectorEmail.template'), view.templateName],
          [t('server.formerInspectorEmail.submitted'), i18n.formatFullTime(view.submittedAt)],
        ],
      },
      {
        type: 'paragraph',
        text: t('server.formerInspectorEmail.signOutHint'),
      },
    ],
    footer: t('server.formerInspectorEmail.footer'),
  });
};
