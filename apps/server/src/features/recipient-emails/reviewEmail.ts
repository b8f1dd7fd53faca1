import { createReaderI18n } from '../../i18n';
import { renderEmail } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { findRecipientLocale } from '../email/recipientLocale';
import { createRecipientLinks } from '../inspections/recipientLinks';
import { renderReviewPdf } from '../review/reviewPdf';
import { getOrganisation } from '../setup/setupQueries';
import { listReviewedSites } from './reviewedSites';

/** Repeats the summary and the figures of the attached PDF's first page. */
export const renderReviewEmail: EmailRenderer = async (context, delivery) => {
  const { db } = context;
  const { orgId, recipientEmail, reviewRange } = delivery;
  if (!reviewRange) return 'unsubscribed';
  const sites = await listReviewedSites(db, orgId, reviewRange, recipientEmail);
  if (!sites.some((site) => site.isReviewDue)) return 'unsubscribed';

  const organisation = await getOrganisation(db, orgId);
  const organisationName = organisation.name;
  const readerLocale = await findRecipientLocale(db, delivery);
  const i18n = createReaderI18n(organisation, { readerLocale });
  const { t } = i18n;
  const siteIds = sites.map(({ id }) => id);
  const { fileName, pdf, document } = await renderReviewPdf(context, {
    orgId,
    siteIds,
    range: reviewRange,
    i18n,
  });
  const { preferencesUrl } = await createRecipientLinks(context, delivery);
  const subject = t('server.reviewEmail.subject', {
    location: document.scopeName,
    period: i18n.formatPeriod(reviewRange),
  });
  const content = renderEmail(i18n, {
    to: recipientEmail,
    subject,
    organisationName,
    heading: document.scopeName,
    blocks: [
      { type: 'banner', tone: 'primary', title: document.overline, text: document.summary },
      {
        type: 'list',
        title: t('server.reviewEmail.figures'),
        valueColour: 'text',
        items: document.tiles.map(({ label, value, captions }) => ({
          label,
          value,
          text: captions.join(' · '),
        })),
      },
      { type: 'paragraph', text: t('server.reviewEmail.attachment') },
    ],
    footer: t('server.reviewEmail.footer', { organisationName }),
    preferencesUrl,
  });
  return {
    ...content,
    attachments: [{ filename: fileName, contentType: 'application/pdf', content: pdf }],
  };
};
