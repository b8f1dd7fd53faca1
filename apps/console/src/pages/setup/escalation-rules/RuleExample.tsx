import { NativeSelect, Stack } from '@mantine/core';
import {
  addDays,
  createServiceLevel,
  DAYS_PER_WEEK,
  getCalendarDay,
  getDefaultDueAt,
  getNextEscalation,
  getWeekday,
  getWeekdayName,
  parseDateTimeInput,
  parseEpochDay,
  PRIORITIES,
  type Priority,
  type RuleTerms,
} from '@tallywalk/core';
import { useState } from 'react';
import { useI18n } from '../../../hooks/useI18n';
import { useToday } from '../../../hooks/useToday';

const FRIDAY = 5;
const CREATION_CLOCK_TIME = '18:00';

/** Shows when an order that is created on the coming Friday evening is due, and when it escalates. */
export function RuleExample({ terms }: { terms: RuleTerms }) {
  const i18n = useI18n();
  const { t, timeZone, formatShortDate, formatClockTime } = i18n;
  const [priority, setPriority] = useState<Priority>('normal');
  const today = useToday();
  const weekday = getWeekday(parseEpochDay(today));
  const friday = addDays(today, (FRIDAY - weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK);
  const createdAt = parseDateTimeInput(`${friday}T${CREATION_CLOCK_TIME}`, timeZone) ?? friday;
  const serviceLevel = createServiceLevel(terms, timeZone);
  const dueAt = getDefaultDueAt(priority, Date.parse(createdAt), serviceLevel);
  const escalations = terms.levels.flatMap(
    (_, escalationLevel) =>
      getNextEscalation({ status: 'open', priority, dueAt, escalationLevel }, serviceLevel) ?? [],
  );

  function renderTime(label: string, time: string | number) {
    const date = getCalendarDay(time, timeZone);
    return (
      <div key={label}>
        <b>{label}:</b> {getWeekdayName(i18n, getWeekday(parseEpochDay(date)), 'long')}{' '}
        {formatShortDate(date, today)}, {formatClockTime(time)}
      </div>
    );
  }

  return (
    <Stack gap={4} mt="sm">
      <NativeSelect
        label={t('console.serviceLevels.example.label')}
        mb={4}
        data={PRIORITIES.toReversed().map((value) => ({
          value,
          label: t(`common.workOrders.priorities.${value}`),
        }))}
        value={priority}
        onChange={(event) => setPriority(event.currentTarget.value as Priority)}
      />
      {renderTime(t('console.serviceLevels.example.created'), createdAt)}
      {renderTime(t('common.workOrders.fields.due'), dueAt)}
      {escalations.map(({ level, thresholdMs }) =>
        renderTime(t('console.workOrders.level', { level }), thresholdMs),
      )}
    </Stack>
  );
}
