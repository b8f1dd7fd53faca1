import { formatRequestStatus } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { getTimestamp } from '../../clock';
import { emailLinkTokens } from '../../db/schema';
import { createReaderI18n } from '../../i18n';
import { createToken, hashToken } from '../auth/tokens';
import { renderEmail } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { findOrderProgress } from './requestQueries';
import { formatLocation, getStatusPath } from './statusPage';

/** The address is unverified, so the message holds nothing that the request's sender typed. */
export const renderRequestFixedEmail: EmailRenderer = async ({ db, clock, settings }, delivery) => {
  const request = await findOrderProgress(db, delivery);
  if (request?.progress.status !== 'fixed') return 'obsolete';
  const { organisation, language, progress } = request;
  const i18n = createReaderI18n(organisation, { deviceLanguageTags: compact([language]) });
  const { t } = i18n;
  const token = createToken();
  await db.insert(emailLinkTokens).values({
    tokenHash: hashToken(token),
    orgId: delivery.orgId,
    deliveryId: delivery.id,
    createdAt: getTimestamp(clock),
  });
  const params = { number: progress.number, location: formatLocation(progress) };
  return renderEmail(i18n, {
    to: delivery.recipientEmail,
    subject: t('server.requestEmail.subject', params),
    organisationName: organisation.name,
    heading: t('common.requests.title', params),
    blocks: [
      {
        type: 'banner',
        tone: 'success',
        title: formatRequestStatus(i18n, progress),
        text: t('server.requestPages.explanations.fixed'),
      },
      {
        type: 'button',
        label: t('server.requestEmail.button'),
        url: settings.publicUrl + getStatusPath(token),
      },
      {
        type: 'fields',
        fields: [
          [t('server.workOrderEmail.fields.location'), params.location],
          [t('server.requestEmail.requested'), i18n.formatFullTime(progress.createdAt)],
        ],
      },
    ],
    footer: t('server.requestEmail.footer'),
  });
};
