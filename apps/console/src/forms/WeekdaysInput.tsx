import { Checkbox, type CheckboxGroupProps, Group } from '@mantine/core';
import { ALL_WEEKDAYS, getWeekdayName } from '@tallywalk/core';
import { useI18n } from '../hooks/useI18n';

/** Its values are `'1'` for Monday to `'7'` for Sunday. */
export function WeekdaysInput(props: Omit<CheckboxGroupProps, 'children'>) {
  const i18n = useI18n();
  return (
    <Checkbox.Group {...props}>
      <Group gap="0 0.875rem">
        {ALL_WEEKDAYS.map((weekday) => (
          <Checkbox
            key={weekday}
            value={String(weekday)}
            label={getWeekdayName(i18n, weekday, 'short')}
            py="sm"
            styles={{ label: { paddingInlineStart: 6 } }}
          />
        ))}
      </Group>
    </Checkbox.Group>
  );
}
