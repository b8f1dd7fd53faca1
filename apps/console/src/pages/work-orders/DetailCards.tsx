import { Stack } from '@mantine/core';
import {
  canEditWorkOrder,
  formatDateTime,
  formatFullTime,
  isActiveStatus,
  PRIORITY_LABELS,
  type WorkOrder,
} from '@tallywalk/core';
import type { ReactNode } from 'react';
import { useSetupData } from '../../api/bootstrap';
import { useCurrentUser } from '../../api/session';
import { DetailList } from '../../components/DetailList';
import { PhotoGallery } from '../../components/PhotoGallery';
import { SectionCard } from '../../components/SectionCard';
import { TextLink } from '../../components/TextLink';
import { UserText } from '../../components/UserText';
import { useNames } from '../../hooks/useNames';

export function DescriptionCard({ order }: { order: WorkOrder }) {
  const { timeZone } = useSetupData().organisation;
  const { getUserName } = useNames();
  const { description, completionNote, inspectionId, photoIds } = order;
  return (
    <SectionCard title="The job">
      <Stack gap="sm">
        {description && <UserText>{description}</UserText>}
        {photoIds.length > 0 && (
          <PhotoGallery photos={photoIds.map((id) => ({ id, caption: order.title }))} />
        )}
        <DetailList
          entries={{
            'Created by': getUserName(order.createdById),
            Created: formatDateTime(order.createdAt, timeZone),
            'Found in': inspectionId && (
              <TextLink to={`/inspections/${inspectionId}`}>An inspection</TextLink>
            ),
            'Work done': !isActiveStatus(order.status) && completionNote && (
              <UserText>{completionNote}</UserText>
            ),
          }}
        />
      </Stack>
    </SectionCard>
  );
}

export function AssignmentCard({ order, form }: { order: WorkOrder; form: ReactNode }) {
  const { timeZone } = useSetupData().organisation;
  const { getUserName } = useNames();
  const canEdit = canEditWorkOrder(useCurrentUser(), order);
  return (
    <SectionCard title="Who and when">
      {canEdit && form}
      <div data-print={canEdit ? 'only' : undefined}>
        <DetailList
          entries={{
            Assignee: getUserName(order.assigneeId),
            Priority: PRIORITY_LABELS[order.priority],
            Due: formatFullTime(order.dueAt, timeZone),
          }}
        />
      </div>
    </SectionCard>
  );
}
