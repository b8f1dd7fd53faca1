import { ApiError, idSchema, timestampSchema, type CursorExpiry } from '@tallywalk/core';
import { z } from 'zod';
import { getAccessKey, type AccessScope } from '../../access/accessScope';
import { createValidationError } from '../../http/errorHandler';

// A cursor holds positions only. Rights come from the request, so it needs no signature.
const cursorSchema = z.object({
  epoch: z.string(),
  /** The role and sites for which the records so far were chosen. Absent in a cursor of release 1.0. */
  accessKey: z.string().optional(),
  /** The counter value up to which changes are delivered. */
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

type CounterState = Pick<Cursor, 'epoch' | 'sequence'>;

export function createInitialCursor(scope: AccessScope, { epoch, sequence }: CounterState): Cursor {
  return {
    epoch,
    accessKey: getAccessKey(scope),
    sequence,
    workOrders: { afterId: null },
    history: { before: null, deliveredCount: 0, isTruncated: false },
  };
}

function rejectCursor(details: CursorExpiry): never {
  throw new ApiError('cursor_expired', 'since has expired; call /sync/bootstrap again', details);
}

/** Returns `cursor` with the access key of `scope`, or throws `cursor_expired`. */
export function validateCursor(cursor: Cursor, scope: AccessScope, counter: CounterState): Cursor {
  // A cursor is ahead of the counter after a restore without `reset-sync-epoch`.
  if (counter.epoch !== cursor.epoch || counter.sequence < cursor.sequence) {
    rejectCursor({ reason: 'restored' });
  }
  const accessKey = getAccessKey(scope);
  // In release 1.0, every user had all sites.
  const isSameAccess = cursor.accessKey ? cursor.accessKey === accessKey : scope.hasAllSites;
  if (!isSameAccess) rejectCursor({ reason: 'access_changed' });
  return { ...cursor, accessKey };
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
