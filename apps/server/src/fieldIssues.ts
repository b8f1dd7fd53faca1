import { parseIssueText, type FieldIssue, type Message } from '@tallywalk/core';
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
