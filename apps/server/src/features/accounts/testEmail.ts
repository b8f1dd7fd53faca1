import { createReaderI18n } from '../../i18n';
import { getOrganisation } from '../setup/setupQueries';
import { renderEmail } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { findUserRecipient } from '../users/userRecipients';

export const renderTestEmail: EmailRenderer = async ({ db, settings }, delivery) => {
  const user = await findUserRecipient(db, delivery);
  if (typeof user === 'string') return user;

  const organisation = await getOrganisation(db, delivery.orgId);
  const i18n = createReaderI18n(organisation, { readerLocale: user.locale });
  const { t } = i18n;
  return renderEmail(i18n, {
    to: user.email ?? delivery.recipientEmail,
    subject: t('server.testEmail.subject'),
    organisationName: organisation.name,
    heading: t('server.testEmail.heading'),
    blocks: [
      {
        type: 'paragraph',
        text: t('server.testEmail.text'),
      },
      {
        type: 'button',
        label: t('server.testEmail.button'),
        url: `${settings.publicUrl}/console/`,
      },
    ],
    footer: t('server.testEmail.footer', { time: i18n.formatFullTime(delivery.createdAt) }),
  });
};
