import mapValues from 'lodash/mapValues.js';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useI18n } from '../../hooks';
import type { FormResult } from '../../store/actionResult';

/** By field name. `form` holds an error that concerns no field. */
export type FormErrors = Partial<Record<string, string>>;

/** Runs one request at a time, and keeps its errors by field. */
export function useFormRequest<Code extends string>(
  getErrors: (errorCode: Code) => FormErrors,
  onSuccess: () => void,
) {
  const { formatIssue } = useI18n();
  const [isPending, setIsPending] = useState(false);
  const [errors, setErrors] = useState<FormErrors>({});

  async function sendRequest(request: () => Promise<FormResult<Code, string>>) {
    if (isPending) return;
    Keyboard.dismiss();
    setIsPending(true);
    setErrors({});
    const result = await request();
    setIsPending(false);
    if (result.ok) return onSuccess();
    const { errorCode, fieldErrors = {} } = result;
    if (errorCode !== 'invalid_input') return setErrors(getErrors(errorCode));
    setErrors(mapValues(fieldErrors, (issueText) => issueText && formatIssue(issueText)));
  }

  return { isPending, errors, sendRequest };
}
