import { Box, Button, Group, Stack } from '@mantine/core';
import { mdiEmailCheckOutline, mdiEmailOutline } from '@mdi/js';
import {
  type EmailDelivery,
  formatCount,
  formatTimeZone,
  type QueuedEmailsReply,
} from '@tallywalk/core';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSearchParams } from 'react-router';
import { useSetupData } from '../../../api/bootstrap';
import { requestJson } from '../../../api/client';
import { EmptyState } from '../../../components/EmptyState';
import { formatNumber } from '../../../components/formatNumber';
import { showError, showSuccess } from '../../../components/notifications';
import { PageHeader } from '../../../components/PageHeader';
import { Pager } from '../../../components/Pager';
import { QueryContent } from '../../../components/QueryContent';
import { SectionCard } from '../../../components/SectionCard';
import { FilterSegment, FilterSegments } from '../../../filters/FilterSegments';
import { useCursorPaging } from '../../../hooks/useCursorPaging';
import { DeliveryTable } from './DeliveryTable';
import { createEmailLogQuery, EMAIL_LOG_KEY } from './emailLogQuery';

function EmptyLog({ showsFailedOnly }: { showsFailedOnly: boolean }) {
  return showsFailedOnly ? (
    <EmptyState icon={mdiEmailCheckOutline} colour="green" title="No failed e-mails" />
  ) : (
    <EmptyState
      icon={mdiEmailOutline}
      title="No e-mails yet"
      description="Scores, work orders and invitations will be listed here. Send yourself a test e-mail to check that they can go out."
    />
  );
}

export function EmailLogPage() {
  const { timeZone } = useSetupData().organisation;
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
    onSuccess: ({ recipientEmail }) => showSuccess(`Sending a test e-mail to ${recipientEmail}`),
  });
  const retry = useMutation({
    ...mutationCallbacks,
    mutationFn: (path: string) => requestJson<QueuedEmailsReply>(path, { method: 'POST' }),
    onSuccess: ({ queuedCount }) =>
      showSuccess(
        queuedCount > 0
          ? `Sending ${formatCount(queuedCount, 'e-mail')} again`
          : 'Nothing is left to send to the current recipients',
      ),
  });
  const showAll = () => setSearchParams({});

  return (
    <>
      <PageHeader
        title="E-mail log"
        subtitle={`Newest first · ${formatTimeZone(timeZone)}`}
        actions={
          <Button
            variant="outline"
            loading={sendTest.isPending}
            onClick={() => sendTest.mutate(undefined, { onSuccess: showAll })}
          >
            Send a test e-mail
          </Button>
        }
      />
      <SectionCard>
        <Stack gap="xs">
          <Group justify="space-between" gap="xs">
            <Box w={{ base: '100%', xs: 'auto' }}>
              <FilterSegments label="Status">
                <FilterSegment isSelected={!showsFailedOnly} onClick={showAll}>
                  All
                </FilterSegment>
                <FilterSegment
                  isSelected={showsFailedOnly}
                  onClick={() => setSearchParams({ status: 'failed' })}
                >
                  Failed ({formatNumber(failedCount)})
                </FilterSegment>
              </FilterSegments>
            </Box>
            {failedCount > 0 && (
              <Button
                disabled={retry.isPending}
                onClick={() => retry.mutate('/admin/emails/retry', { onSuccess: showAll })}
              >
                Send all failed again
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
