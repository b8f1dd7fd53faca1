import { Button } from '@mantine/core';
import {
  buildTransitionWrite,
  findIgnoredTransition,
  formatInlineStatus,
  getWorkOrderTransitions,
  type TransitionInput,
  WORK_ORDER_TRANSITIONS,
  type WorkOrder,
  type WorkOrderTransition,
} from '@tallywalk/core';
import { useState } from 'react';
import { useCurrentUser } from '../../api/session';
import { useWorkOrderWrite } from '../../api/workOrders';
import { showError, showSuccess, showWarning } from '../../components/notifications';
import { useI18n } from '../../hooks/useI18n';
import { type DialogTransition, TransitionDialog } from './TransitionDialog';

export function TransitionActions({ order }: { order: WorkOrder }) {
  const { t } = useI18n();
  const user = useCurrentUser();
  const transitions = getWorkOrderTransitions(user, order);
  const write = useWorkOrderWrite(order, buildTransitionWrite);
  const [dialogTransition, setDialogTransition] = useState<DialogTransition | null>(null);
  const conflictText = t('console.workOrders.statusConflict');

  function saveTransition(input: TransitionInput) {
    write.mutate(input, {
      onSuccess: (savedOrder) => {
        const { status } = savedOrder;
        setDialogTransition(null);
        const statusText = t('console.workOrders.newStatus', {
          status: formatInlineStatus(status, t),
        });
        const hasEffect =
          status === WORK_ORDER_TRANSITIONS[input.transition].toStatus &&
          !findIgnoredTransition(savedOrder, user.id);
        if (hasEffect) showSuccess(statusText);
        else showWarning(`${conflictText} ${statusText}.`);
      },
      onError: (error) => showError(error, { invalid_transition: conflictText }),
    });
  }

  function selectTransition(transition: WorkOrderTransition) {
    if (transition === 'start') {
      saveTransition({ transition });
    } else {
      setDialogTransition(transition);
    }
  }

  return (
    <>
      {transitions.map((transition, index) => (
        // Keyed by position, so the focus stays on the button when the status replaces its action.
        <Button
          key={index}
          variant={index === 0 ? 'filled' : 'outline'}
          loading={write.isPending && transition === 'start' && !dialogTransition}
          onClick={() => selectTransition(transition)}
        >
          {t(`common.workOrders.transitions.${transition}`)}
        </Button>
      ))}
      {dialogTransition && (
        <TransitionDialog
          order={order}
          transition={dialogTransition}
          isSaving={write.isPending}
          onSubmit={saveTransition}
          onClose={() => setDialogTransition(null)}
        />
      )}
    </>
  );
}
