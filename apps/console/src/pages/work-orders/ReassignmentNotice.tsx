import { Alert, Checkbox, Group, Text } from '@mantine/core';
import { useI18n } from '../../hooks/useI18n';

interface ReassignmentNoticeProps {
  /** The active orders whose assignee is inactive. */
  orderCount: number;
  isFiltered: boolean;
  onFilterChange: (isFiltered: boolean) => void;
}

export function ReassignmentNotice({
  orderCount,
  isFiltered,
  onFilterChange,
}: ReassignmentNoticeProps) {
  const { t } = useI18n();
  if (orderCount === 0 && !isFiltered) return null;
  return (
    <Alert role="status" color={orderCount > 0 ? 'orange' : 'blue'} p="sm" data-print="hidden">
      <Group justify="space-between" gap="xs">
        <Text size="sm" fw={600}>
          {t('console.workOrders.reassignment.summary', { count: orderCount })}
        </Text>
        <Checkbox
          label={t('console.workOrders.reassignment.filter')}
          checked={isFiltered}
          onChange={(event) => onFilterChange(event.currentTarget.checked)}
        />
      </Group>
    </Alert>
  );
}
