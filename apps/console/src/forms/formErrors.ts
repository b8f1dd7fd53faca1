import type { FormErrors } from '@mantine/form';
import has from 'lodash/has.js';
import { z } from 'zod';
import { RequestError } from '../api/client';
import type { MessageByCode } from '../api/errorMessages';
import { showError } from '../components/notifications';

const fieldIssuesSchema = z.array(z.object({ path: z.string(), message: z.string() })).catch([]);

interface ErrorTarget {
  getValues: () => unknown;
  getInputNode: (path: string) => HTMLElement | null;
  setErrors: (errors: FormErrors) => void;
}

export function focusFirstError(form: Pick<ErrorTarget, 'getInputNode'>, errors: FormErrors): void {
  const [firstPath] = Object.keys(errors);
  if (firstPath) form.getInputNode(firstPath)?.focus();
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
    issues.map(({ path, message }) => [path.replace(/\.\d+$/, ''), message]),
  );
  form.setErrors(errors);
  focusFirstError(form, errors);
}
