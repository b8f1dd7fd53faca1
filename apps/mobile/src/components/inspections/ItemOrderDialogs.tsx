import type { ItemOrder } from '@tallywalk/core';
import { useState, type PropsWithChildren } from 'react';
import { useAdapters, useI18n, useUserStores } from '../../hooks';
import type { InspectionItemReference } from '../../store/workOrdersState';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { AppDialog } from '../dialogs/AppDialog';
import { describeSaveFailure } from '../sync/saveErrorText';
import { useItemOrderText } from './useItemOrderText';

function ItemOrderRow({ order, children }: PropsWithChildren<{ order: ItemOrder }>) {
  const { name, details } = useItemOrderText(order);
  return (
    <ListRow icon="wrench-outline" title={name} subtitle={details}>
      {children}
    </ListRow>
  );
}

interface DuplicateDialogProps {
  source: InspectionItemReference;
  orders: readonly ItemOrder[];
  onCreateNew: () => void;
  onClose: () => void;
}

/** Offers to add a finding to an active order for the same area and item. */
export function DuplicateDialog({ source, orders, onCreateNew, onClose }: DuplicateDialogProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const { workOrders } = useUserStores();
  const { haptics } = useAdapters();
  const [error, setError] = useState<string>();

  function addFinding(order: ItemOrder) {
    const result = workOrders.getState().addFinding(order, source);
    if (!result.ok) return setError(describeSaveFailure(result, i18n));
    haptics.playSuccess();
    onClose();
  }

  return (
    <AppDialog
      title={t('common.findings.title')}
      onDismiss={onClose}
      actions={
        <>
          <Button variant="outlined" label={t('phone.actions.cancel')} onPress={onClose} />
          <Button
            variant="outlined"
            label={t('phone.itemOrders.createNew')}
            onPress={onCreateNew}
          />
        </>
      }
    >
      <AppText>{t('common.findings.advice')}</AppText>
      {error && <Notice tone="error" message={error} />}
      {orders.map((order) => (
        <ItemOrderRow key={order.id} order={order}>
          <Button label={t('common.findings.add')} onPress={() => addFinding(order)} />
        </ItemOrderRow>
      ))}
    </AppDialog>
  );
}

/** All that an inspector may know of a colleague's order. */
export function ColleagueOrderDialog({
  order,
  onClose,
}: {
  order: ItemOrder;
  onClose: () => void;
}) {
  const { t } = useI18n();
  return (
    <AppDialog
      title={t('common.workOrders.detailTitle')}
      onDismiss={onClose}
      actions={<Button variant="outlined" label={t('phone.actions.close')} onPress={onClose} />}
    >
      <ItemOrderRow order={order} />
      <AppText color="mutedText">{t('phone.itemOrders.colleagueOrder')}</AppText>
    </AppDialog>
  );
}
