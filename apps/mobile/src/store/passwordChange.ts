import {
  createIssueText,
  type PasswordChangeBody,
  passwordChangeBodySchema,
} from '@tallywalk/core';
import { getFailure } from '../services/api/syncError';
import { getInputFailure, getLoadFailure } from './actionFailures';
import type { FormResult } from './actionResult';
import type { LoadErrorCode } from './photosState';
import type { StoreContext } from './storeContext';

export type PasswordChangeErrorCode = LoadErrorCode | 'rate_limited';

/** Needs a connection. This phone stays signed in. */
export type ChangePassword = (
  input: PasswordChangeBody,
) => Promise<FormResult<PasswordChangeErrorCode, keyof PasswordChangeBody>>;

export function createChangePassword({ adapters, api }: StoreContext): ChangePassword {
  return async (input) => {
    const fields = passwordChangeBodySchema.safeParse(input);
    if (!fields.success) return getInputFailure(fields.error);
    try {
      await api.changePassword(fields.data);
      return { ok: true };
    } catch (error) {
      const { code } = getFailure(error);
      if (code === 'rate_limited') return { ok: false, errorCode: code };
      if (code !== 'validation_failed') return getLoadFailure(adapters, error);
      // The body has passed the server's schema, so only `currentPassword` can have been refused.
      const currentPassword = createIssueText('common.accounts.wrongCurrentPassword');
      return { ok: false, errorCode: 'invalid_input', fieldErrors: { currentPassword } };
    }
  };
}
