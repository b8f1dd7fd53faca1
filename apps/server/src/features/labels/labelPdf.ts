import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import {
  getDefaultLabelSheet,
  LABEL_SHEETS,
  sortInWalkingOrder,
  type Area,
  type LabelsQuery,
  type Site,
} from '@tallywalk/core';
import type { FastifyReply } from 'fastify';
import chunk from 'lodash/chunk.js';
import compact from 'lodash/compact.js';
import { setAttachmentName } from '../../http/downloads';
import type { ServerI18n } from '../../i18n';

/** Past this count, a PDF takes more than about a second. */
const LARGE_PDF_LABEL_COUNT = 150;

interface LabelJob extends Pick<LabelsQuery, 'sheet' | 'usedCount'> {
  publicUrl: string;
  site: Site;
  areas: Area[];
}

async function createLabels({ publicUrl, site, areas }: LabelJob) {
  const labels = [];
  const { default: QRCode } = await import('qrcode');
  for (const { name, code, groupName, labelToken } of sortInWalkingOrder(areas)) {
    // Encoding is synchronous, so a large site would otherwise block the event loop.
    await setImmediate();
    labels.push({
      name,
      code: code === name ? null : code,
      location: compact([groupName, site.name]).join(' · '),
      codeSvg: await QRCode.toString(`${publicUrl}/a/${labelToken}`, { type: 'svg', margin: 0 }),
    });
  }
  return labels;
}

export async function sendLabelPdf(
  reply: FastifyReply,
  i18n: ServerI18n,
  job: LabelJob,
): Promise<void> {
  const { site, areas, usedCount = 0 } = job;
  const sheet = LABEL_SHEETS[job.sheet ?? getDefaultLabelSheet(i18n.locale)];
  const title = i18n.t('server.doorLabels.title', { siteName: site.name });
  const usedPositions = Array.from({ length: usedCount % sheet.labelCount }, () => null);
  const { pdf } = await reply.server.pdfRenderer.renderPdf({
    key: `labels ${i18n.language} ${hash('sha256', JSON.stringify(job))}`,
    isLarge: areas.length > LARGE_PDF_LABEL_COUNT,
    loadDocument: async () => ({
      templateName: 'labels',
      i18n,
      files: {},
      data: {
        title,
        sheet,
        prompt: site.acceptsRequests ? i18n.t('server.doorLabels.prompt') : null,
        pages: chunk([...usedPositions, ...(await createLabels(job))], sheet.labelCount),
      },
    }),
  });
  await setAttachmentName(reply, `${title}.pdf`).type('application/pdf').send(pdf);
}
