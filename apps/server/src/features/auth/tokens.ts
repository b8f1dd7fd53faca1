import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

/** Returns a random base64url token. */
export function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
