import { useI18n, useIsCompactWindow, useSession, useWorkOrders } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import type { InspectionItemReference } from '../../store/workOrdersState';
import { Button, type ButtonProps } from '../common/Button';
import { IconButton } from '../common/IconButton';

interface ItemWorkOrderButtonProps extends InspectionItemReference, Pick<ButtonProps, 'style'> {
  itemLabel: string;
  isFailing: boolean;
  isIconOnly?: boolean;
}

/** Opens the item's work order, or offers to create one for a failing item. */
export function ItemWorkOrderButton({
  inspectionId,
  itemId,
  itemLabel,
  isFailing,
  isIconOnly = false,
  style,
}: ItemWorkOrderButtonProps) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const workOrder = useWorkOrders((state) => state.getItemWorkOrder(inspectionId, itemId));
  const isDeactivated = useSession((state) => state.isDeactivated);
  const icon = useIsCompactWindow() ? undefined : 'wrench-outline';

  if (workOrder) {
    const label = t(`phone.inspections.workOrderStatuses.${workOrder.status}`);
    const accessibilityLabel = `${label}: ${itemLabel}`;
    const openOrder = () => navigation.navigate('WorkOrderDetail', { workOrderId: workOrder.id });
    if (isIconOnly)
      return <IconButton icon="wrench-check" label={accessibilityLabel} onPress={openOrder} />;
    return (
      <Button
        variant="inline"
        style={style}
        trailingIcon="chevron-right"
        label={label}
        accessibilityLabel={accessibilityLabel}
        onPress={openOrder}
      />
    );
  }
  if (!isFailing || isDeactivated) return null;
  const createLabel = t('phone.inspections.createWorkOrderLabel', { itemLabel });
  const openForm = () => navigation.navigate('WorkOrderForm', { source: { inspectionId, itemId } });
  if (isIconOnly)
    return (
      <IconButton icon="wrench-outline" color="error" label={createLabel} onPress={openForm} />
    );
  return (
    <Button
      variant="inline"
      tone="error"
      icon={icon}
      style={style}
      label={t('phone.inspections.createWorkOrder')}
      accessibilityLabel={createLabel}
      onPress={openForm}
    />
  );
}
