import { Button, Textarea } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { buildNoteWrite, noteSchema, type WorkOrder } from '@tallywalk/core';
import { z } from 'zod';
import { useWorkOrderWrite } from '../../api/workOrders';
import { showError, showSuccess } from '../../components/notifications';
import { focusFirstError } from '../../forms/formErrors';

const noteFormSchema = z.object({ text: noteSchema.min(1, 'Write a note first') });

interface NoteFormProps {
  order: WorkOrder;
  onDirtyChange: (isDirty: boolean) => void;
}

export function NoteForm({ order, onDirtyChange }: NoteFormProps) {
  const write = useWorkOrderWrite(order, buildNoteWrite);
  const form = useForm({
    initialValues: { text: '' },
    validate: schemaResolver(noteFormSchema, { sync: true }),
    onValuesChange: ({ text }) => onDirtyChange(text.trim() !== ''),
  });
  const handleSubmit = form.onSubmit(
    (values) =>
      write.mutate(values, {
        onSuccess: () => {
          form.setValues({ text: '' });
          showSuccess('Note added');
        },
        onError: (error) => showError(error),
      }),
    (errors) => focusFirstError(form, errors),
  );

  return (
    <form onSubmit={handleSubmit} data-print="hidden">
      <Textarea
        label="New note"
        description="It is e-mailed to the assignee and to whoever created the work order."
        rows={3}
        resize="vertical"
        mt="lg"
        readOnly={write.isPending}
        {...form.getInputProps('text')}
      />
      <Button type="submit" variant="outline" mt="sm" loading={write.isPending}>
        Add note
      </Button>
    </form>
  );
}
