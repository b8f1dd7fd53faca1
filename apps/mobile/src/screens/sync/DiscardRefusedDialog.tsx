import truncate from 'lodash/truncate.js';
import { AppText, ConfirmDialog, joinDetails, ListRow } from '../../components';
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
  const { t } = useI18n();
  const getPendingChanges = useSync((state) => state.getPendingChanges);
  const [refusedChange, ...laterChanges] = getPendingChanges(record.id);
  const dialogProps = {
    ...handlers,
    isDestructive: true,
    confirmLabel: t('phone.actions.discard'),
  };
  const laterRows = laterChanges.map((change) => <ChangeRow key={change.itemId} change={change} />);

  if (!refusedChange || refusedChange.isCreation) {
    return (
      <ConfirmDialog
        {...dialogProps}
        title={t('phone.discard.recordTitle', { name: record.name })}
        message={
          refusedChange ? t('phone.discard.workOrderMessage') : t('phone.discard.inspectionMessage')
        }
      >
        {laterRows}
      </ConfirmDialog>
    );
  }
  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('phone.discard.changeTitle', { name: record.name })}
      message={t('phone.discard.changeMessage')}
    >
      <ChangeRow change={refusedChange} />
      {laterRows.length > 0 && (
        <AppText>{t('phone.discard.laterChanges', { count: laterRows.length })}</AppText>
      )}
      {laterRows}
    </ConfirmDialog>
  );
}

function ChangeRow({ change }: { change: PendingChange }) {
  const { t } = useI18n();
  const { toStatus, editedFields, note, photoCount } = change;
  const fieldLabels = editedFields.map((field) => t(`phone.discard.fields.${field}`));
  const title = joinDetails(
    toStatus ? t(`phone.discard.statuses.${toStatus}`) : note && t('phone.discard.note'),
    fieldLabels.length > 0 && t('phone.discard.edit', { fields: fieldLabels.join(', ') }),
    photoCount > 0 && t('phone.photos.photoCount', { count: photoCount }),
  );
  return (
    <ListRow
      title={title}
      subtitle={truncate(note, { length: NOTE_PREVIEW_LENGTH, omission: '…' })}
    />
  );
}
