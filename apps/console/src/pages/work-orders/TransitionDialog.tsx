import { Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  completionNoteSchema,
  describeProofAudience,
  formatDateTimeInput,
  getDefaultDueAt,
  getServiceLevel,
  isFinalStatus,
  noteSchema,
  type TransitionInput,
  WORK_ORDER_TRANSITIONS,
  type WorkOrder,
  type WorkOrderTransition,
} from '@tallywalk/core';
import { useSetupData } from '../../api/bootstrap';
import { FormDialog } from '../../forms/FormDialog';
import { createSubmitHandler } from '../../forms/formErrors';
import { PhotoInput, usePhotoUploads } from '../../forms/PhotoInput';
import { useI18n } from '../../hooks/useI18n';
import { useNowMs } from '../../hooks/useNowMs';
import { DueTimeInput, parseDueTime } from './DueTimeInput';

export type DialogTransition = Exclude<WorkOrderTransition, 'start'>;

interface TransitionDialogProps {
  order: WorkOrder;
  transition: DialogTransition;
  isSaving: boolean;
  onSubmit: (input: TransitionInput) => void;
  onClose: () => void;
}

export function TransitionDialog(props: TransitionDialogProps) {
  const { t, formatIssue } = useI18n();
  const { order, transition, isSaving, onSubmit, onClose } = props;
  const serviceLevel = getServiceLevel(useSetupData(), order.siteId);
  const { timeZone } = serviceLevel;
  const nowMs = useNowMs();
  const isCompletion = transition === 'complete';
  const uploads = usePhotoUploads();
  const audience = isCompletion ? describeProofAudience({ t }, order) : null;
  const offersDueTime = transition === 'reopen' && Date.parse(order.dueAt) < nowMs;

  const form = useForm({
    initialValues: {
      note: '',
      dueAt: formatDateTimeInput(getDefaultDueAt(order.priority, nowMs, serviceLevel), timeZone),
    },
    validate: {
      note: (note) => {
        const schema = isCompletion ? completionNoteSchema : noteSchema;
        const issue = schema.safeParse(note).error?.issues[0];
        return issue && formatIssue(issue.message);
      },
      dueAt: (text) =>
        parseDueTime(text, timeZone) ? null : t('console.workOrders.incompleteDueTime'),
    },
  });
  const handleSubmit = createSubmitHandler(form, ({ note, dueAt }) =>
    onSubmit({
      transition,
      note,
      photoIds: uploads.photoIds,
      isProof: audience?.isProof,
      dueAt: offersDueTime ? parseDueTime(dueAt, timeZone) : undefined,
    }),
  );

  return (
    <FormDialog
      title={t(`console.workOrders.transitions.${transition}.title`)}
      submitLabel={t(`console.workOrders.transitions.${transition}.submit`)}
      cancelLabel={t('console.workOrders.transitionDialog.back')}
      isDestructive={transition === 'cancel'}
      isSaving={isSaving || uploads.isUploading}
      isDirty={form.isDirty() || uploads.isDirty}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {isFinalStatus(WORK_ORDER_TRANSITIONS[transition].toStatus) && (
        <Text>{t('console.workOrders.transitionDialog.finalWarning')}</Text>
      )}
      <Textarea
        label={
          isCompletion
            ? t('console.workOrders.transitionDialog.completionNote')
            : t('console.workOrders.transitionDialog.optionalNote')
        }
        rows={3}
        resize="vertical"
        data-autofocus
        {...form.getInputProps('note')}
      />
      {audience && <PhotoInput uploads={uploads} description={audience.text} />}
      {offersDueTime && (
        <DueTimeInput
          label={t('common.workOrders.fields.newDue')}
          {...form.getInputProps('dueAt')}
        />
      )}
    </FormDialog>
  );
}
