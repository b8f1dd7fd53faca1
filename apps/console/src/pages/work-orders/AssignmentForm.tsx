import { Button, Group, Stack, Text } from '@mantine/core';
import {
  buildEditWrite,
  formatDateTimeInput,
  needsReassignment,
  type WorkOrder,
} from '@tallywalk/core';
import pickBy from 'lodash/pickBy.js';
import { type SyntheticEvent, useState } from 'react';
import { useSetupData } from '../../api/bootstrap';
import { useWorkOrderWrite } from '../../api/workOrders';
import { showError, showSuccess } from '../../components/notifications';
import { useI18n } from '../../hooks/useI18n';
import { useNowMs } from '../../hooks/useNowMs';
import { AssigneeSelect } from './AssigneeSelect';
import { DueTimeInput, parseDueTime } from './DueTimeInput';
import { PrioritySelect } from './PrioritySelect';

export type AssignmentValues = Pick<WorkOrder, 'assigneeId' | 'priority' | 'dueAt'>;

interface AssignmentFormProps {
  order: WorkOrder;
  /** The edited fields only: the others follow `order`, and are not sent. */
  edits: Partial<AssignmentValues>;
  setEdits: (edits: Partial<AssignmentValues>) => void;
}

export function AssignmentForm({ order, edits, setEdits }: AssignmentFormProps) {
  const { t } = useI18n();
  const { organisation, userById } = useSetupData();
  const nowMs = useNowMs();
  const write = useWorkOrderWrite(order, buildEditWrite);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const savedValues: AssignmentValues = {
    assigneeId: order.assigneeId,
    priority: order.priority,
    dueAt: formatDateTimeInput(order.dueAt, organisation.timeZone),
  };
  const values = { ...savedValues, ...edits };
  const dueAt = parseDueTime(values.dueAt, organisation.timeZone);
  const resetsEscalation = order.escalationLevel > 0 && Date.parse(dueAt ?? '') > nowMs;

  function setField<Field extends keyof AssignmentValues>(
    field: Field,
    value: AssignmentValues[Field],
  ) {
    const otherEdits = pickBy(edits, (_value, editedField) => editedField !== field);
    setEdits(value === savedValues[field] ? otherEdits : { ...otherEdits, [field]: value });
  }

  function resetForm() {
    setEdits({});
    setIsSubmitted(false);
  }

  function handleSubmit(event: SyntheticEvent) {
    event.preventDefault();
    setIsSubmitted(true);
    if (!dueAt || write.isPending) return;
    write.mutate(edits.dueAt ? { ...edits, dueAt } : edits, {
      onSuccess: () => {
        resetForm();
        showSuccess(t('console.workOrders.assignment.saved'));
      },
      onError: (error) => showError(error),
    });
  }

  return (
    <form onSubmit={handleSubmit} noValidate data-print="hidden">
      <Stack gap="sm">
        <AssigneeSelect
          siteId={order.siteId}
          currentAssigneeId={order.assigneeId}
          error={
            needsReassignment({ ...order, ...values }, userById) &&
            t('console.workOrders.reassignment.advice')
          }
          readOnly={write.isPending}
          value={values.assigneeId}
          onChange={(assigneeId) => assigneeId && setField('assigneeId', assigneeId)}
        />
        <PrioritySelect
          readOnly={write.isPending}
          value={values.priority}
          onChange={(priority) => priority && setField('priority', priority)}
        />
        <DueTimeInput
          label={t('common.workOrders.fields.due')}
          readOnly={write.isPending}
          value={values.dueAt}
          error={isSubmitted && !dueAt && t('console.workOrders.incompleteDueTime')}
          onChange={(event) => setField('dueAt', event.currentTarget.value)}
        />
        {resetsEscalation && (
          <Text size="sm" c="dimmed">
            {t('console.workOrders.assignment.resetsEscalation')}
          </Text>
        )}
        {Object.keys(edits).length > 0 && (
          <Group gap="xs">
            <Button type="submit" loading={write.isPending}>
              {t('console.workOrders.assignment.save')}
            </Button>
            <Button variant="subtle" onClick={resetForm}>
              {t('console.workOrders.assignment.discard')}
            </Button>
          </Group>
        )}
      </Stack>
    </form>
  );
}
