import { Text, Textarea } from '@mantine/core';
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
import upperFirst from 'lodash/upperFirst.js';
import { useSetupData } from '../../api/bootstrap';
import { FormDialog } from '../../forms/FormDialog';
import { focusFirstError } from '../../forms/formErrors';
import { useNowMs } from '../../hooks/useNowMs';
import { DUE_TIME_MESSAGE, DueTimeInput, parseDueTime } from './DueTimeInput';

interface TransitionDialogProps {
  order: WorkOrder;
  transition: WorkOrderTransition;
  isSaving: boolean;
  onSubmit: (input: TransitionInput) => void;
  onClose: () => void;
}

export function TransitionDialog(props: TransitionDialogProps) {
  const { order, transition, isSaving, onSubmit, onClose } = props;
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
    <FormDialog
      title={`${upperFirst(transition)} this work order?`}
      submitLabel={`${upperFirst(transition)} work order`}
      cancelLabel="Go back"
      isDestructive={transition === 'cancel'}
      isSaving={isSaving}
      isDirty={form.isDirty()}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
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
    </FormDialog>
  );
}
