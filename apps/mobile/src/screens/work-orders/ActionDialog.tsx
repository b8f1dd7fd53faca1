import {
  describeProofAudience,
  formatInlineStatus,
  getDefaultDueAt,
  getWorkOrderTransitions,
  LIMITS,
  WORK_ORDER_TRANSITIONS,
} from '@tallywalk/core';
import { useRef, useState } from 'react';
import {
  AppText,
  ConfirmDialog,
  DateTimeField,
  describeExcessText,
  Notice,
  PhotoStrip,
  TextField,
  useSnackbar,
} from '../../components';
import {
  useAdapters,
  useCurrentTime,
  useI18n,
  useServiceLevel,
  useSetup,
  useUserStores,
  useWorkOrders,
} from '../../hooks';
import type { ActionDraft } from '../../store/formDraftsState';
import { LeaveFormDialog } from './LeaveFormDialog';
import { describeSaveFailure } from '../../components/sync/saveErrorText';
import { useFormDraft } from './useFormDraft';

export type DialogRequest = Pick<ActionDraft, 'workOrder' | 'action'>;

function createEmptyDraft({ workOrder, action }: DialogRequest): ActionDraft {
  const values = { note: '', photoIds: [] };
  return { kind: 'action', workOrderId: workOrder.id, workOrder, action, values };
}

/** Returns the reason when a synced change has made the requested transition unavailable. */
function useConflictText({ workOrder, action }: DialogRequest): string | null {
  const { t } = useI18n();
  const user = useSetup((state) => state.currentUser);
  const currentOrder = useWorkOrders((state) => state.workOrderById.get(workOrder.id));
  if (!currentOrder) return t('phone.workOrders.reassigned');
  if (action === 'note' || getWorkOrderTransitions(user, currentOrder).includes(action))
    return null;
  return currentOrder.status === workOrder.status
    ? t('phone.workOrders.errors.not_allowed')
    : t('phone.workOrders.newStatus', { status: formatInlineStatus(currentOrder.status, t) });
}

/** Collects the note, photos and due time that go with a note or a status change, and saves them. */
export function ActionDialog({ onClose, ...request }: DialogRequest & { onClose: () => void }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { workOrder } = request;
  const conflictText = useConflictText(request);
  const action = conflictText ? 'note' : request.action;
  const { workOrders, formDrafts } = useUserStores();
  const { haptics } = useAdapters();
  const showSnackbar = useSnackbar();
  const { nowMs } = useCurrentTime();
  const [initialDraft] = useState(() => {
    const emptyDraft = createEmptyDraft(request);
    return formDrafts.getState().findFormDraft(emptyDraft) ?? emptyDraft;
  });
  const [note, setNote] = useState(initialDraft.values.note);
  const [photoIds, setPhotoIds] = useState(initialDraft.values.photoIds);
  const hasInput = note.trim() !== '' || photoIds.length > 0;
  const { keepDraft, deleteDraft, capturePhoto } = useFormDraft(
    { ...initialDraft, values: { note, photoIds } },
    hasInput,
  );
  const serviceLevel = useServiceLevel(workOrder.siteId);
  const offersNewDueAt = action === 'reopen' && Date.parse(workOrder.dueAt) < nowMs;
  const [dueAt, setDueAt] = useState(
    offersNewDueAt ? getDefaultDueAt(workOrder.priority, nowMs, serviceLevel) : undefined,
  );
  const [error, setError] = useState<string>();
  const [isLeaving, setIsLeaving] = useState(false);
  const isSavedRef = useRef(false);
  const audience = action === 'complete' ? describeProofAudience(i18n, workOrder) : null;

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
            isProof: audience?.isProof,
          });
    if (!result.ok) return setError(describeSaveFailure(result, i18n));
    isSavedRef.current = true;
    deleteDraft();
    haptics.playSuccess();
    if (!workOrderById.has(workOrder.id))
      showSnackbar({ message: t('phone.workOrders.noteSaved') });
    onClose();
  }

  return (
    <>
      <ConfirmDialog
        title={t(`phone.workOrders.actions.${action}.title`)}
        confirmLabel={t(`phone.workOrders.actions.${action}.confirm`)}
        cancelLabel={t('phone.actions.back')}
        isDestructive={action === 'cancel'}
        onConfirm={saveAction}
        onCancel={hasInput ? () => setIsLeaving(true) : onClose}
      >
        {conflictText && (
          <Notice tone="warning" title={conflictText} message={t('phone.workOrders.saveAsNote')} />
        )}
        <TextField
          multiline
          label={t(`phone.workOrders.actions.${action}.noteLabel`)}
          defaultValue={initialDraft.values.note}
          error={describeExcessText(t, note, LIMITS.noteLength) ?? error}
          onChangeText={(text) => {
            setNote(text);
            setError(undefined);
          }}
        />
        {action === 'reopen' && dueAt !== undefined && (
          <DateTimeField
            label={t('common.workOrders.fields.newDue')}
            value={dueAt}
            onChange={setDueAt}
          />
        )}
        {(action === 'note' || action === 'complete') && (
          <PhotoStrip
            photoIds={photoIds}
            capturePhoto={() => capturePhoto((photoId) => setPhotoIds([...photoIds, photoId]))}
            onRemove={(photoId) => setPhotoIds(photoIds.filter((id) => id !== photoId))}
          />
        )}
        {audience && <AppText variant="caption">{audience.text}</AppText>}
      </ConfirmDialog>
      {isLeaving && (
        <LeaveFormDialog
          onKeepDraft={() => (keepDraft() ? onClose() : setIsLeaving(false))}
          onDiscard={() => {
            deleteDraft();
            onClose();
          }}
          onCancel={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}
