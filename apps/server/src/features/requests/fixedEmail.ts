import { formatRequestStatus } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { getTimestamp } from '../../clock';
import { emailLinkTokens } from '../../db/schema';
import { createReaderI18n } from '../../i18n';
import { createToken, hashToken } from '../auth/tokens';
import { renderEmail } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { findAccessLoss, findOrderProgress } from './requestQueries';
import { formatLocation, getStatusPath } from './statusPage';

/** The address is unverified, so the message holds nothing that the request's sender typed. */
export const renderRequestFixedEmail: EmailRenderer = async ({ db, clock, settings }, delivery) => {
  const request = await findOrderProgress(db, delivery);
  if (request?.progress.status !== 'fixed') return 'obsolete';
  const skipReason = findAccessLoss(request);
  if (skipReason) return skipReason;
  const { organisation, language, progress, client } = request;
  const to = client ? client.email : delivery.recipientEmail;
  if (!to) return 'address_changed';
  const reader = { readerLocale: client?.locale, deviceLanguageTags: compact([language]) };
  const i18n = createReaderI18n(organisation, reader);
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
    to,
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
