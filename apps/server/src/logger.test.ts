import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createLogger } from './logger';

it("omits a failed query's parameters, however its error is logged", () => {
  const lines: string[] = [];
  const logger = createLogger('info', { write: (line) => lines.push(line) }).child({ reqId: 1 });
  const error = new DrizzleQueryError('select $1', ['ada@example.org'], new Error('timeout'));

  logger.error(error);
  logger.error({ err: error });
  logger.error({ err: error }, error.message);
  logger.error({ err: error }, 'request failed');

  expect(lines).toEqual(Array(4).fill(expect.stringContaining('Failed query: select $1')));
  expect(lines.at(-1)).toContain('"msg":"request failed"');
  expect(lines.join()).not.toContain('ada@example.org');
});
