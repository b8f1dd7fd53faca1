import { z } from 'zod';
import { createIssueText, createLineSchema, emailSchema, LIMITS } from '../common';
import type { Role } from './roles';

const MAX_USERNAME_LENGTH = 64;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const REQUIRED_ISSUE_TEXT = createIssueText('common.accounts.signInNameRequired');

/** A sign-in name is an e-mail address or a username. */
export function isUsername(signInName: string): boolean {
  return !signInName.includes('@');
}

function createSignInNameSchema(maxLength: number) {
  return z
    .string(REQUIRED_ISSUE_TEXT)
    .overwrite((text) => text.replace(INVISIBLE_CHARACTERS, ''))
    .normalize('NFKC')
    .toLowerCase()
    .pipe(createLineSchema(maxLength, REQUIRED_ISSUE_TEXT));
}

export const usernameSchema = createSignInNameSchema(MAX_USERNAME_LENGTH).refine(
  isUsername,
  createIssueText('common.accounts.usernameFormat'),
);

export const signInNameSchema = createSignInNameSchema(LIMITS.emailLength).refine(
  (text) => isUsername(text) || emailSchema.safeParse(text).success,
  createIssueText('common.validation.emailFormat'),
);

interface SignInNames {
  email: string | null;
  username: string | null;
}

/** Returns the address, else the username. Empty where the reader may see neither. */
export function getSignInName({ email, username }: SignInNames): string {
  return email || username || '';
}

export function hasSignInName({ email, username }: SignInNames, typedText: string): boolean {
  const signInName = signInNameSchema.safeParse(typedText).data;
  return signInName !== undefined && [email, username].includes(signInName);
}

/** Returns what an account lacks in order to be signed in to, with `message` as issue text. */
export function findSignInIssue({
  role,
  email,
  username,
  hasPassword,
}: SignInNames & { role: Role; hasPassword: boolean }): { path: string; message: string } | null {
  if (email) return null;
  if (role === 'admin') {
    return { path: 'email', message: createIssueText('common.accounts.adminEmailRequired') };
  }
  if (!username) return { path: 'email', message: REQUIRED_ISSUE_TEXT };
  if (hasPassword) return null;
  return { path: 'password', message: createIssueText('common.accounts.firstPasswordRequired') };
}
