import { idSchema, timestampSchema } from '@tallywalk/core';
import { z } from 'zod';
import { createValidationError } from '../../http/errorHandler';

// A cursor holds positions only. Rights come from the request, so it needs no signature.
const cursorSchema = z.object({
  epoch: z.string(),
  /** The counter value of the last change delivered. */
  sequence: z.int().min(0),
  /** The position in the work orders that existed at bootstrap; `null` after the last. */
  workOrders: z.object({ afterId: idSchema.nullable() }).nullable(),
  /** The position in past inspections; `null` after the oldest. */
  history: z
    .object({
      before: z.object({ submittedAt: timestampSchema, id: idSchema }).nullable(),
      deliveredCount: z.int().min(0),
      /** Set when the rest is older than what a phone holds. */
      isTruncated: z.boolean(),
    })
    .nullable(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export function createInitialCursor(epoch: string, sequence: number): Cursor {
  return {
    epoch,
    sequence,
    workOrders: { afterId: null },
    history: { before: null, deliveredCount: 0, isTruncated: false },
  };
}

export function isBackfillComplete({ workOrders, history }: Cursor): boolean {
  return workOrders === null && (history === null || history.isTruncated);
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw createValidationError([{ path: 'since', message: 'Must be a cursor from a sync reply' }]);
  }
}
