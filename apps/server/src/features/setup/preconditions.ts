import { ApiError } from '@tallywalk/core';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';

type Fields = Record<string, unknown>;

export interface Precondition {
  /** The record as the caller last read it. */
  expected?: Fields | null;
}

/** Adds the optional field `expected` to the body of a set-up write. */
export function addPrecondition<Shape extends z.ZodRawShape>(
  bodySchema: z.ZodObject<Shape>,
  recordSchema: z.ZodObject,
) {
  // A default would make a field that the caller left out an expectation.
  const shape = mapValues(recordSchema.shape as z.ZodRawShape, (field) =>
    field instanceof z.ZodDefault || field instanceof z.ZodCatch ? field.unwrap() : field,
  );
  return bodySchema.extend({ expected: z.object(shape).partial().nullish() });
}

/**
 * Refuses an `input` that would replace a value which changed after the caller read `expected`.
 * A repeated write replaces nothing, so it passes. Read `stored` within `runSetupTransaction`.
 */
export function assertNoLostUpdate(
  stored: Fields | undefined,
  input: Fields,
  expected: Precondition['expected'],
): void {
  if (!stored || !expected) return;
  const staleFields = Object.keys(input).filter(
    (field) =>
      field in expected &&
      !isEqual(stored[field], expected[field]) &&
      !isEqual(stored[field], input[field]),
  );
  if (staleFields.length === 0) return;
  const message = `The stored record differs from expected in ${staleFields.join(', ')}`;
  throw new ApiError('stale_record', message, { record: stored });
}
