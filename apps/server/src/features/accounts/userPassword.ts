import type { UserBody } from '@tallywalk/core';
import { hashPassword, verifyPassword } from '../auth/passwords';
import type { UserRow } from './userQueries';

type PasswordColumns = Pick<UserRow, 'passwordHash' | 'isPasswordFromLink'>;

const NO_PASSWORD = { passwordHash: null, isPasswordFromLink: false };

/** Returns the password that a user has after an admin's write. */
export async function resolvePassword(
  stored: UserRow | undefined,
  { email, password, keepsPassword }: Pick<UserBody, 'email' | 'password' | 'keepsPassword'>,
): Promise<PasswordColumns> {
  const { passwordHash, isPasswordFromLink } = stored ?? NO_PASSWORD;
  if (password === null) {
    // Whoever reads the former address chose the password, and that address may have been wrong.
    const isUntrusted = isPasswordFromLink && email !== stored?.email && !keepsPassword;
    return isUntrusted ? NO_PASSWORD : { passwordHash, isPasswordFromLink };
  }
  // An unchanged password keeps its hash, so that a repeated request signs nobody out.
  const isUnchanged = passwordHash !== null && (await verifyPassword(passwordHash, password));
  return {
    passwordHash: isUnchanged ? passwordHash : await hashPassword(password),
    isPasswordFromLink: false,
  };
}
