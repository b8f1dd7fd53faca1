import type { App } from '../context';
import { createValidationError } from './errorHandler';

const MAX_ARRAY_ELEMENT_COUNT = 20_000;

function countArrayElements(body: unknown): number {
  let elementCount = 0;
  // A stack in place of recursion, because JSON can be nested deeper than the call stack.
  const pendingValues = [body];
  while (pendingValues.length > 0 && elementCount <= MAX_ARRAY_ELEMENT_COUNT) {
    const value = pendingValues.pop();
    if (typeof value !== 'object' || value === null) continue;
    if (Array.isArray(value)) elementCount += value.length;
    for (const child of Object.values(value)) pendingValues.push(child);
  }
  return elementCount;
}

/**
 * zod reports every invalid element of an array before it checks the length. Millions of them fit
 * in the body limit, and would block the process for seconds.
 */
export function registerArrayLimit(app: App): void {
  app.addHook('preValidation', async ({ body }) => {
    if (countArrayElements(body) <= MAX_ARRAY_ELEMENT_COUNT) return;
    throw createValidationError([
      { path: '', message: `The body can have ${MAX_ARRAY_ELEMENT_COUNT} array elements at most` },
    ]);
  });
}
