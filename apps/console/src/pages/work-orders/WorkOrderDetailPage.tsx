import { Group, Stack } from '@mantine/core';
import type { WorkOrder } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { createWorkOrderQuery } from '../../api/workOrders';
import { PageHeader } from '../../components/PageHeader';
import { RecordContent } from '../../components/RecordContent';
import { SplitLayout } from '../../components/SplitLayout';
import { useNames } from '../../hooks/useNames';
import { AssignmentCard, DescriptionCard } from './DetailCards';
import { EscalationNotice } from './EscalationNotice';
import { HistoryCard } from './HistoryCard';
import { TransitionActions } from './TransitionActions';
import { WorkOrderChips } from './WorkOrderChips';

const LIST_LINK = { to: '/work-orders', label: 'Work orders' };

function WorkOrderDetail({ order }: { order: WorkOrder }) {
  const { getLocationName } = useNames();
  return (
    <>
      <PageHeader
        title={order.title}
        subtitle={
          <Group gap="xs" mt={4} style={{ overflowWrap: 'anywhere' }}>
            <WorkOrderChips order={order} />
            {getLocationName(order)}
          </Group>
        }
        backLink={LIST_LINK}
        actions={<TransitionActions order={order} />}
      />
      <EscalationNotice order={order} />
      <SplitLayout isNarrowFirst>
        <Stack>
          <DescriptionCard order={order} />
          <AssignmentCard order={order} />
        </Stack>
        <HistoryCard order={order} />
      </SplitLayout>
    </>
  );
}

export function WorkOrderDetailPage() {
  const { id = '' } = useParams();
  const query = useQuery(createWorkOrderQuery(id));
  return (
    <RecordContent query={query} recordName="Work order" listLink={LIST_LINK}>
      {(order) => <WorkOrderDetail key={order.id} order={order} />}
    </RecordContent>
  );
}
