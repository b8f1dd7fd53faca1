import { Group, Stack, Text, ThemeIcon } from '@mantine/core';
import {
  mdiAccountSwitchOutline,
  mdiArrowUpBoldOutline,
  mdiCommentTextOutline,
  mdiEyeOutline,
  mdiFlagOutline,
  mdiPencilOutline,
  mdiPlus,
} from '@mdi/js';
import { getWorkOrderHistory, type WorkOrder, type WorkOrderHistoryEntry } from '@tallywalk/core';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { PhotoGallery } from '../../components/PhotoGallery';
import { SectionCard } from '../../components/SectionCard';
import { UserText } from '../../components/UserText';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import classes from './HistoryCard.module.css';

const ICON_BY_TYPE: Record<WorkOrderHistoryEntry['type'], string> = {
  created: mdiPlus,
  status: mdiFlagOutline,
  reassigned: mdiAccountSwitchOutline,
  escalated: mdiArrowUpBoldOutline,
  note: mdiCommentTextOutline,
  edited: mdiPencilOutline,
  seen: mdiEyeOutline,
};

export function HistoryCard({ order, form }: { order: WorkOrder; form: ReactNode }) {
  const { t, formatDateTime, formatTimeZone } = useI18n();
  const { getUserName } = useNames();
  const entries = getWorkOrderHistory(order, { t, getUserName, formatTime: formatDateTime });
  return (
    <SectionCard
      title={t('common.workOrderHistory.title')}
      description={t('console.workOrders.historyOrder', { timeZone: formatTimeZone() })}
    >
      <ol className={classes.timeline}>
        {entries.map(({ id, type, at, title, notice, detail, photoIds }) => (
          <li key={id}>
            <ThemeIcon
              variant="light"
              color={type === 'escalated' || notice ? 'orange' : 'blue'}
              size={32}
              radius="50%"
            >
              <Icon path={ICON_BY_TYPE[type]} size={18} />
            </ThemeIcon>
            <Stack gap={4} pt={5}>
              <Group justify="space-between" gap="0 12px">
                <Text fw={600}>{title}</Text>
                <Text component="time" dateTime={at} size="sm" c="dimmed">
                  {formatDateTime(at)}
                </Text>
              </Group>
              {notice && (
                <Text size="sm" fw={600} c="dimmed">
                  {notice}
                </Text>
              )}
              {detail && <UserText>{detail}</UserText>}
              {type !== 'created' && photoIds.length > 0 && (
                <PhotoGallery
                  photos={photoIds.map((photoId) => ({ id: photoId, caption: title }))}
                />
              )}
            </Stack>
          </li>
        ))}
      </ol>
      {form}
    </SectionCard>
  );
}
