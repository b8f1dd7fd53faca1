import { Box, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiMessageAlertOutline } from '@mdi/js';
import { formatRequestStatus, type RequestListReply, type RequestProgress } from '@tallywalk/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import compact from 'lodash/compact.js';
import { requestJson } from '../../api/client';
import { usePermission } from '../../api/session';
import { DividedList } from '../../components/DividedList';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { Pager } from '../../components/Pager';
import { PhotoGallery } from '../../components/PhotoGallery';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { StatusChip } from '../../components/StatusChip';
import { UserText } from '../../components/UserText';
import { useCursorPaging } from '../../hooks/useCursorPaging';
import { useI18n } from '../../hooks/useI18n';
import { useOwnSites } from '../../hooks/useOwnSites';
import { NotFoundPage } from '../../shell/NotFoundPage';
import { AddButton } from '../setup/common/AddButton';
import { RequestDialog } from './RequestDialog';

const REFETCH_INTERVAL_MS = 60_000;
const TONE_BY_STATUS = {
  received: 'info',
  being_fixed: 'warning',
  fixed: 'success',
  cancelled: 'neutral',
} as const;

function RequestEntry({ request }: { request: RequestProgress }) {
  const i18n = useI18n();
  const { t, formatDateTime } = i18n;
  const { number, areaName, siteName, status, photoIds } = request;
  const caption = t('common.requests.afterPhotos');
  return (
    <Stack component="li" gap={6}>
      <Group justify="space-between" align="start" gap="xs">
        <Box flex="1 1 14rem" miw={0}>
          <Text fw={600}>{compact([areaName, siteName]).join(', ')}</Text>
          <Text size="sm" c="dimmed">
            {t('common.requests.title', { number })} ·{' '}
            {t('common.requests.sentAt', { time: formatDateTime(request.createdAt) })}
          </Text>
        </Box>
        <StatusChip tone={TONE_BY_STATUS[status]}>{formatRequestStatus(i18n, request)}</StatusChip>
      </Group>
      <UserText>{request.description}</UserText>
      {photoIds.length > 0 && (
        <>
          <Text size="sm" c="dimmed">
            {caption}
          </Text>
          <PhotoGallery photos={photoIds.map((id) => ({ id, caption }))} />
        </>
      )}
    </Stack>
  );
}

function RequestList() {
  const { t } = useI18n();
  const sites = useOwnSites().filter((site) => site.acceptsRequests && !site.archived);
  const [isDialogOpen, dialog] = useDisclosure();
  const { cursor, getPagerProps } = useCursorPaging();
  const listQuery = useQuery({
    queryKey: ['requests', cursor],
    queryFn: ({ signal }) =>
      requestJson<RequestListReply>('/requests', { query: { cursor }, signal }),
    placeholderData: keepPreviousData,
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  return (
    <>
      <PageHeader
        title={t('console.navigation.requests')}
        subtitle={sites.length === 0 && t('console.requests.notAccepted')}
        actions={
          sites.length > 0 && (
            <AddButton onClick={dialog.open}>{t('console.requests.add')}</AddButton>
          )
        }
      />
      <SectionCard title={t('console.requests.listTitle')}>
        <QueryContent query={listQuery}>
          {({ requests, nextCursor }) =>
            requests.length > 0 ? (
              <div>
                <DividedList>
                  {requests.map((request) => (
                    <RequestEntry key={request.number} request={request} />
                  ))}
                </DividedList>
                <Pager {...getPagerProps(nextCursor)} />
              </div>
            ) : (
              <EmptyState
                icon={mdiMessageAlertOutline}
                title={t('console.requests.empty.title')}
                description={t('console.requests.empty.description')}
              />
            )
          }
        </QueryContent>
      </SectionCard>
      {isDialogOpen && <RequestDialog sites={sites} onClose={dialog.close} />}
    </>
  );
}

/** Staff see requests as work orders instead. */
export function RequestsPage() {
  return usePermission('makeRequests') ? <RequestList /> : <NotFoundPage />;
}
