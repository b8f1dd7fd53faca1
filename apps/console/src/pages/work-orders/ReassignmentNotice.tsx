import { Alert, Checkbox, Group, Text } from '@mantine/core';
import { formatCount } from '@tallywalk/core';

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
  if (orderCount === 0 && !isFiltered) return null;
  return (
    <Alert role="status" color={orderCount > 0 ? 'orange' : 'blue'} p="sm" data-print="hidden">
      <Group justify="space-between" gap="xs">
        <Text size="sm" fw={600}>
          {formatCount(orderCount, 'work order is', 'work orders are')} with a deactivated user
        </Text>
        <Checkbox
          label="Show only work that needs reassigning"
          checked={isFiltered}
          onChange={(event) => onFilterChange(event.currentTarget.checked)}
        />
      </Group>
    </Alert>
  );
}
