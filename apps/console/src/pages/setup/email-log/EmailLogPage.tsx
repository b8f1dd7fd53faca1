import { Box, Button, Group, Stack } from '@mantine/core';
import { mdiEmailCheckOutline, mdiEmailOutline } from '@mdi/js';
import type { EmailDelivery, QueuedEmailsReply } from '@tallywalk/core';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSearchParams } from 'react-router';
import { requestJson } from '../../../api/client';
import { EmptyState } from '../../../components/EmptyState';
import { showError, showSuccess } from '../../../components/notifications';
import { PageHeader } from '../../../components/PageHeader';
import { Pager } from '../../../components/Pager';
import { QueryContent } from '../../../components/QueryContent';
import { SectionCard } from '../../../components/SectionCard';
import { FilterSegment, FilterSegments } from '../../../filters/FilterSegments';
import { useCursorPaging } from '../../../hooks/useCursorPaging';
import { useI18n } from '../../../hooks/useI18n';
import { DeliveryTable } from './DeliveryTable';
import { createEmailLogQuery, EMAIL_LOG_KEY } from './emailLogQuery';

function EmptyLog({ showsFailedOnly }: { showsFailedOnly: boolean }) {
  const { t } = useI18n();
  return showsFailedOnly ? (
    <EmptyState
      icon={mdiEmailCheckOutline}
      colour="green"
      title={t('console.emailLog.noFailures')}
    />
  ) : (
    <EmptyState
      icon={mdiEmailOutline}
      title={t('console.emailLog.empty.title')}
      description={t('console.emailLog.empty.description')}
    />
  );
}

export function EmailLogPage() {
  const { t, formatTimeZone } = useI18n();
  const queryClient = useQueryClient();
  const [searchParams, setSearchParams] = useSearchParams();
  const showsFailedOnly = searchParams.get('status') === 'failed';
  const { cursor, getPagerProps } = useCursorPaging();
  const logQuery = useQuery({
    ...createEmailLogQuery({ status: showsFailedOnly ? 'failed' : undefined, cursor }),
    placeholderData: keepPreviousData,
  });
  const failedCount = logQuery.data?.failedCount ?? 0;

  const mutationCallbacks = {
    onError: (error: Error) => showError(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [EMAIL_LOG_KEY] }),
  };
  const sendTest = useMutation({
    ...mutationCallbacks,
    mutationFn: () => requestJson<EmailDelivery>('/admin/emails/test', { method: 'POST' }),
    onSuccess: ({ recipientEmail }) =>
      showSuccess(t('console.emailLog.testQueued', { email: recipientEmail })),
  });
  const retry = useMutation({
    ...mutationCallbacks,
    mutationFn: (path: string) => requestJson<QueuedEmailsReply>(path, { method: 'POST' }),
    onSuccess: ({ queuedCount }) =>
      showSuccess(
        queuedCount > 0
          ? t('console.emailLog.retryQueued', { count: queuedCount })
          : t('console.emailLog.nothingToRetry'),
      ),
  });
  const showAll = () => setSearchParams({});

  return (
    <>
      <PageHeader
        title={t('console.navigation.emailLog')}
        subtitle={`${t('console.content.newestFirst')} · ${formatTimeZone()}`}
        actions={
          <Button
            variant="outline"
            loading={sendTest.isPending}
            onClick={() => sendTest.mutate(undefined, { onSuccess: showAll })}
          >
            {t('console.emailLog.sendTest')}
          </Button>
        }
      />
      <SectionCard>
        <Stack gap="xs">
          <Group justify="space-between" gap="xs">
            <Box w={{ base: '100%', xs: 'auto' }}>
              <FilterSegments label={t('console.fields.status')}>
                <FilterSegment isSelected={!showsFailedOnly} onClick={showAll}>
                  {t('console.emailLog.all')}
                </FilterSegment>
                <FilterSegment
                  isSelected={showsFailedOnly}
                  onClick={() => setSearchParams({ status: 'failed' })}
                >
                  {t('console.emailLog.failedOnly', { count: failedCount })}
                </FilterSegment>
              </FilterSegments>
            </Box>
            {failedCount > 0 && (
              <Button
                disabled={retry.isPending}
                onClick={() => retry.mutate('/admin/emails/retry', { onSuccess: showAll })}
              >
                {t('console.emailLog.retryAll')}
              </Button>
            )}
          </Group>
          <QueryContent query={logQuery}>
            {({ deliveries, nextCursor }) => (
              <div>
                {deliveries.length > 0 ? (
                  <DeliveryTable
                    deliveries={deliveries}
                    isRetrying={retry.isPending}
                    onRetry={(id) => retry.mutate(`/admin/emails/${id}/retry`)}
                  />
                ) : (
                  <EmptyLog showsFailedOnly={showsFailedOnly} />
                )}
                <Pager {...getPagerProps(nextCursor)} />
              </div>
            )}
          </QueryContent>
        </Stack>
      </SectionCard>
    </>
  );
}
