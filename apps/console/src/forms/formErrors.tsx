import type { FormErrors, UseFormReturnType } from '@mantine/form';
import { type Message, messageSchema } from '@tallywalk/core';
import has from 'lodash/has.js';
import { z } from 'zod';
import { RequestError } from '../api/client';
import type { MessageByCode } from '../api/errorMessages';
import { showError } from '../components/notifications';
import { useI18n } from '../hooks/useI18n';

const fieldIssuesSchema = z.array(messageSchema.partial().extend({ path: z.string() })).catch([]);

function IssueText({ code = 'common.validation.invalid', params }: Partial<Message>) {
  return useI18n().formatMessage({ code, params });
}

interface ErrorTarget {
  getValues: () => unknown;
  getInputNode: (path: string) => HTMLElement | null;
  setErrors: (errors: FormErrors) => void;
}

export function focusFirstError(form: Pick<ErrorTarget, 'getInputNode'>, errors: FormErrors): void {
  const [firstPath] = Object.keys(errors);
  if (firstPath) form.getInputNode(firstPath)?.focus();
}

/** Returns the `onSubmit` of a form element. Invalid values move the focus to the first error. */
export function createSubmitHandler<Values>(
  form: UseFormReturnType<Values>,
  onValid: (values: Values) => void,
) {
  return form.onSubmit(onValid, (errors) => focusFirstError(form, errors));
}

/** Shows the server's field issues beside their fields, and any other failure as a notification. */
export function showFormError(form: ErrorTarget, error: unknown, overrides?: MessageByCode): void {
  const issues = fieldIssuesSchema
    .parse(error instanceof RequestError ? error.details : undefined)
    .filter(({ path }) => has(form.getValues(), path));
  if (issues.length === 0) {
    showError(error, overrides);
    return;
  }
  // An entry of a list of plain values has no input, so its error goes to the list's input.
  const errors = Object.fromEntries(
    issues.map(({ path, ...message }) => [path.replace(/\.\d+$/, ''), <IssueText {...message} />]),
  );
  form.setErrors(errors);
  focusFirstError(form, errors);
}
