import { Button, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  buildNoteWrite,
  createIssueText,
  isRequest,
  noteSchema,
  type WorkOrder,
} from '@tallywalk/core';
import { z } from 'zod';
import { useWorkOrderWrite } from '../../api/workOrders';
import { showError, showSuccess } from '../../components/notifications';
import { createSubmitHandler } from '../../forms/formErrors';
import { useSchemaValidator } from '../../forms/useSchemaValidator';
import { useI18n } from '../../hooks/useI18n';

const noteFormSchema = z.object({
  text: noteSchema.min(1, createIssueText('console.workOrders.note.required')),
});

interface NoteFormProps {
  order: WorkOrder;
  onDirtyChange: (isDirty: boolean) => void;
}

export function NoteForm({ order, onDirtyChange }: NoteFormProps) {
  const { t } = useI18n();
  const write = useWorkOrderWrite(order, buildNoteWrite);
  const form = useForm({
    initialValues: { text: '' },
    validate: useSchemaValidator(noteFormSchema),
    onValuesChange: ({ text }) => onDirtyChange(text.trim() !== ''),
  });
  const handleSubmit = createSubmitHandler(form, (values) =>
    write.mutate(values, {
      onSuccess: () => {
        form.setValues({ text: '' });
        showSuccess(t('console.workOrders.note.added'));
      },
      onError: (error) => showError(error),
    }),
  );

  return (
    <form onSubmit={handleSubmit} data-print="hidden">
      <Textarea
        label={t('console.workOrders.note.label')}
        description={
          isRequest(order)
            ? t('console.workOrders.note.requestDescription')
            : t('console.workOrders.note.description')
        }
        rows={3}
        resize="vertical"
        mt="lg"
        readOnly={write.isPending}
        {...form.getInputProps('text')}
      />
      <Button type="submit" variant="outline" mt="sm" loading={write.isPending}>
        {t('common.workOrders.addNote')}
      </Button>
    </form>
  );
}
