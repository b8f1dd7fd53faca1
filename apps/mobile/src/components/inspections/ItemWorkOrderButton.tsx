import { useI18n, useIsCompactWindow, useSession, useWorkOrders } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import type { InspectionItemReference } from '../../store/workOrdersState';
import { Button, type ButtonProps } from '../common/Button';

interface ItemWorkOrderButtonProps extends InspectionItemReference, Pick<ButtonProps, 'style'> {
  itemLabel: string;
  isFailing: boolean;
}

/** Opens the item's work order, or offers to create one for a failing item. */
export function ItemWorkOrderButton({
  inspectionId,
  itemId,
  itemLabel,
  isFailing,
  style,
}: ItemWorkOrderButtonProps) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const workOrder = useWorkOrders((state) => state.getItemWorkOrder(inspectionId, itemId));
  const isDeactivated = useSession((state) => state.isDeactivated);
  const icon = useIsCompactWindow() ? undefined : 'wrench-outline';

  if (workOrder) {
    const label = t(`phone.inspections.workOrderStatuses.${workOrder.status}`);
    return (
      <Button
        variant="inline"
        style={style}
        trailingIcon="chevron-right"
        label={label}
        accessibilityLabel={`${label}: ${itemLabel}`}
        onPress={() => navigation.navigate('WorkOrderDetail', { workOrderId: workOrder.id })}
      />
    );
  }
  if (!isFailing || isDeactivated) return null;
  return (
    <Button
      variant="inline"
      tone="error"
      icon={icon}
      style={style}
      label={t('phone.inspections.createWorkOrder')}
      accessibilityLabel={t('phone.inspections.createWorkOrderLabel', { itemLabel })}
      onPress={() => navigation.navigate('WorkOrderForm', { source: { inspectionId, itemId } })}
    />
  );
}
