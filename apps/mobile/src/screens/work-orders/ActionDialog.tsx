import { getDefaultDueAt, WORK_ORDER_TRANSITIONS, type WorkOrder } from '@tallywalk/core';
import { useRef, useState } from 'react';
import { ConfirmDialog, PhotoStrip, TextField } from '../../components';
import { DateTimeField } from '../../components/fields/DateField';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { ACTION_DIALOG_STRINGS, WORK_ORDER_STRINGS } from '../../constants/strings/workOrders';
import { useAdapters, useCurrentTime, useUserStores } from '../../hooks';
import { DiscardDialog } from './DiscardDialog';
import { describeSaveFailure } from './saveErrorText';

export type DialogAction = keyof typeof ACTION_DIALOG_STRINGS;

interface ActionDialogProps {
  workOrder: WorkOrder;
  action: DialogAction;
  onClose: () => void;
}

/** Collects the note, photos and due time that go with a note or a status change, and saves them. */
export function ActionDialog({ workOrder, action, onClose }: ActionDialogProps) {
  const { workOrders } = useUserStores();
  const { haptics } = useAdapters();
  const { nowMs } = useCurrentTime();
  const [note, setNote] = useState('');
  const [photoIds, setPhotoIds] = useState<string[]>([]);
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
    const { addNote, changeStatus } = workOrders.getState();
    const result =
      action === 'note'
        ? addNote(workOrder.id, note, photoIds)
        : changeStatus(workOrder.id, WORK_ORDER_TRANSITIONS[action].toStatus, {
            note,
            photoIds,
            dueAt,
          });
    if (!result.ok) return setError(describeSaveFailure(result));
    isSavedRef.current = true;
    haptics.playSuccess();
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
        <TextField
          multiline
          label={noteLabel}
          error={error}
          onChangeText={(text) => {
            setNote(text);
            setError(undefined);
          }}
        />
        {dueAt !== undefined && (
          <DateTimeField label={WORK_ORDER_STRINGS.newDue} value={dueAt} onChange={setDueAt} />
        )}
        {(action === 'note' || action === 'complete') && (
          <PhotoStrip
            photoIds={photoIds}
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
