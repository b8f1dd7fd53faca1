import { Button, Notice } from '../../components';
import { REASSIGNMENT_STRINGS } from '../../constants/strings/reassignment';

interface ReassignmentFilterProps {
  /** The list's active orders whose assignee is inactive. */
  orderCount: number;
  isFiltered: boolean;
  onChange: (isFiltered: boolean) => void;
}

export function ReassignmentFilter({ orderCount, isFiltered, onChange }: ReassignmentFilterProps) {
  if (orderCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="account-off-outline"
      message={REASSIGNMENT_STRINGS.formatSummary(orderCount)}
    >
      <Button
        variant="inline"
        label={isFiltered ? REASSIGNMENT_STRINGS.showAll : REASSIGNMENT_STRINGS.showFiltered}
        onPress={() => onChange(!isFiltered)}
      />
    </Notice>
  );
}
