import { ApiError, LOCALE_SETTINGS, PALETTE, type I18n } from '@tallywalk/core';
import pLimit from 'p-limit';
import { FONT_FAMILIES } from './pdfFonts';
import { createTypstProcess, type TypstTask } from './typstProcess';

declare module 'fastify' {
  interface FastifyInstance {
    pdfRenderer: PdfRenderer;
  }
}

export type PdfRenderer = ReturnType<typeof createPdfRenderer>;

const MAX_PENDING_COUNT = 50;
const PROCESS_IDLE_TIMEOUT_MS = 60_000;

export interface PdfDocument<Data = object> extends Pick<TypstTask, 'templateName' | 'files'> {
  /** Gives the language and the paper size. */
  i18n: I18n<'server'>;
  /** The template reads this as `data`. */
  data: Data;
}

interface PdfRequest<Data> {
  /** Concurrent requests with one key share a render, so it names all that the content depends on. */
  key: string;
  /** Large PDFs have their own queue, so that they do not delay the others. */
  isLarge: boolean;
  /** Called when the request is first in its queue, so that a waiting one holds no photos. */
  loadDocument: () => Promise<PdfDocument<Data>>;
}

interface RenderedPdf<Data> {
  pdf: Buffer;
  data: Data;
}

/** A font has no glyph for a control character. */
function replaceControlCharacters(_key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return value.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(/(?!\n)\p{Cc}/gu, ' ');
}

function createTypstTask({ templateName, files, i18n, data }: PdfDocument): TypstTask {
  const settings = {
    language: i18n.language,
    paperSize: LOCALE_SETTINGS[i18n.locale].paperSize,
    pageNumberFormat: i18n.t('server.pdf.pageNumber', { pageNumber: '%1', pageCount: '%2' }),
    fontFamilies: FONT_FAMILIES,
    palette: PALETTE,
  };
  const inputJson = JSON.stringify({ settings, data }, replaceControlCharacters);
  return { templateName, files, inputJson };
}

/** Each of the two queues renders one PDF at a time. */
export function createPdfRenderer() {
  const pendingByKey = new Map<string, Promise<RenderedPdf<object>>>();
  const smallQueue = { runExclusively: pLimit(1), ...createTypstProcess(PROCESS_IDLE_TIMEOUT_MS) };
  const largeQueue = { runExclusively: pLimit(1), ...createTypstProcess(0) };
  let isClosed = false;

  async function renderPdf<Data extends object>({
    key,
    isLarge,
    loadDocument,
  }: PdfRequest<Data>): Promise<RenderedPdf<Data>> {
    let pending = pendingByKey.get(key) as Promise<RenderedPdf<Data>> | undefined;
    if (pending) return pending;
    if (pendingByKey.size >= MAX_PENDING_COUNT) {
      throw new ApiError(
        'rate_limited',
        `${MAX_PENDING_COUNT} PDFs are already queued; retry later`,
      );
    }
    const { runExclusively, compilePdf } = isLarge ? largeQueue : smallQueue;
    pending = runExclusively(async () => {
      const document = await loadDocument();
      if (isClosed) throw new ApiError('service_unavailable', 'The server is shutting down');
      return { pdf: await compilePdf(createTypstTask(document)), data: document.data };
    }).finally(() => pendingByKey.delete(key));
    pendingByKey.set(key, pending);
    return pending;
  }

  function closeRenderer(): void {
    isClosed = true;
    smallQueue.endProcess();
    largeQueue.endProcess();
  }

  return { renderPdf, closeRenderer };
}
