import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import deburr from 'lodash/deburr.js';
import { z } from 'zod';

const RESERVED_FILE_NAME_CHARACTERS = /[\s"*/:<>?\\|%\p{C}]+/gu;

export function createFileResponseSchema(...mediaTypes: string[]) {
  const entries = mediaTypes.map((mediaType) => [mediaType, { schema: z.unknown() }] as const);
  return { 200: { content: Object.fromEntries(entries) } };
}

export function cleanFileName(name: string): string {
  return name.replace(RESERVED_FILE_NAME_CHARACTERS, ' ');
}

export function setAttachmentName(reply: FastifyReply, name: string): FastifyReply {
  const fileName = cleanFileName(name);
  // Clients that do not read `filename*` get an ASCII name.
  const fallback = deburr(fileName).replace(/[^ -~]/gu, '_');
  return reply.header('content-disposition', createContentDisposition(fileName, { fallback }));
}
