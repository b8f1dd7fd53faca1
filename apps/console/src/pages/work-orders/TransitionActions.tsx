import { Button } from '@mantine/core';
import {
  buildTransitionWrite,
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
  const transitions = getWorkOrderTransitions(useCurrentUser(), order);
  const write = useWorkOrderWrite(order, buildTransitionWrite);
  const [dialogTransition, setDialogTransition] = useState<WorkOrderTransition | null>(null);

  function saveTransition(input: TransitionInput) {
    write.mutate(input, {
      onSuccess: ({ status }) => {
        setDialogTransition(null);
        const statusText = `The work order is ${WORK_ORDER_STATUS_LABELS[status].toLowerCase()}`;
        // The server accepts a transition on an order that is already final, but keeps its status.
        if (status === WORK_ORDER_TRANSITIONS[input.transition].toStatus) showSuccess(statusText);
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
