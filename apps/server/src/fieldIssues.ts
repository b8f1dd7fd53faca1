import {
  ApiError,
  createMessage,
  parseIssueText,
  type FieldIssue,
  type Message,
} from '@tallywalk/core';
import { API_I18N } from './i18n';

/** Programs read the English `message`. Screens word the issue from its `code` and `params`. */
export function createFieldIssue(path: string, message: Message): FieldIssue {
  return { path, message: API_I18N.formatMessage(message), ...message };
}

/** `issueText` is from `createIssueText`, or is English for programmers, as zod's own messages are. */
export function parseFieldIssue(path: string, issueText: string): FieldIssue {
  const message = parseIssueText(issueText);
  return message ? createFieldIssue(path, message) : { path, message: issueText };
}

/** `path` is the field that holds `ids`, and `expected` completes "must refer to …". */
export function createUnknownReferenceError(
  path: string,
  expected: string,
  ids: readonly string[],
): ApiError {
  return new ApiError(
    'unknown_reference',
    `${path} must refer to ${expected}, got ${ids.join(', ')}`,
    [createFieldIssue(path, createMessage('common.validation.unknownReference'))],
  );
}
