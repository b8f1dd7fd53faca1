import { Group, Stack } from '@mantine/core';
import { getWorkOrderLabel, isFinalStatus, type Translate, type WorkOrder } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useParams } from 'react-router';
import { useReferencedRecords } from '../../api/useReferencedRecords';
import { createWorkOrderQuery, useSeenReceipt } from '../../api/workOrders';
import { PageHeader } from '../../components/PageHeader';
import { RecordContent } from '../../components/RecordContent';
import { SplitLayout } from '../../components/SplitLayout';
import { useUnsavedChanges } from '../../forms/useUnsavedChanges';
import { useAreaNames } from '../../hooks/useAreaNames';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import { AssignmentEmailNotice } from './AssignmentEmailNotice';
import { AssignmentForm, type AssignmentValues } from './AssignmentForm';
import { AssignmentCard, DescriptionCard } from './DetailCards';
import { EscalationNotice } from './EscalationNotice';
import { HistoryCard } from './HistoryCard';
import { NoteForm } from './NoteForm';
import { TransitionActions } from './TransitionActions';
import { WorkOrderChips } from './WorkOrderChips';

const createListLink = (t: Translate) => ({
  to: '/work-orders',
  label: t('common.workOrders.listTitle'),
});

function WorkOrderDetail({ order }: { order: WorkOrder }) {
  const { t } = useI18n();
  const { getLocationName } = useNames();
  const { getAreaName } = useAreaNames();
  useReferencedRecords([order]);
  useSeenReceipt(order);
  const [edits, setEdits] = useState<Partial<AssignmentValues>>({});
  const [isNoteDirty, setIsNoteDirty] = useState(false);
  const hasEdits = !isFinalStatus(order.status) && Object.keys(edits).length > 0;
  useUnsavedChanges(() => isNoteDirty || hasEdits);
  return (
    <>
      <PageHeader
        title={getWorkOrderLabel(order)}
        subtitle={
          <Group gap="xs" mt={4} style={{ overflowWrap: 'anywhere' }}>
            <WorkOrderChips order={order} />
            {getLocationName(order.siteId, order.areaId && getAreaName(order.areaId))}
          </Group>
        }
        backLink={createListLink(t)}
        actions={<TransitionActions order={order} />}
      />
      <EscalationNotice order={order} />
      <AssignmentEmailNotice order={order} />
      <SplitLayout isNarrowFirst>
        <Stack>
          <DescriptionCard order={order} />
          <AssignmentCard
            order={order}
            form={<AssignmentForm order={order} edits={edits} setEdits={setEdits} />}
          />
        </Stack>
        <HistoryCard
          order={order}
          form={<NoteForm order={order} onDirtyChange={setIsNoteDirty} />}
        />
      </SplitLayout>
    </>
  );
}

export function WorkOrderDetailPage() {
  const { t } = useI18n();
  const { id = '' } = useParams();
  const query = useQuery(createWorkOrderQuery(id));
  return (
    <RecordContent query={query} recordKind="workOrder" listLink={createListLink(t)}>
      {(order) => <WorkOrderDetail key={order.id} order={order} />}
    </RecordContent>
  );
}
