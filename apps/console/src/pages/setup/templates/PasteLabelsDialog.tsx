import { Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { LIMITS, parseLabelList } from '@tallywalk/core';
import { FormDialog } from '../../../forms/FormDialog';
import { useI18n } from '../../../hooks/useI18n';

interface PasteLabelsDialogProps {
  maxLabelCount: number;
  onAdd: (labels: string[]) => void;
  onClose: () => void;
}

export function PasteLabelsDialog({ maxLabelCount, onAdd, onClose }: PasteLabelsDialogProps) {
  const { t } = useI18n();
  const form = useForm({
    initialValues: { text: '' },
    validate: {
      text: (text) => {
        const labelCount = parseLabelList(text).length;
        if (labelCount === 0) return t('console.templateEditor.paste.required');
        return labelCount > maxLabelCount
          ? t('console.templateEditor.paste.tooMany', {
              maxCount: LIMITS.templateItemCount,
              count: labelCount - maxLabelCount,
            })
          : null;
      },
    },
  });
  const labels = parseLabelList(form.values.text);

  return (
    <FormDialog
      title={t('console.templateEditor.paste.title')}
      submitLabel={
        labels.length > 0
          ? t('console.templateEditor.paste.submit', { count: labels.length })
          : t('console.templateEditor.paste.submitEmpty')
      }
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit(() => onAdd(labels))}
      onClose={onClose}
    >
      <Textarea
        label={t('console.templates.items')}
        description={t('console.templateEditor.paste.description')}
        rows={10}
        resize="vertical"
        data-autofocus
        {...form.getInputProps('text')}
      />
    </FormDialog>
  );
}
