import { type FormErrors, schemaResolver, useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import omitBy from 'lodash/omitBy.js';
import { useState } from 'react';
import { v4 as createRecordId } from 'uuid';
import type { z } from 'zod';
import { showSuccess } from '../../../components/notifications';
import { focusFirstError, showFormError } from '../../../forms/formErrors';

interface SetupFormOptions<Values, Saved> {
  /** Omitted for a new record, whose id stays the same over repeated attempts to save it. */
  id: string | undefined;
  initialValues: Values;
  bodySchema: z.ZodType;
  buildBody: (values: Values) => Record<string, unknown>;
  /** Adds the errors that `bodySchema` cannot give, among them those of a list's plain entries. */
  validateValues?: (values: Values) => FormErrors;
  saveRecord: (id: string, body: unknown) => Promise<Saved>;
  getSuccessMessage?: (saved: Saved, values: Values) => string;
  onSaved?: (saved: Saved) => unknown;
  onInvalid?: (firstErrorPath: string) => void;
}

/** A form that is validated with the schema of its API call, and keeps its values on a failure. */
export function useSetupForm<
  Values extends Record<string, unknown>,
  Saved extends { name: string },
>(options: SetupFormOptions<Values, Saved>) {
  const { initialValues, bodySchema, buildBody, validateValues, saveRecord } = options;
  const [id] = useState(() => options.id ?? createRecordId());
  const validateBody = schemaResolver(bodySchema, { sync: true });
  const form = useForm<Values>({
    initialValues,
    validate: (values) => ({
      ...omitBy(validateBody(buildBody(values)), (_, path) => /\.\d+$/.test(path)),
      ...omitBy(validateValues?.(values), (message) => !message),
    }),
  });
  const save = useMutation({
    mutationFn: (values: Values) => saveRecord(id, buildBody(values)),
    // The variables can hold a password.
    gcTime: 0,
    onSuccess: (saved, values) =>
      showSuccess(options.getSuccessMessage?.(saved, values) ?? `${saved.name} is saved`),
    onError: (error) => showFormError(form, error),
  });
  const handleSubmit = form.onSubmit(
    (values) =>
      save.mutate(values, {
        onSuccess: (saved) => {
          form.resetDirty(values);
          options.onSaved?.(saved);
        },
      }),
    (errors) => {
      options.onInvalid?.(Object.keys(errors)[0] ?? '');
      focusFirstError(form, errors);
    },
  );
  return { form, handleSubmit, isSaving: save.isPending };
}
