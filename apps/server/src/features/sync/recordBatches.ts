const MAX_BATCH_RECORD_COUNT = 50;
/** In PostgreSQL's compressed form, which for repetitive text is 20 times smaller than its JSON. */
export const MAX_BATCH_STORED_BYTE_COUNT = 64 * 1024;

/**
 * Splits `records` into the batches in which they are loaded. One record can fill a page, so a batch
 * of a fixed count could load many times what the page delivers.
 */
export function* splitIntoBatches<Entry extends { storedByteCount: number }>(
  records: Entry[],
): Generator<Entry[]> {
  let batch: Entry[] = [];
  let byteCount = 0;
  for (const record of records) {
    byteCount += record.storedByteCount;
    const isFull =
      batch.length === MAX_BATCH_RECORD_COUNT || byteCount > MAX_BATCH_STORED_BYTE_COUNT;
    if (isFull && batch.length > 0) {
      yield batch;
      batch = [];
      byteCount = record.storedByteCount;
    }
    batch.push(record);
  }
  if (batch.length > 0) yield batch;
}
