import { ConfirmDialog } from '../../components';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { WORK_ORDER_STRINGS } from '../../constants/strings/workOrders';

export function DiscardDialog(handlers: { onConfirm: () => void; onCancel: () => void }) {
  return (
    <ConfirmDialog
      isDestructive
      title={WORK_ORDER_STRINGS.discardTitle}
      confirmLabel={COMMON_STRINGS.discard}
      cancelLabel={COMMON_STRINGS.keepEditing}
      {...handlers}
    />
  );
}
