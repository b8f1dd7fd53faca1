import { Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { formatCount, LIMITS, parseLabelList } from '@tallywalk/core';
import { FormDialog } from '../../../forms/FormDialog';

interface PasteLabelsDialogProps {
  maxLabelCount: number;
  onAdd: (labels: string[]) => void;
  onClose: () => void;
}

export function PasteLabelsDialog({ maxLabelCount, onAdd, onClose }: PasteLabelsDialogProps) {
  const form = useForm({
    initialValues: { text: '' },
    validate: {
      text: (text) => {
        const labelCount = parseLabelList(text).length;
        if (labelCount === 0) return 'Paste at least one item';
        return labelCount > maxLabelCount
          ? `A template can have ${LIMITS.templateItemCount} items at most. Remove ${formatCount(labelCount - maxLabelCount, 'line')}`
          : null;
      },
    },
  });
  const labels = parseLabelList(form.values.text);

  return (
    <FormDialog
      title="Paste a list"
      submitLabel={labels.length > 0 ? `Add ${formatCount(labels.length, 'item')}` : 'Add items'}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit(() => onAdd(labels))}
      onClose={onClose}
    >
      <Textarea
        label="Items"
        description="One on each line. Bullets, numbering and empty lines are dropped."
        rows={10}
        resize="vertical"
        data-autofocus
        {...form.getInputProps('text')}
      />
    </FormDialog>
  );
}
