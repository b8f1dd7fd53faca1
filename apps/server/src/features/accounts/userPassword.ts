import type { UserBody } from '@tallywalk/core';
import { hashPassword, verifyPassword } from '../auth/passwords';
import type { UserRow } from '../users/userQueries';

type PasswordColumns = Pick<UserRow, 'passwordHash' | 'isPasswordFromLink'>;

const NO_PASSWORD = { passwordHash: null, isPasswordFromLink: false };

/** Returns the password that a user has after an admin's write. */
export async function resolvePassword(
  stored: UserRow | undefined,
  {
    email,
    password,
    keepsPassword,
  }: Pick<UserRow, 'email'> & Pick<UserBody, 'password' | 'keepsPassword'>,
): Promise<PasswordColumns> {
  const { passwordHash, isPasswordFromLink } = stored ?? NO_PASSWORD;
  if (password === null) {
    // A link lets whoever reads the former address choose the password, and it may have been wrong.
    const isKept = email === stored?.email || (keepsPassword ?? !isPasswordFromLink);
    return isKept ? { passwordHash, isPasswordFromLink } : NO_PASSWORD;
  }
  // An unchanged password keeps its hash, so that a repeated request signs nobody out.
  const isUnchanged = passwordHash !== null && (await verifyPassword(passwordHash, password));
  return {
    passwordHash: isUnchanged ? passwordHash : await hashPassword(password),
    isPasswordFromLink: false,
  };
}
