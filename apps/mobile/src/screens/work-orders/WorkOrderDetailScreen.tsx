import { useIsFocused } from '@react-navigation/native';
import {
  canEditWorkOrder,
  getWorkOrderTransitions,
  formatOrderNumber,
  splitOrderPhotos,
  type WorkOrderTransition,
} from '@tallywalk/core';
import without from 'lodash/without.js';
import { useEffect, useState } from 'react';
import {
  AppText,
  BeforeAfterPhotos,
  Button,
  EmptyState,
  IconButton,
  Screen,
  SectionHeading,
  UnsentNotice,
  useSnackbar,
  type IconName,
} from '../../components';
import { useAdapters, useI18n, useSession, useSetup, useSync, useWorkOrders } from '../../hooks';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import type { LocalWorkOrder } from '../../store/workOrdersState';
import { ActionDialog, type DialogRequest } from './ActionDialog';
import { AssignmentEmailNotice } from './AssignmentEmailNotice';
import { IgnoredTransitionNotice } from './IgnoredTransitionNotice';
import { describeSaveFailure } from '../../components/sync/saveErrorText';
import { ReopeningNotice } from './ReopeningNotice';
import { WorkOrderChips } from './WorkOrderChips';
import { WorkOrderDetailsCard } from './WorkOrderDetailsCard';
import { WorkOrderHistory } from './WorkOrderHistory';

/** The transitions that move an order forward. One is the screen's main action. */
const FORWARD_TRANSITION_ICONS: Partial<Record<WorkOrderTransition, IconName>> = {
  start: 'play',
  complete: 'check',
  close: 'check-all',
};

export function WorkOrderDetailScreen({ route }: ScreenProps<'WorkOrderDetail'>) {
  const { t } = useI18n();
  const workOrder = useWorkOrders((state) => state.workOrderById.get(route.params.workOrderId));
  const { syncedBeforeLinkAt } = route.params;
  const isDownloadComplete = useSync(
    (state) => state.isDownloadComplete && state.lastSyncAt !== syncedBeforeLinkAt,
  );
  // Held here, so that the dialog keeps its input when a sync removes the order.
  const [dialog, setDialog] = useState<DialogRequest | null>(route.params.actionDraft ?? null);
  return (
    <>
      {workOrder ? (
        <WorkOrderDetail
          key={workOrder.id}
          workOrder={workOrder}
          onOpenDialog={(action) => setDialog({ action, workOrder })}
        />
      ) : (
        <Screen title={t('common.workOrders.detailTitle')}>
          <EmptyState
            illustration="toolbox"
            message={
              isDownloadComplete
                ? t('phone.workOrders.unavailable')
                : t('phone.workOrders.notDownloaded')
            }
          />
        </Screen>
      )}
      {dialog && <ActionDialog {...dialog} onClose={() => setDialog(null)} />}
    </>
  );
}

interface WorkOrderDetailProps {
  workOrder: LocalWorkOrder;
  onOpenDialog: (action: DialogRequest['action']) => void;
}

function WorkOrderDetail({ workOrder, onOpenDialog }: WorkOrderDetailProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const { haptics } = useAdapters();
  const user = useSetup((state) => state.currentUser);
  const canWrite = useSession((state) => !state.isDeactivated);
  const changeStatus = useWorkOrders((state) => state.changeStatus);
  const transitions = canWrite ? getWorkOrderTransitions(user, workOrder) : [];
  const forwardTransition = transitions.find(
    (transition) => transition in FORWARD_TRANSITION_ICONS,
  );
  // A completed order is either closed or reopened, so those two share the bottom bar.
  const secondaryAction = transitions.includes('reopen') ? 'reopen' : 'note';
  const otherActions = without<WorkOrderTransition | 'note'>(
    canWrite ? ['note', ...transitions] : [],
    secondaryAction,
    forwardTransition ?? secondaryAction,
  );
  const { id, number, seenAt, assigneeId } = workOrder;
  const isFocused = useIsFocused();
  const markSeen = useWorkOrders((state) => state.markSeen);
  useEffect(() => {
    if (isFocused && seenAt === null && assigneeId === user.id) markSeen(id);
  }, [isFocused, seenAt, assigneeId, user.id, markSeen, id]);

  function beginTransition(transition: WorkOrderTransition) {
    if (transition !== 'start') return onOpenDialog(transition);
    const result = changeStatus(workOrder.id, 'in_progress');
    if (result.ok) haptics.playSuccess();
    else showSnackbar({ tone: 'error', message: describeSaveFailure(result, i18n) });
  }

  function renderOutlinedAction(action: WorkOrderTransition | 'note') {
    const isNote = action === 'note';
    return (
      <Button
        key={action}
        variant="outlined"
        tone={action === 'cancel' ? 'error' : 'primary'}
        label={
          isNote ? t('common.workOrders.addNote') : t(`common.workOrders.transitions.${action}`)
        }
        onPress={() => (isNote ? onOpenDialog(action) : beginTransition(action))}
      />
    );
  }

  const title =
    number === null
      ? t('common.workOrders.detailTitle')
      : t('phone.workOrders.numberedTitle', { number: formatOrderNumber(number) });
  const editButton = canWrite && canEditWorkOrder(user, workOrder) && (
    <IconButton
      icon="pencil-outline"
      label={t('phone.workOrders.editTitle')}
      onPress={() => navigation.push('WorkOrderForm', { workOrderId: workOrder.id })}
    />
  );
  const actions = canWrite && (
    <>
      {renderOutlinedAction(secondaryAction)}
      {forwardTransition && (
        <Button
          icon={FORWARD_TRANSITION_ICONS[forwardTransition]}
          label={t(`common.workOrders.transitions.${forwardTransition}`)}
          onPress={() => beginTransition(forwardTransition)}
        />
      )}
    </>
  );

  return (
    <Screen title={title} headerAction={editButton} actions={actions}>
      <AppText role="heading" aria-level={2} variant="title">
        {workOrder.title}
      </AppText>
      <WorkOrderChips workOrder={workOrder} showsDuration />
      <UnsentNotice recordId={workOrder.id} isOnServer={!workOrder.isUnsent} />
      <IgnoredTransitionNotice workOrder={workOrder} />
      <ReopeningNotice workOrder={workOrder} />
      <AssignmentEmailNotice workOrder={workOrder} />
      {workOrder.description ? <AppText selectable>{workOrder.description}</AppText> : null}
      <BeforeAfterPhotos {...splitOrderPhotos(workOrder)} />
      <WorkOrderDetailsCard workOrder={workOrder} />
      <SectionHeading title={t('common.workOrderHistory.title')} />
      <WorkOrderHistory workOrder={workOrder} />
      {otherActions.map(renderOutlinedAction)}
    </Screen>
  );
}
