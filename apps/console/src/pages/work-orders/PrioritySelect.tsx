import { Select, type SelectProps } from '@mantine/core';
import { PRIORITIES, type Priority } from '@tallywalk/core';
import { useI18n } from '../../hooks/useI18n';

export function PrioritySelect(props: SelectProps<Priority>) {
  const { t } = useI18n();
  return (
    <Select
      label={t('common.workOrders.fields.priority')}
      data={PRIORITIES.map((value) => ({
        value,
        label: t(`common.workOrders.priorities.${value}`),
      }))}
      allowDeselect={false}
      {...props}
    />
  );
}
