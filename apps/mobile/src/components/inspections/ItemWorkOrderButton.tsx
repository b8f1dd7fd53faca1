import { formatOrderNumber, formatOrderStatus, type ItemOrder } from '@tallywalk/core';
import { useState } from 'react';
import { useI18n, useIsCompactWindow, useSession, useUserStores, useWorkOrders } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import type { InspectionItemReference } from '../../store/workOrdersState';
import { Button, type ButtonProps } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ColleagueOrderDialog, DuplicateDialog } from './ItemOrderDialogs';

interface ItemWorkOrderButtonProps extends InspectionItemReference, Pick<ButtonProps, 'style'> {
  itemLabel: string;
  canCreate: boolean;
  isIconOnly?: boolean;
}

/** Opens the item's work order, or offers to create one. */
export function ItemWorkOrderButton(props: ItemWorkOrderButtonProps) {
  const { inspectionId, itemId, canCreate } = props;
  const order = useWorkOrders((state) => state.getItemWorkOrder(inspectionId, itemId));
  const isDeactivated = useSession((state) => state.isDeactivated);
  if (order) return <OpenOrderButton {...props} order={order} />;
  return canCreate && !isDeactivated ? <CreateOrderButton {...props} /> : null;
}

function OpenOrderButton(props: ItemWorkOrderButtonProps & { order: ItemOrder }) {
  const { order, itemLabel, isIconOnly, style } = props;
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { workOrders } = useUserStores();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { id, number, status } = order;
  const statusLabel = t(`phone.inspections.workOrderStatuses.${status}`);
  const label =
    number === null ? statusLabel : `${formatOrderNumber(number)} ${formatOrderStatus(order, t)}`;
  const accessibilityLabel = `${label}: ${itemLabel}`;

  function openOrder() {
    if (!workOrders.getState().workOrderById.has(id)) return setIsDialogOpen(true);
    navigation.navigate('WorkOrderDetail', { workOrderId: id });
  }

  return (
    <>
      {isIconOnly ? (
        <IconButton icon="wrench-check" label={accessibilityLabel} onPress={openOrder} />
      ) : (
        <Button
          variant="inline"
          style={style}
          trailingIcon="chevron-right"
          label={label}
          accessibilityLabel={accessibilityLabel}
          onPress={openOrder}
        />
      )}
      {isDialogOpen && (
        <ColleagueOrderDialog order={order} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

function CreateOrderButton(props: ItemWorkOrderButtonProps) {
  const { inspectionId, itemId, itemLabel, isIconOnly, style } = props;
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { workOrders } = useUserStores();
  const icon = useIsCompactWindow() ? undefined : 'wrench-outline';
  const [duplicates, setDuplicates] = useState<readonly ItemOrder[]>([]);
  const source = { inspectionId, itemId };
  const label = t('phone.inspections.createWorkOrderLabel', { itemLabel });

  function openForm() {
    setDuplicates([]);
    navigation.navigate('WorkOrderForm', { source });
  }

  function beginOrder() {
    const orders = workOrders.getState().getDuplicateOrders(source);
    if (orders.length > 0) setDuplicates(orders);
    else openForm();
  }

  return (
    <>
      {isIconOnly ? (
        <IconButton icon="wrench-outline" color="error" label={label} onPress={beginOrder} />
      ) : (
        <Button
          variant="inline"
          tone="error"
          icon={icon}
          style={style}
          label={t('phone.inspections.createWorkOrder')}
          accessibilityLabel={label}
          onPress={beginOrder}
        />
      )}
      {duplicates.length > 0 && (
        <DuplicateDialog
          source={source}
          orders={duplicates}
          onCreateNew={openForm}
          onClose={() => setDuplicates([])}
        />
      )}
    </>
  );
}
