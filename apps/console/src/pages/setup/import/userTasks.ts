import { createMessage, messageSchema } from '@tallywalk/core';
import type { PlannedUser } from '@tallywalk/core/importing';
import chunk from 'lodash/chunk.js';
import random from 'lodash/random.js';
import { z } from 'zod';
import { hasErrorCode, RequestError, requestJson } from '../../../api/client';
import type { ImportTask, TaskResult } from './useImportRun';

/** Omits the characters that look alike on paper. 12 of these carry 59 bits. */
const PASSWORD_CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789';
const PASSWORD_CHARACTER_COUNT = 12;
const PASSWORD_GROUP_LENGTH = 4;
const MAX_USERNAME_ATTEMPT_COUNT = 5;
const ROW_ERROR_CODES = ['conflict', 'stale_record', 'validation_failed', 'unknown_reference'];

function generatePassword(): string {
  const characters = Array.from(
    crypto.getRandomValues(new Uint32Array(PASSWORD_CHARACTER_COUNT)),
    (value) => PASSWORD_CHARACTERS.charAt(value % PASSWORD_CHARACTERS.length),
  );
  return chunk(characters, PASSWORD_GROUP_LENGTH)
    .map((group) => group.join(''))
    .join('-');
}

/** The password is made here, so that a lost reply cannot lose it. */
export function createUserTask({
  row,
  id,
  profile,
  stored,
  isUsernameGenerated,
}: PlannedUser): ImportTask {
  const { name, email, locale } = profile;
  const password = stored || email ? null : generatePassword();
  let { username } = profile;

  async function saveUser(attemptCount = 1): Promise<TaskResult> {
    const body = {
      ...profile,
      username,
      password,
      active: true,
      keepsPassword: true,
      expected: stored,
    };
    try {
      await requestJson(`/admin/users/${id}`, { method: 'PUT', body });
      return password && username ? { firstPassword: { name, username, password, locale } } : {};
    } catch (error) {
      if (!(error instanceof RequestError) || !hasErrorCode(error, ...ROW_ERROR_CODES)) throw error;
      // Usernames are unique across organisations, which the preview cannot check.
      if (
        error.code === 'conflict' &&
        isUsernameGenerated &&
        attemptCount < MAX_USERNAME_ATTEMPT_COUNT
      ) {
        username = `${profile.username}${random(100, 999)}`;
        return saveUser(attemptCount + 1);
      }
      const [issue] = z.array(messageSchema).safeParse(error.details).data ?? [];
      const note = issue ?? createMessage('console.importing.run.conflict');
      const details = [email || (username ?? '')];
      return { refusedRow: { row, outcome: 'problem', title: name, details, changes: [], note } };
    }
  }
  return { recordCount: 1, runTask: () => saveUser() };
}
