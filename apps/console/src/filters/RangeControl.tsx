import { Button, Popover, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import {
  CALENDAR_PERIODS,
  type DateRange,
  dateRangeSchema,
  getCalendarDateRange,
  REPORT_DAY_COUNTS,
} from '@tallywalk/core';
import { useSchemaValidator } from '../forms/useSchemaValidator';
import { useI18n } from '../hooks/useI18n';
import { useNowMs } from '../hooks/useNowMs';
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
  const { t, timeZone } = useI18n();
  const nowMs = useNowMs();
  const { value, initialCustomRange, allowsAllDates, allDatesLabel, onChange } = props;
  const [isFormOpen, customForm] = useDisclosure();

  function selectRange({ days, from, to }: RangeFilter) {
    customForm.close();
    onChange({ days, from, to });
  }

  const periods = CALENDAR_PERIODS.map((period) => {
    const range = getCalendarDateRange(period, nowMs, timeZone);
    const isSelected = range.from === value.from && range.to === value.to;
    return { label: t(`common.time.periods.${period}`), range, isSelected };
  });
  const selectedPeriod = periods.find(({ isSelected }) => isSelected);
  const periodSegments = periods.map(({ label, range, isSelected }) => (
    <FilterSegment key={label} isSelected={isSelected} onClick={() => selectRange(range)}>
      {label}
    </FilterSegment>
  ));
  // A list has more filters than a report, so its calendar periods are in the popover.
  const hasPeriodsInPopover = allowsAllDates === true;

  return (
    <>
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
            <FilterSegment
              isSelected={Boolean(value.from) && (hasPeriodsInPopover || !selectedPeriod)}
              onClick={customForm.toggle}
            >
              {hasPeriodsInPopover && selectedPeriod
                ? selectedPeriod.label
                : t('console.filters.range.custom')}
            </FilterSegment>
          </Popover.Target>
          <Popover.Dropdown>
            {hasPeriodsInPopover && (
              <Button.Group orientation="vertical" mb="sm">
                {periodSegments}
              </Button.Group>
            )}
            <CustomRangeForm initialRange={initialCustomRange} onSubmit={selectRange} />
          </Popover.Dropdown>
        </Popover>
      </FilterSegments>
      {!hasPeriodsInPopover && (
        <FilterSegments label={t('console.filters.range.periods')}>{periodSegments}</FilterSegments>
      )}
    </>
  );
}
