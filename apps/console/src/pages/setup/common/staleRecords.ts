import { RequestError } from '../../../api/client';

export type SaveRecord<Saved> = (id: string, body: unknown) => Promise<Saved>;

/** Returns the server's record if `error` refused a write whose `expected` was out of date. */
export function findStoredRecord<Saved>(error: unknown): Saved | undefined {
  const isStale = error instanceof RequestError && error.code === 'stale_record';
  return isStale ? (error.details as { record: Saved }).record : undefined;
}

/** Writes `changes` alone: if `record` is stale, they are applied to the stored record instead. */
export async function saveChanges<Saved extends { id: string }>(
  saveRecord: SaveRecord<Saved>,
  record: Saved,
  changes: { archived: boolean } | { active: boolean } | ((record: Saved) => Partial<Saved>),
): Promise<Saved> {
  const applyChanges = (expected: Saved) =>
    saveRecord(record.id, {
      ...expected,
      ...(typeof changes === 'function' ? changes(expected) : changes),
      expected,
    });
  try {
    return await applyChanges(record);
  } catch (error) {
    const stored = findStoredRecord<Saved>(error);
    if (!stored) throw error;
    return applyChanges(stored);
  }
}
