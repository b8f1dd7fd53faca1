import { Text } from '@mantine/core';
import { buildEditWrite, buildTransitionWrite, type WorkOrderSummary } from '@tallywalk/core';
import { useState } from 'react';
import { useBulkWrite } from '../../api/workOrders';
import { showError } from '../../components/notifications';
import { FormDialog } from '../../forms/FormDialog';
import { useI18n } from '../../hooks/useI18n';
import { AssigneeSelect } from './AssigneeSelect';

interface BulkDialogProps {
  orders: readonly WorkOrderSummary[];
  /** Gets the orders on which the action took effect. */
  onSaved: (changedOrders: WorkOrderSummary[]) => void;
  onClose: () => void;
}

export function BulkReassignDialog({ orders, onSaved, onClose }: BulkDialogProps) {
  const { t } = useI18n();
  const write = useBulkWrite(orders, buildEditWrite);
  const [assigneeId, setAssigneeId] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function reassignOrders() {
    setIsSubmitted(true);
    if (!assigneeId || write.isPending) return;
    write.mutate({ assigneeId }, { onSuccess: onSaved, onError: (error) => showError(error) });
  }

  return (
    <FormDialog
      title={t('console.bulkOrders.reassign.title', { count: orders.length })}
      submitLabel={t('console.bulkOrders.reassign.submit')}
      isSaving={write.isPending}
      isDirty={write.isPending}
      onSubmit={reassignOrders}
      onClose={onClose}
    >
      <AssigneeSelect
        data-autofocus
        value={assigneeId}
        error={isSubmitted && !assigneeId && t('common.validation.assigneeRequired')}
        onChange={setAssigneeId}
      />
    </FormDialog>
  );
}

export function BulkCloseDialog({ orders, onSaved, onClose }: BulkDialogProps) {
  const { t } = useI18n();
  const write = useBulkWrite(orders, buildTransitionWrite);

  function closeOrders() {
    write.mutate(
      { transition: 'close' },
      {
        onSuccess: (savedOrders) =>
          onSaved(savedOrders.filter(({ status }) => status === 'closed')),
        onError: (error) => showError(error),
      },
    );
  }

  return (
    <FormDialog
      title={t('console.bulkOrders.close.title', { count: orders.length })}
      submitLabel={t('console.bulkOrders.close.action', { orderCount: orders.length })}
      cancelLabel={t('console.workOrders.transitionDialog.back')}
      isSaving={write.isPending}
      isDirty={write.isPending}
      onSubmit={closeOrders}
      onClose={onClose}
    >
      <Text>{t('console.bulkOrders.close.warning')}</Text>
    </FormDialog>
  );
}
