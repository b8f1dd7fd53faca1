import { Stack } from '@mantine/core';
import {
  canEditWorkOrder,
  getRequesterLabel,
  isRequest,
  isActiveStatus,
  splitOrderPhotos,
  type WorkOrder,
} from '@tallywalk/core';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../api/session';
import { DetailList } from '../../components/DetailList';
import { SectionCard } from '../../components/SectionCard';
import { UserText } from '../../components/UserText';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import { ProofPhotos } from './ProofPhotos';
import { SourceInspection } from './SourceInspection';

export function DescriptionCard({ order }: { order: WorkOrder }) {
  const { t, formatDateTime } = useI18n();
  const { getUserName } = useNames();
  const { description, completionNote, inspectionId } = order;
  return (
    <SectionCard title={t('console.workOrders.job.title')}>
      <Stack gap="sm">
        {description && <UserText>{description}</UserText>}
        <ProofPhotos caption={order.title} {...splitOrderPhotos(order)} />
        <DetailList
          entries={{
            [t('common.workOrders.fields.creator')]:
              !isRequest(order) && getUserName(order.createdById),
            [t('common.workOrders.fields.requester')]: getRequesterLabel(order, t),
            [t('console.workOrders.job.created')]: formatDateTime(order.createdAt),
            [t('console.workOrders.job.source')]: inspectionId && (
              <SourceInspection order={order} />
            ),
            [t('console.workOrders.job.workDone')]: !isActiveStatus(order.status) &&
              completionNote && <UserText>{completionNote}</UserText>,
          }}
        />
      </Stack>
    </SectionCard>
  );
}

export function AssignmentCard({ order, form }: { order: WorkOrder; form: ReactNode }) {
  const { t, formatFullTime } = useI18n();
  const { getUserName } = useNames();
  const canEdit = canEditWorkOrder(useCurrentUser(), order);
  return (
    <SectionCard title={t('console.workOrders.assignment.title')}>
      {canEdit && form}
      <div data-print={canEdit ? 'only' : undefined}>
        <DetailList
          entries={{
            [t('common.workOrders.fields.assignee')]: getUserName(order.assigneeId),
            [t('common.workOrders.fields.priority')]: t(
              `common.workOrders.priorities.${order.priority}`,
            ),
            [t('common.workOrders.fields.due')]: formatFullTime(order.dueAt),
          }}
        />
      </div>
    </SectionCard>
  );
}
