import truncate from 'lodash/truncate.js';
import { AppText, ConfirmDialog, ListRow } from '../../components';
import { COMMON_STRINGS, joinDetails } from '../../constants/strings/common';
import { DISCARD_STRINGS } from '../../constants/strings/discard';
import { useI18n, useSync } from '../../hooks';
import type { PendingChange, PendingRecord } from '../../store/syncState';

const NOTE_PREVIEW_LENGTH = 120;

interface DiscardRefusedDialogProps {
  record: PendingRecord;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Lists what `discardRecord` deletes, and what is sent as a result. */
export function DiscardRefusedDialog({ record, ...handlers }: DiscardRefusedDialogProps) {
  const getPendingChanges = useSync((state) => state.getPendingChanges);
  const [refusedChange, ...laterChanges] = getPendingChanges(record.id);
  const dialogProps = { ...handlers, isDestructive: true, confirmLabel: COMMON_STRINGS.discard };
  const laterRows = laterChanges.map((change) => <ChangeRow key={change.itemId} change={change} />);

  if (!refusedChange || refusedChange.isCreation) {
    return (
      <ConfirmDialog
        {...dialogProps}
        title={DISCARD_STRINGS.formatRecordTitle(record.name)}
        message={
          refusedChange ? DISCARD_STRINGS.workOrderMessage : DISCARD_STRINGS.inspectionMessage
        }
      >
        {laterRows}
      </ConfirmDialog>
    );
  }
  return (
    <ConfirmDialog
      {...dialogProps}
      title={DISCARD_STRINGS.formatChangeTitle(record.name)}
      message={DISCARD_STRINGS.changeMessage}
    >
      <ChangeRow change={refusedChange} />
      {laterRows.length > 0 && (
        <AppText>{DISCARD_STRINGS.formatLaterChanges(laterRows.length)}</AppText>
      )}
      {laterRows}
    </ConfirmDialog>
  );
}

function ChangeRow({ change }: { change: PendingChange }) {
  const { t } = useI18n();
  const { toStatus, editedFields, note, photoCount } = change;
  const fieldLabels = editedFields.map((field) => DISCARD_STRINGS.fields[field]);
  const title = joinDetails(
    toStatus
      ? DISCARD_STRINGS.formatStatus(t(`common.workOrders.statuses.${toStatus}`))
      : note && DISCARD_STRINGS.note,
    fieldLabels.length > 0 && DISCARD_STRINGS.formatEdit(fieldLabels),
    photoCount > 0 && DISCARD_STRINGS.formatPhotoCount(photoCount),
  );
  return (
    <ListRow
      title={title}
      subtitle={truncate(note, { length: NOTE_PREVIEW_LENGTH, omission: '…' })}
    />
  );
}
