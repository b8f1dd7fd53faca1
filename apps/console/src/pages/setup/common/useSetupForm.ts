import { type FormErrors, useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import omitBy from 'lodash/omitBy.js';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { v4 as createId } from 'uuid';
import type { z } from 'zod';
import { useRefreshSetupData } from '../../../api/bootstrap';
import type { MessageByCode } from '../../../api/errorMessages';
import { showSuccess } from '../../../components/notifications';
import { focusFirstError, showFormError } from '../../../forms/formErrors';
import { useSchemaValidator } from '../../../forms/useSchemaValidator';
import { useI18n } from '../../../hooks/useI18n';
import { type Edits, type FieldMergers, mergeFields } from './mergeEdits';
import { findStoredRecord, type SaveRecord } from './staleRecords';

interface SetupFormOptions<Values, Saved> {
  /** Omitted for a new record, whose id stays the same over repeated attempts to save it. */
  record: Saved | undefined;
  createValues: (record: Saved | undefined) => Values;
  bodySchema: z.ZodType;
  /** `base` is the record that the values were made from, or last merged with. */
  buildBody: (values: Values, base: Saved | undefined) => Record<string, unknown>;
  fieldMergers: FieldMergers<NoInfer<Values>>;
  /** Adds the errors that `bodySchema` cannot give, among them those of a list's plain entries. */
  validateValues?: (values: Values) => FormErrors;
  saveRecord: SaveRecord<Saved>;
  errorMessages?: MessageByCode;
  getSuccessMessage?: (saved: Saved, values: Values) => string;
  onSaved?: (saved: Saved) => unknown;
  onInvalid?: (firstErrorPath: string) => void;
}

/**
 * A form that is validated with the schema of its API call, and keeps its values on a failure.
 * A save that is refused as stale merges the stored record into the form, and sets `conflicts`.
 */
export function useSetupForm<
  Values extends Record<string, unknown>,
  Saved extends { id: string; name: string },
>(options: SetupFormOptions<Values, Saved>) {
  const { t } = useI18n();
  const { createValues, bodySchema, buildBody, fieldMergers, validateValues, saveRecord } = options;
  const [id] = useState(() => options.record?.id ?? createId());
  // A refetch changes `options.record` but not the form, so it must not change the precondition.
  const [base, setBase] = useState(options.record);
  const [mergedEdits, setMergedEdits] = useState<Edits<Values> | null>(null);
  const refreshSetupData = useRefreshSetupData();
  const validateBody = useSchemaValidator(bodySchema);
  const form = useForm<Values>({
    initialValues: createValues(base),
    validate: (values) => ({
      ...omitBy(validateBody(buildBody(values, base)), (_, path) => /\.\d+$/.test(path)),
      ...omitBy(validateValues?.(values), (message) => !message),
    }),
  });

  function mergeStoredRecord(stored: Saved) {
    const edits = { base: createValues(base), own: form.getValues(), stored: createValues(stored) };
    form.resetDirty(edits.stored);
    form.setValues(mergeFields(edits, fieldMergers).value);
    setBase(stored);
    setMergedEdits(edits);
  }

  const save = useMutation({
    mutationFn: (values: Values) => saveRecord(id, { ...buildBody(values, base), expected: base }),
    // The variables can hold a password.
    gcTime: 0,
    onMutate: () => setMergedEdits(null),
    onSuccess: (saved, values) =>
      showSuccess(
        options.getSuccessMessage?.(saved, values) ??
          t('console.setup.saved', { name: saved.name }),
      ),
    onError: async (error) => {
      const stored = findStoredRecord<Saved>(error);
      if (!stored) return showFormError(form, error, options.errorMessages);
      // The stored record can refer to a user or a rule that is not loaded yet.
      await refreshSetupData();
      mergeStoredRecord(stored);
    },
  });
  const handleSubmit = form.onSubmit(
    (values) =>
      save.mutate(values, {
        onSuccess: (saved) => {
          // A dialog must render as saved before `onSaved` navigates, or it blocks the navigation.
          flushSync(() => {
            form.resetDirty(values);
            setBase(saved);
          });
          options.onSaved?.(saved);
        },
      }),
    (errors) => {
      options.onInvalid?.(Object.keys(errors)[0] ?? '');
      focusFirstError(form, errors);
    },
  );
  // Derived on each render, because a description can name records from the refreshed data.
  const conflicts = mergedEdits && mergeFields(mergedEdits, fieldMergers).conflicts;
  return { form, handleSubmit, isSaving: save.isPending, conflicts };
}
