import { Button, Notice } from '../../components';
import { useI18n } from '../../hooks';

interface ReassignmentFilterProps {
  /** The list's active orders whose assignee is inactive. */
  orderCount: number;
  isFiltered: boolean;
  onChange: (isFiltered: boolean) => void;
}

export function ReassignmentFilter({ orderCount, isFiltered, onChange }: ReassignmentFilterProps) {
  const { t } = useI18n();
  if (orderCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="account-off-outline"
      message={t('phone.workOrders.reassignment.summary', { count: orderCount })}
    >
      <Button
        variant="inline"
        label={
          isFiltered
            ? t('phone.workOrders.reassignment.showAll')
            : t('phone.workOrders.reassignment.showFiltered')
        }
        onPress={() => onChange(!isFiltered)}
      />
    </Notice>
  );
}
