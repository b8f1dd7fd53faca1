import { ApiError } from '@tallywalk/core';
import sumBy from 'lodash/sumBy.js';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { loadPhotoImage } from '../photos/photoQueries';
import { createInspectionDocument } from '../inspections/inspectionDocument';
import type { InspectionView } from '../inspections/inspectionView';
import { loadPdfFonts, type PdfFonts } from './pdfFonts';
import { createPdfTask, type PdfTask } from './pdfLayout';

const MAX_PENDING_COUNT = 50;
/** Ends the worker, so that no document holds the queue for longer. */
const LAYOUT_TIMEOUT_MS = 120_000;
const WORKER_IDLE_TIMEOUT_MS = 60_000;
const WORKER_HEAP_LIMITS = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 1024 };
/** Leaves half of libuv's four threads to photo uploads. */
const PHOTO_CONCURRENCY = 2;
/** About 300 dots an inch at the printed size. */
const MAX_PHOTO_SIDE_PIXELS = 720;
/** Past this many photos they share the same pixel total, which bounds the file and the memory. */
const FULL_SIZE_PHOTO_COUNT = 120;
const THUMBNAIL_SOURCE_MAX_SIDE_PIXELS = 400;
/** Past either count, a PDF takes more than about two seconds. */
const LARGE_PDF_CHARACTER_COUNT = 50_000;
const LARGE_PDF_PHOTO_COUNT = 60;

export interface PdfRenderer {
  renderInspection(view: InspectionView): Promise<Buffer>;
  close(): Promise<void>;
}

/** Returns a data URL for each photo of the inspection, by photo id. */
async function loadPdfImages(db: Database, view: InspectionView): Promise<Record<string, string>> {
  const photoIds = [...new Set(view.outcomes.flatMap((outcome) => outcome.photoIds))];
  const scale = Math.min(1, Math.sqrt(FULL_SIZE_PHOTO_COUNT / photoIds.length));
  const sidePixels = Math.round(MAX_PHOTO_SIDE_PIXELS * scale);
  const size = sidePixels <= THUMBNAIL_SOURCE_MAX_SIDE_PIXELS ? 'thumbnail' : undefined;
  const entries = await pLimit(PHOTO_CONCURRENCY).map(photoIds, async (photoId) => {
    const image = await loadPhotoImage(db, view.orgId, photoId, size);
    if (!image) throw new Error(`Inspection ${view.id} refers to the missing photo ${photoId}`);
    const resizedImage = await sharp(image)
      .resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 75 })
      .toBuffer();
    return [photoId, `data:image/jpeg;base64,${resizedImage.toString('base64')}`] as const;
  });
  return Object.fromEntries(entries);
}

function isLargeInspection({ outcomes }: InspectionView): boolean {
  const characterCount = sumBy(outcomes, ({ label, note }) => label.length + (note?.length ?? 0));
  const photoCount = sumBy(outcomes, ({ photoIds }) => photoIds.length);
  return characterCount > LARGE_PDF_CHARACTER_COUNT || photoCount > LARGE_PDF_PHOTO_COUNT;
}

/**
 * Large PDFs have their own queue, so that they do not delay the others. Each queue renders one PDF
 * at a time, with layout on a worker thread that starts on demand.
 */
export function createPdfRenderer({ db, logger }: Pick<AppContext, 'db' | 'logger'>): PdfRenderer {
  const pendingByKey = new Map<string, Promise<Buffer>>();
  let fonts: PdfFonts | undefined;

  function createQueue(workerIdleTimeoutMs: number): PdfRenderer {
    const workerPool = new Piscina<PdfTask, Uint8Array>({
      filename: new URL('./pdfWorker.js', import.meta.url).href,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: workerIdleTimeoutMs,
      // The worker needs none of the parent's loaders.
      execArgv: [],
      resourceLimits: WORKER_HEAP_LIMITS,
    });
    workerPool.on('error', (error: Error) => logger.error({ err: error }, 'PDF worker failed'));
    const runExclusively = pLimit(1);

    async function renderPdf(view: InspectionView): Promise<Buffer> {
      fonts ??= await loadPdfFonts();
      const images = await loadPdfImages(db, view);
      const task = createPdfTask(createInspectionDocument(view), images, fonts);
      const bytes = await workerPool.run(task, { signal: AbortSignal.timeout(LAYOUT_TIMEOUT_MS) });
      return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    }

    return {
      renderInspection: (view) => runExclusively(renderPdf, view),
      close: () => workerPool.destroy(),
    };
  }
  const smallQueue = createQueue(WORKER_IDLE_TIMEOUT_MS);
  // Its worker ends after each PDF, which frees that PDF's memory at once.
  const largeQueue = createQueue(0);

  return {
    // Concurrent requests for one inspection share a render, so one link cannot fill the queue.
    async renderInspection(view) {
      const key = view.orgId + view.id;
      let pending = pendingByKey.get(key);
      if (!pending) {
        if (pendingByKey.size >= MAX_PENDING_COUNT) {
          throw new ApiError(
            'rate_limited',
            `${MAX_PENDING_COUNT} PDFs are already queued; retry later`,
          );
        }
        const queue = isLargeInspection(view) ? largeQueue : smallQueue;
        pending = queue.renderInspection(view).finally(() => pendingByKey.delete(key));
        pendingByKey.set(key, pending);
      }
      return pending;
    },
    async close() {
      await Promise.all([smallQueue.close(), largeQueue.close()]);
    },
  };
}
