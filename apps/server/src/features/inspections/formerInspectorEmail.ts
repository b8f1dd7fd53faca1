import { formatBand, formatFullTime, formatScore } from '@tallywalk/core';
import { findAdminRecipient } from '../accounts/adminRecipients';
import { renderEmail } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { listInspectionSummaries } from './inspectionQueries';
import { loadInspectionView } from './inspectionView';

const WITHHELD_TEXT = {
  title: 'Score waiting for you',
  advice:
    'It is dated after they lost that right, so its score has gone to nobody. Check it, and send the score if it is genuine.',
};
const RELEASED_TEXT = {
  title: 'From a former inspector',
  advice: 'Its score goes to the site’s recipients as usual.',
};

/** Tells an admin of an inspection from a user who is deactivated, or whose role has changed. */
export const renderFormerInspectorEmail: EmailRenderer = async ({ db, settings }, delivery) => {
  const { orgId, inspectionId } = delivery;
  const recipient = await findAdminRecipient(db, delivery);
  if (typeof recipient === 'string') return recipient;
  const scope = { ...recipient, orgId };
  const view = inspectionId && (await loadInspectionView(db, scope, inspectionId));
  if (!view) return 'obsolete';

  const [summary] = await listInspectionSummaries(db, scope, [view.id]);
  const { title, advice } = summary?.isScoreWithheld ? WITHHELD_TEXT : RELEASED_TEXT;
  const locationName = `${view.areaLabel}, ${view.siteName}`;
  return renderEmail({
    to: recipient.email,
    subject: `${title}: ${locationName}`,
    organisationName: view.organisationName,
    heading: locationName,
    blocks: [
      {
        type: 'banner',
        tone: 'warning',
        title,
        text: `This inspection has arrived from ${view.inspectorLabel}, who may no longer inspect. ${advice}`,
      },
      {
        type: 'button',
        label: 'Open the inspection',
        url: `${settings.publicUrl}/console/inspections/${view.id}`,
      },
      {
        type: 'fields',
        fields: [
          ['Score', `${formatBand(view.passed)} ${formatScore(view.scorePercent)}`],
          ['Template', view.templateName],
          ['Submitted', formatFullTime(view.submittedAt, view.timeZone)],
        ],
      },
      {
        type: 'paragraph',
        text: 'To stop a deactivated user’s phone from sending more, choose Sign out everywhere under Users.',
      },
    ],
    footer: 'You get this e-mail because you are an admin.',
  });
};
