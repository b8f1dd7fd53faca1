import { Stack, Text } from '@mantine/core';
import { describeOverdue } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { createWorkOrderListQuery } from '../../api/workOrders';
import { DividedList } from '../../components/DividedList';
import { Pager } from '../../components/Pager';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { TextLink } from '../../components/TextLink';
import { useCursorPaging } from '../../hooks/useCursorPaging';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import { useNowMs } from '../../hooks/useNowMs';
import { WorkOrderChips } from '../work-orders/WorkOrderChips';

export function InspectionWorkOrdersCard({ inspectionId }: { inspectionId: string }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { getUserName } = useNames();
  const nowMs = useNowMs();
  const { cursor, getPagerProps } = useCursorPaging();
  const listQuery = useQuery(createWorkOrderListQuery({ inspectionId, cursor }));
  return (
    <SectionCard title={t('console.navigation.workOrders')}>
      <QueryContent query={listQuery}>
        {({ workOrders, nextCursor }) => (
          <div>
            {workOrders.length === 0 && (
              <Text c="dimmed">{t('console.inspections.noWorkOrders')}</Text>
            )}
            <DividedList>
              {workOrders.map((order) => (
                <Stack component="li" key={order.id} gap={4}>
                  <TextLink to={`/work-orders/${order.id}`}>{order.title}</TextLink>
                  <Text size="sm" c="dimmed">
                    {[getUserName(order.assigneeId), describeOverdue(order, nowMs, i18n)]
                      .filter(Boolean)
                      .join(' · ')}
                  </Text>
                  <WorkOrderChips order={order} />
                </Stack>
              ))}
            </DividedList>
            <Pager {...getPagerProps(nextCursor)} />
          </div>
        )}
      </QueryContent>
    </SectionCard>
  );
}
