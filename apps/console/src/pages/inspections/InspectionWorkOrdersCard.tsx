import { Stack, Text } from '@mantine/core';
import { getWorkOrderLabel } from '@tallywalk/core';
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
import { useLatenessText } from '../work-orders/useLatenessText';
import { WorkOrderChips } from '../work-orders/WorkOrderChips';

export function InspectionWorkOrdersCard({ inspectionId }: { inspectionId: string }) {
  const { t } = useI18n();
  const { getUserName } = useNames();
  const describeLateness = useLatenessText();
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
                  <TextLink to={`/work-orders/${order.id}`}>{getWorkOrderLabel(order)}</TextLink>
                  <Text size="sm" c="dimmed">
                    {[getUserName(order.assigneeId), describeLateness(order)]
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
