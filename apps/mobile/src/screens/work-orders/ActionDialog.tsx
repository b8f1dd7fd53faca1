import {
  getDefaultDueAt,
  getWorkOrderTransitions,
  WORK_ORDER_STATUS_LABELS,
  WORK_ORDER_TRANSITIONS,
} from '@tallywalk/core';
import { useRef, useState } from 'react';
import {
  ConfirmDialog,
  DateTimeField,
  Notice,
  PhotoStrip,
  TextField,
  useSnackbar,
} from '../../components';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { ACTION_DIALOG_STRINGS, WORK_ORDER_STRINGS } from '../../constants/strings/workOrders';
import { useAdapters, useCurrentTime, useSetup, useUserStores, useWorkOrders } from '../../hooks';
import type { LocalWorkOrder } from '../../store/state';
import { DiscardDialog } from './DiscardDialog';
import { describeSaveFailure } from './saveErrorText';

export interface DialogRequest {
  /** The order as it was when the dialog opened. */
  workOrder: LocalWorkOrder;
  action: keyof typeof ACTION_DIALOG_STRINGS;
  note?: string;
  photoIds?: string[];
}

/** Returns the reason when a synced change has made the requested transition unavailable. */
function useConflictText({ workOrder, action }: DialogRequest): string | null {
  const user = useSetup((state) => state.currentUser);
  const currentOrder = useWorkOrders((state) => state.workOrderById.get(workOrder.id));
  if (!currentOrder) return WORK_ORDER_STRINGS.reassigned;
  if (action === 'note' || getWorkOrderTransitions(user, currentOrder).includes(action))
    return null;
  return currentOrder.status === workOrder.status
    ? WORK_ORDER_STRINGS.errors.not_allowed
    : WORK_ORDER_STRINGS.formatNewStatus(WORK_ORDER_STATUS_LABELS[currentOrder.status]);
}

/** Collects the note, photos and due time that go with a note or a status change, and saves them. */
export function ActionDialog({ onClose, ...request }: DialogRequest & { onClose: () => void }) {
  const { workOrder } = request;
  const conflictText = useConflictText(request);
  const action = conflictText ? 'note' : request.action;
  const { workOrders } = useUserStores();
  const { haptics } = useAdapters();
  const showSnackbar = useSnackbar();
  const { nowMs } = useCurrentTime();
  const [note, setNote] = useState(request.note ?? '');
  const [photoIds, setPhotoIds] = useState(request.photoIds ?? []);
  const offersNewDueAt = action === 'reopen' && Date.parse(workOrder.dueAt) < nowMs;
  const [dueAt, setDueAt] = useState(
    offersNewDueAt ? getDefaultDueAt(workOrder.priority, nowMs) : undefined,
  );
  const [error, setError] = useState<string>();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const isSavedRef = useRef(false);
  const { title, noteLabel, confirmLabel } = ACTION_DIALOG_STRINGS[action];

  function saveAction() {
    if (isSavedRef.current) return;
    const { addNote, changeStatus, workOrderById } = workOrders.getState();
    const result =
      action === 'note'
        ? addNote(workOrder.id, note, photoIds, workOrder)
        : changeStatus(workOrder.id, WORK_ORDER_TRANSITIONS[action].toStatus, {
            note,
            photoIds,
            dueAt,
          });
    if (!result.ok) return setError(describeSaveFailure(result));
    isSavedRef.current = true;
    haptics.playSuccess();
    if (!workOrderById.has(workOrder.id)) showSnackbar({ message: WORK_ORDER_STRINGS.noteSaved });
    onClose();
  }

  return (
    <>
      <ConfirmDialog
        title={title}
        confirmLabel={confirmLabel}
        cancelLabel={COMMON_STRINGS.back}
        isDestructive={action === 'cancel'}
        onConfirm={saveAction}
        onCancel={note.trim() || photoIds.length > 0 ? () => setIsDiscardOpen(true) : onClose}
      >
        {conflictText && (
          <Notice tone="warning" title={conflictText} message={WORK_ORDER_STRINGS.saveAsNote} />
        )}
        <TextField
          multiline
          label={noteLabel}
          defaultValue={request.note}
          error={error}
          onChangeText={(text) => {
            setNote(text);
            setError(undefined);
          }}
        />
        {action === 'reopen' && dueAt !== undefined && (
          <DateTimeField label={WORK_ORDER_STRINGS.newDue} value={dueAt} onChange={setDueAt} />
        )}
        {(action === 'note' || action === 'complete') && (
          <PhotoStrip
            photoIds={photoIds}
            formInput={{ ...request, note }}
            onAdd={(photoId) => setPhotoIds([...photoIds, photoId])}
            onRemove={(photoId) => setPhotoIds(photoIds.filter((id) => id !== photoId))}
          />
        )}
      </ConfirmDialog>
      {isDiscardOpen && (
        <DiscardDialog onConfirm={onClose} onCancel={() => setIsDiscardOpen(false)} />
      )}
    </>
  );
}
