import { Readable } from 'node:stream';
import { ApiError, type ExportFormat } from '@tallywalk/core';
import type { FastifyReply } from 'fastify';
import compact from 'lodash/compact.js';
import { createFairQueue } from '../../fairQueue';
import { createFileResponseSchema, setAttachmentName } from '../../http/downloads';
import { generateCsv } from './csvFile';
import type { ExportTable } from './exportTable';
import { createXlsxStream, MAX_XLSX_ROW_COUNT, XLSX_MEDIA_TYPE } from './xlsxFile';

/** However many downloads run, an upload waits for the formatting of this many batches at most. */
const MAX_CONCURRENT_BATCH_COUNT = 2;

export const TABLE_RESPONSE_SCHEMA = createFileResponseSchema('text/csv', XLSX_MEDIA_TYPE);

interface DownloadOptions {
  format?: ExportFormat;
  /** For the file's name, like `to`. */
  from?: string;
  to?: string;
}

async function assertTableFitsSheet(table: ExportTable): Promise<void> {
  const rowCount = (await table.countRows?.(MAX_XLSX_ROW_COUNT)) ?? 0;
  if (rowCount <= MAX_XLSX_ROW_COUNT) return;
  throw new ApiError(
    'too_many_rows',
    `format=xlsx holds at most ${MAX_XLSX_ROW_COUNT} rows; narrow the filter, or use format=csv`,
  );
}

/** Returns a function that replies with a table as a file. */
export function createTableSender() {
  const runBatch = createFairQueue({ concurrency: MAX_CONCURRENT_BATCH_COUNT });

  function queueBatches(orgId: string, table: ExportTable): ExportTable {
    const batches = table.rowBatches[Symbol.asyncIterator]();
    const iterator = { next: () => runBatch(orgId, () => batches.next()) };
    return { ...table, rowBatches: { [Symbol.asyncIterator]: () => iterator } };
  }

  return async (reply: FastifyReply, table: ExportTable, options: DownloadOptions) => {
    const { format = 'csv', from, to } = options;
    if (format === 'xlsx') await assertTableFitsSheet(table);
    const queuedTable = queueBatches(reply.request.user.orgId, table);
    const stream =
      format === 'xlsx'
        ? await createXlsxStream(queuedTable)
        : Readable.from(generateCsv(queuedTable), { objectMode: false });
    const baseName = compact([table.name, from && `from ${from}`, to && `to ${to}`]).join(' ');
    setAttachmentName(reply, `${baseName}.${format}`).type(
      format === 'xlsx' ? XLSX_MEDIA_TYPE : 'text/csv; charset=utf-8',
    );
    // `reply` is a thenable, so returning it would hold the report queue until the download ends.
    return stream;
  };
}
