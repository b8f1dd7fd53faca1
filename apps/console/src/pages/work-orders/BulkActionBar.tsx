import { Button, Checkbox, Group } from '@mantine/core';
import {
  canEditWorkOrder,
  getWorkOrderTransitions,
  isActiveStatus,
  type WorkOrderSummary,
} from '@tallywalk/core';
import map from 'lodash/map.js';
import { useState } from 'react';
import { useCurrentUser } from '../../api/session';
import { showSuccess, showWarning } from '../../components/notifications';
import { useI18n } from '../../hooks/useI18n';
import { BulkCloseDialog, BulkReassignDialog } from './BulkDialogs';

const DIALOG_BY_ACTION = { reassign: BulkReassignDialog, close: BulkCloseDialog };
const ACTIONS = ['reassign', 'close'] as const;
type BulkAction = (typeof ACTIONS)[number];

export type OrderSelection = ReturnType<typeof useOrderSelection>;

/** Only orders that are listed count as selected, so an action never reaches one out of sight. */
export function useOrderSelection(listedOrders: readonly WorkOrderSummary[]) {
  const user = useCurrentUser();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const selectableOrders = listedOrders.filter((order) => canEditWorkOrder(user, order));
  return {
    selectableOrders,
    selectedOrders: selectableOrders.filter((order) => checkedIds.includes(order.id)),
    setSelected(orders: readonly WorkOrderSummary[], isSelected: boolean) {
      const ids = map(orders, 'id');
      setCheckedIds((others) =>
        isSelected ? [...others, ...ids] : others.filter((id) => !ids.includes(id)),
      );
    },
  };
}

export function BulkActionBar({ selection }: { selection: OrderSelection }) {
  const { t } = useI18n();
  const user = useCurrentUser();
  const { selectableOrders, selectedOrders } = selection;
  // The dialog keeps its orders when the list is fetched again.
  const [request, setRequest] = useState<{ action: BulkAction; orders: WorkOrderSummary[] }>();
  const count = selectedOrders.length;
  const isAllSelected = count === selectableOrders.length;
  const ordersByAction = {
    reassign: selectedOrders.filter((order) => isActiveStatus(order.status)),
    close: selectedOrders.filter((order) => getWorkOrderTransitions(user, order).includes('close')),
  };

  function renderDialog({ action, orders }: NonNullable<typeof request>) {
    const Dialog = DIALOG_BY_ACTION[action];
    function reportOutcome(changedOrders: WorkOrderSummary[]) {
      const skippedCount = orders.length - changedOrders.length;
      if (changedOrders.length > 0)
        showSuccess(t(`console.bulkOrders.${action}.done`, { count: changedOrders.length }));
      if (skippedCount > 0) showWarning(t('console.bulkOrders.skipped', { count: skippedCount }));
      selection.setSelected(changedOrders, false);
      setRequest(undefined);
    }
    return <Dialog orders={orders} onSaved={reportOutcome} onClose={() => setRequest(undefined)} />;
  }

  return (
    <>
      {selectableOrders.length > 0 && (
        <Group gap="xs" mih={44} px={8} data-print="hidden">
          <Checkbox
            mr="xs"
            label={
              count > 0
                ? t('console.bulkOrders.selected', { count })
                : t('console.bulkOrders.selectAll')
            }
            checked={isAllSelected}
            indeterminate={count > 0 && !isAllSelected}
            onChange={() => selection.setSelected(selectableOrders, !isAllSelected)}
          />
          {ACTIONS.filter((action) => ordersByAction[action].length > 0).map((action) => (
            <Button
              key={action}
              variant="outline"
              onClick={() => setRequest({ action, orders: ordersByAction[action] })}
            >
              {t(`console.bulkOrders.${action}.action`, {
                orderCount: ordersByAction[action].length,
              })}
            </Button>
          ))}
        </Group>
      )}
      {request && renderDialog(request)}
    </>
  );
}
