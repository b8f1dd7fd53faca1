import type { FormErrors } from '@mantine/form';
import { type Template, templateBodySchema } from '@tallywalk/core';
import { useNavigate } from 'react-router';
import { useSchemaValidator } from '../../../forms/useSchemaValidator';
import { useUnsavedChanges } from '../../../forms/useUnsavedChanges';
import { useI18n } from '../../../hooks/useI18n';
import { useNameValidator } from '../common/useNameValidator';
import { useSaveRecord } from '../common/useSaveRecord';
import { useSetupForm } from '../common/useSetupForm';
import { createTemplateMergers } from './templateMergers';
import {
  buildTemplateBody,
  createTemplateCopy,
  createTemplateValues,
  findItemError,
  type TemplateValues,
} from './templateValues';
import { useItemEditor } from './useItemEditor';

const ENTRY_INDEX = /\.\d+$/;

/** Edits `template`, or a new one that may start as a copy of `original`. */
export function useTemplateForm(template: Template | undefined, original: Template | undefined) {
  const { t } = useI18n();
  const navigate = useNavigate();
  const findNameError = useNameValidator('templates', template);
  const validateBody = useSchemaValidator(templateBodySchema);

  function validateValues(values: TemplateValues): FormErrors {
    const body = buildTemplateBody(values, template);
    const errors: FormErrors = { name: findNameError(values.name) };
    // The error of one line goes to the input that holds the list.
    for (const [path, message] of Object.entries(validateBody(body))) {
      if (ENTRY_INDEX.test(path)) errors[path.replace(ENTRY_INDEX, '')] = message;
    }
    for (const [index, item] of body.items.entries()) {
      const error = findItemError(t, item);
      if (error) errors[`items.${index}.${error.field}`] = error.message;
    }
    return errors;
  }

  const setupForm = useSetupForm({
    record: template,
    createValues: (record) =>
      createTemplateValues(record ?? (original && createTemplateCopy(t, original))),
    bodySchema: templateBodySchema,
    buildBody: buildTemplateBody,
    fieldMergers: createTemplateMergers(t),
    validateValues,
    saveRecord: useSaveRecord('templates'),
    onSaved: () => navigate('/templates'),
    onInvalid: (firstErrorPath): void => editor.revealError(firstErrorPath),
  });
  useUnsavedChanges(setupForm.form.isDirty);
  const editor = useItemEditor(setupForm.form);
  return { ...setupForm, editor };
}
