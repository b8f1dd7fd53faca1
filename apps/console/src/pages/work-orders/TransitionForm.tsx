import { Button, Group, Stack, Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  completionNoteSchema,
  formatDateTimeInput,
  getDefaultDueAt,
  isFinalStatus,
  noteSchema,
  type TransitionInput,
  WORK_ORDER_TRANSITIONS,
  type WorkOrder,
  type WorkOrderTransition,
} from '@tallywalk/core';
import { useSetupData } from '../../api/bootstrap';
import { focusFirstError } from '../../forms/formErrors';
import { useNowMs } from '../../hooks/useNowMs';
import { DUE_TIME_MESSAGE, DueTimeInput, parseDueTime } from './DueTimeInput';

interface TransitionFormProps {
  order: WorkOrder;
  transition: WorkOrderTransition;
  submitLabel: string;
  isSaving: boolean;
  onSubmit: (input: TransitionInput) => void;
  onCancel: () => void;
}

export function TransitionForm(props: TransitionFormProps) {
  const { order, transition, submitLabel, isSaving, onSubmit, onCancel } = props;
  const { timeZone } = useSetupData().organisation;
  const nowMs = useNowMs();
  const isCompletion = transition === 'complete';
  const offersDueTime = transition === 'reopen' && Date.parse(order.dueAt) < nowMs;

  const form = useForm({
    initialValues: {
      note: '',
      dueAt: formatDateTimeInput(getDefaultDueAt(order.priority, nowMs), timeZone),
    },
    validate: {
      note: (note) =>
        (isCompletion ? completionNoteSchema : noteSchema).safeParse(note).error?.issues[0]
          ?.message,
      dueAt: (text) => (parseDueTime(text, timeZone) ? null : DUE_TIME_MESSAGE),
    },
  });
  const handleSubmit = form.onSubmit(
    ({ note, dueAt }) =>
      onSubmit({
        transition,
        note,
        dueAt: offersDueTime ? parseDueTime(dueAt, timeZone) : undefined,
      }),
    (errors) => focusFirstError(form, errors),
  );

  return (
    <form onSubmit={handleSubmit} noValidate>
      <Stack>
        {isFinalStatus(WORK_ORDER_TRANSITIONS[transition].toStatus) && (
          <Text>This is final: the work order can’t be reopened afterwards.</Text>
        )}
        <Textarea
          label={isCompletion ? 'What was done' : 'Note (optional)'}
          rows={3}
          resize="vertical"
          data-autofocus
          {...form.getInputProps('note')}
        />
        {offersDueTime && <DueTimeInput label="New due time" {...form.getInputProps('dueAt')} />}
        <Group justify="flex-end" gap="xs">
          <Button variant="subtle" onClick={onCancel}>
            Go back
          </Button>
          <Button type="submit" color={transition === 'cancel' ? 'red' : 'blue'} loading={isSaving}>
            {submitLabel}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
