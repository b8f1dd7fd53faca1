import { expect } from 'vitest';

export function expectError(reply, status: number, code: string) {
  expect([reply.status, reply.body?.error?.code]).toEqual([status, code]);
}
