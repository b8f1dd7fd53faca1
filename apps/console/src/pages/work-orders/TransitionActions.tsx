import { Button } from '@mantine/core';
import {
  buildTransitionWrite,
  findIgnoredTransition,
  getWorkOrderTransitions,
  TRANSITION_LABELS,
  type TransitionInput,
  WORK_ORDER_STATUS_LABELS,
  WORK_ORDER_TRANSITIONS,
  type WorkOrder,
  type WorkOrderTransition,
} from '@tallywalk/core';
import { useState } from 'react';
import { useCurrentUser } from '../../api/session';
import { useWorkOrderWrite } from '../../api/workOrders';
import { showError, showSuccess, showWarning } from '../../components/notifications';
import { TransitionDialog } from './TransitionDialog';

const CONFLICT_MESSAGE = 'Somebody else changed the status first.';

export function TransitionActions({ order }: { order: WorkOrder }) {
  const user = useCurrentUser();
  const transitions = getWorkOrderTransitions(user, order);
  const write = useWorkOrderWrite(order, buildTransitionWrite);
  const [dialogTransition, setDialogTransition] = useState<WorkOrderTransition | null>(null);

  function saveTransition(input: TransitionInput) {
    write.mutate(input, {
      onSuccess: (savedOrder) => {
        const { status } = savedOrder;
        setDialogTransition(null);
        const statusText = `The work order is ${WORK_ORDER_STATUS_LABELS[status].toLowerCase()}`;
        const hasEffect =
          status === WORK_ORDER_TRANSITIONS[input.transition].toStatus &&
          !findIgnoredTransition(savedOrder, user.id);
        if (hasEffect) showSuccess(statusText);
        else showWarning(`${CONFLICT_MESSAGE} ${statusText}.`);
      },
      onError: (error) => showError(error, { invalid_transition: CONFLICT_MESSAGE }),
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
          {TRANSITION_LABELS[transition]}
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
