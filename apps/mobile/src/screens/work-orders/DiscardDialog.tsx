import { ConfirmDialog } from '../../components';
import { WORK_ORDER_STRINGS } from '../../constants/strings/workOrders';

export function DiscardDialog(handlers: { onConfirm: () => void; onCancel: () => void }) {
  return (
    <ConfirmDialog
      isDestructive
      title={WORK_ORDER_STRINGS.discardTitle}
      confirmLabel={WORK_ORDER_STRINGS.discard}
      cancelLabel={WORK_ORDER_STRINGS.keepEditing}
      {...handlers}
    />
  );
}
