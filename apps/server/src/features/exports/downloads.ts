import { getCalendarDay, truncateText } from '@tallywalk/core';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import deburr from 'lodash/deburr.js';
import { z } from 'zod';
import type { InspectionView } from '../inspections/inspectionView';
import type { PdfRenderer } from './pdfRenderer';

declare module 'fastify' {
  interface FastifyInstance {
    /** Added by `registerExportRoutes`. */
    pdfRenderer: PdfRenderer;
  }
}

const MAX_FILE_NAME_PART_LENGTH = 28;
const RESERVED_FILE_NAME_CHARACTERS = /[\s"*/:<>?\\|%\p{C}]+/gu;

export function createFileResponseSchema(mediaType: string) {
  return { 200: { content: { [mediaType]: { schema: z.unknown() } } } };
}

export function setAttachmentName(reply: FastifyReply, fileName: string): FastifyReply {
  // Clients that do not read `filename*` get an ASCII name.
  const fallback = deburr(fileName).replace(/[^ -~]/gu, '_');
  return reply.header('content-disposition', createContentDisposition(fileName, { fallback }));
}

export async function sendInspectionPdf(reply: FastifyReply, view: InspectionView): Promise<void> {
  const pdf = await reply.server.pdfRenderer.renderInspection(view);
  const names = [view.siteName, view.areaLabel].map((name) =>
    truncateText(name, MAX_FILE_NAME_PART_LENGTH),
  );
  const baseName = ['Inspection', ...names, getCalendarDay(view.submittedAt, view.timeZone)]
    .join(' ')
    .replace(RESERVED_FILE_NAME_CHARACTERS, ' ');
  await setAttachmentName(reply, `${baseName}.pdf`).type('application/pdf').send(pdf);
}
