import { Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { type Inspection, voidBodySchema } from '@tallywalk/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { requestJson } from '../../api/client';
import { createInspectionQuery } from '../../api/inspections';
import { showSuccess } from '../../components/notifications';
import { FormDialog } from '../../forms/FormDialog';
import { createSubmitHandler, showFormError } from '../../forms/formErrors';
import { useSchemaValidator } from '../../forms/useSchemaValidator';
import { useI18n } from '../../hooks/useI18n';
import { EMAIL_LOG_KEY } from '../setup/email-log/emailLogQuery';

const AFFECTED_QUERY_KEYS = [['inspections'], ['reports'], [EMAIL_LOG_KEY]];

export function VoidDialog({
  inspection,
  onClose,
}: {
  inspection: Inspection;
  onClose: () => void;
}) {
  const { t } = useI18n();
  const queryClient = useQueryClient();
  const form = useForm({
    initialValues: { reason: '' },
    validate: useSchemaValidator(voidBodySchema),
  });
  const voidInspection = useMutation({
    mutationFn: (body: { reason: string }) =>
      requestJson<Inspection>(`/inspections/${inspection.id}/void`, { method: 'POST', body }),
    onSuccess: (voided) => {
      queryClient.setQueryData(createInspectionQuery(voided.id).queryKey, voided);
      for (const queryKey of AFFECTED_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
      showSuccess(t('console.voiding.done'));
      onClose();
    },
    onError: (error) => showFormError(form, error),
  });

  return (
    <FormDialog
      title={t('console.voiding.title')}
      submitLabel={t('console.voiding.submit')}
      isDestructive
      isSaving={voidInspection.isPending}
      isDirty={form.isDirty()}
      onSubmit={createSubmitHandler(form, (values) => voidInspection.mutate(values))}
      onClose={onClose}
    >
      <Text>{t('console.voiding.text')}</Text>
      <Textarea
        label={t('console.voiding.reason')}
        description={
          !inspection.isInternal && !inspection.isScoreWithheld && t('console.voiding.reasonHint')
        }
        rows={3}
        resize="vertical"
        data-autofocus
        {...form.getInputProps('reason')}
      />
    </FormDialog>
  );
}
