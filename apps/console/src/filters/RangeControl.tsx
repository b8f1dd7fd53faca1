import { Button, Popover, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { type DateRange, dateRangeSchema, REPORT_DAY_COUNTS } from '@tallywalk/core';
import { useSchemaValidator } from '../forms/useSchemaValidator';
import { useI18n } from '../hooks/useI18n';
import { FilterSegment, FilterSegments } from './FilterSegments';
import type { RangeFilter } from './rangeFilter';

interface CustomRangeFormProps {
  initialRange: DateRange;
  onSubmit: (range: DateRange) => void;
}

function CustomRangeForm({ initialRange, onSubmit }: CustomRangeFormProps) {
  const { t } = useI18n();
  const validateDateRange = useSchemaValidator(dateRangeSchema);
  const form = useForm({
    initialValues: initialRange,
    // An incomplete date input has an empty value, whatever format the browser shows it in.
    validate: (range) => ({
      ...validateDateRange(range),
      ...(!range.from && { from: t('console.filters.range.fromRequired') }),
      ...(!range.to && { to: t('console.filters.range.toRequired') }),
    }),
  });
  return (
    <form onSubmit={form.onSubmit(onSubmit)} noValidate>
      <Stack gap="sm">
        <TextInput
          type="date"
          label={t('console.filters.range.from')}
          {...form.getInputProps('from')}
        />
        <TextInput
          type="date"
          label={t('console.filters.range.to')}
          {...form.getInputProps('to')}
        />
        <Button type="submit">{t('console.filters.range.apply')}</Button>
      </Stack>
    </form>
  );
}

interface RangeControlProps {
  value: RangeFilter;
  initialCustomRange: DateRange;
  allowsAllDates?: boolean;
  /** For a page on which "All" already names something else. */
  allDatesLabel?: string;
  onChange: (value: RangeFilter) => void;
}

export function RangeControl(props: RangeControlProps) {
  const { t } = useI18n();
  const { value, initialCustomRange, allowsAllDates, allDatesLabel, onChange } = props;
  const [isFormOpen, customForm] = useDisclosure();

  function selectRange({ days, from, to }: RangeFilter) {
    customForm.close();
    onChange({ days, from, to });
  }

  return (
    <FilterSegments label={t('console.filters.range.label')}>
      {allowsAllDates && (
        <FilterSegment isSelected={!value.days && !value.from} onClick={() => selectRange({})}>
          {allDatesLabel ?? t('console.filters.range.all')}
        </FilterSegment>
      )}
      {REPORT_DAY_COUNTS.map((days) => (
        <FilterSegment
          key={days}
          isSelected={value.days === days}
          onClick={() => selectRange({ days })}
        >
          {t('common.time.days', { count: days })}
        </FilterSegment>
      ))}
      <Popover
        opened={isFormOpen}
        onDismiss={customForm.close}
        position="bottom-end"
        width={260}
        shadow="md"
        trapFocus
        returnFocus
      >
        <Popover.Target>
          <FilterSegment isSelected={Boolean(value.from)} onClick={customForm.toggle}>
            {t('console.filters.range.custom')}
          </FilterSegment>
        </Popover.Target>
        <Popover.Dropdown>
          <CustomRangeForm initialRange={initialCustomRange} onSubmit={selectRange} />
        </Popover.Dropdown>
      </Popover>
    </FilterSegments>
  );
}
