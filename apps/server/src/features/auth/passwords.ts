import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accents, so a password is normalised first.
const UNICODE_FORM = 'NFKC';

/** Hashes with the library's defaults: Argon2id, 19 MiB, 2 passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

/** Takes one hash computation with a `null` hash too, so timing does not reveal an account. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize(UNICODE_FORM));
  await hashPassword(password);
  return false;
}
