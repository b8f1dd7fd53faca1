import { formatFullTime } from '@tallywalk/core';
import { getOrganisation } from '../setup/setupQueries';
import { renderEmail } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { getUserRow } from './userQueries';

export const renderTestEmail: EmailRenderer = async ({ db, settings }, delivery) => {
  if (delivery.userId === null) return 'obsolete';
  const user = await getUserRow(db, { orgId: delivery.orgId, id: delivery.userId });
  if (user.deactivatedAt !== null) return 'user_deactivated';

  const organisation = await getOrganisation(db, delivery.orgId);
  return renderEmail({
    to: user.email ?? delivery.recipientEmail,
    subject: 'Test e-mail from Tallywalk',
    organisationName: organisation.name,
    heading: 'E-mail is working',
    blocks: [
      {
        type: 'paragraph',
        text: 'Scores, work orders and escalations are sent the same way as this message. Use the button to check that links work too.',
      },
      { type: 'button', label: 'Open the console', url: `${settings.publicUrl}/console/` },
    ],
    footer: `You asked for this test on ${formatFullTime(delivery.createdAt, organisation.timeZone)}.`,
  });
};
