import { Button, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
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
import upperFirst from 'lodash/upperFirst.js';
import { useState } from 'react';
import { useCurrentUser } from '../../api/session';
import { useWorkOrderWrite } from '../../api/workOrders';
import { showError, showSuccess, showWarning } from '../../components/notifications';
import { TransitionForm } from './TransitionForm';

const CONFLICT_MESSAGE = 'Somebody else changed the status first.';

export function TransitionActions({ order }: { order: WorkOrder }) {
  const transitions = getWorkOrderTransitions(useCurrentUser(), order);
  const write = useWorkOrderWrite(order, buildTransitionWrite);
  const [isDialogOpen, dialog] = useDisclosure();
  const [dialogTransition, setDialogTransition] = useState<WorkOrderTransition>('complete');
  const actionName = upperFirst(dialogTransition);

  function saveTransition(input: TransitionInput) {
    write.mutate(input, {
      onSuccess: ({ status }) => {
        dialog.close();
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
      dialog.open();
    }
  }

  return (
    <>
      {transitions.map((transition, index) => (
        // Keyed by position, so the focus stays on the button when the status replaces its action.
        <Button
          key={index}
          variant={index === 0 ? 'filled' : 'outline'}
          loading={write.isPending && transition === 'start' && !isDialogOpen}
          onClick={() => selectTransition(transition)}
        >
          {TRANSITION_LABELS[transition]}
        </Button>
      ))}
      <Modal
        opened={isDialogOpen}
        onClose={dialog.close}
        title={`${actionName} this work order?`}
        withCloseButton={false}
        closeOnClickOutside={false}
      >
        <TransitionForm
          key={dialogTransition}
          order={order}
          transition={dialogTransition}
          submitLabel={`${actionName} work order`}
          isSaving={write.isPending}
          onSubmit={saveTransition}
          onCancel={dialog.close}
        />
      </Modal>
    </>
  );
}
