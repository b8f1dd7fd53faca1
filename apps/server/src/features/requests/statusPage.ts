import {
  formatRequestStatus,
  RECIPIENT_LINK_DAY_COUNT,
  type RequestProgress,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { html } from '../../html';
import type { ServerI18n } from '../../i18n';
import type { RequestPage } from './pageSender';

const TONE_BY_STATUS = {
  received: 'primary',
  being_fixed: 'warning',
  fixed: 'success',
  cancelled: 'neutral',
};

export function getStatusPath(token: string): string {
  return `/s/${token}`;
}

export function formatLocation({ areaName, siteName }: RequestProgress): string {
  return compact([areaName, siteName]).join(', ');
}

export function createStatusPage(
  i18n: ServerI18n,
  progress: RequestProgress,
  { publicUrl, token }: { publicUrl: string; token: string },
): RequestPage {
  const { t } = i18n;
  const { number, status, description, photoIds } = progress;
  const path = getStatusPath(token);
  const title = t('common.requests.title', { number });
  const photoLinks = photoIds.map(
    (id, index) =>
      html`<a href="${path}/photos/${id}">
        <img
          src="${path}/photos/${id}?size=thumbnail"
          alt="${t('server.requestPages.photo', { photoNumber: index + 1 })}"
        />
      </a>`,
  );
  const content = html`<section class="card">
    <div>
      <h1>${title}</h1>
      <p class="muted" dir="auto">${formatLocation(progress)}</p>
    </div>
    <p class="progress ${TONE_BY_STATUS[status]}" role="status">
      <strong>${formatRequestStatus(i18n, progress)}</strong>
      ${t(`server.requestPages.explanations.${status}`)}
    </p>
    ${
      photoLinks.length > 0 &&
      html`<div>
        <h2>${t('common.requests.afterPhotos')}</h2>
        <div class="photos">${photoLinks}</div>
      </div>`
    }
    <div>
      ${
        description !== '' &&
        html`<h2>${t('server.requestPages.sentText')}</h2>
          <p class="note" dir="auto">${description}</p>`
      }
      <p class="caption">
        ${t('common.requests.sentAt', { time: i18n.formatDateTime(progress.createdAt) })}
      </p>
    </div>
    ${
      (status === 'received' || status === 'being_fixed') &&
      html`<div>
        <h2>${t('server.requestPages.keepLink')}</h2>
        <a class="link caption" href="${path}">${publicUrl + path}</a>
      </div>`
    }
  </section>`;
  const footer = t('server.requestPages.footer', { dayCount: RECIPIENT_LINK_DAY_COUNT });
  return { i18n, title, content, footer };
}
