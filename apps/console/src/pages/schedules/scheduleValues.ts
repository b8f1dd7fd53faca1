import type { UseFormReturnType } from '@mantine/form';
import {
  ALL_WEEKDAYS,
  getWeekdayName,
  parseDecimal,
  type PeriodUnit,
  type Schedule,
} from '@tallywalk/core';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import { createValueMerger, type FieldMergers, mergeList } from '../setup/common/mergeEdits';

const DEFAULT_SAMPLE_SIZE = 5;

export function createScheduleValues(schedule: Partial<Schedule> & Pick<Schedule, 'startDate'>) {
  return {
    name: schedule.name ?? '',
    templateId: schedule.templateId ?? null,
    siteIds: schedule.siteIds ?? [],
    hasChosenAreas: Boolean(schedule.areaIds?.length),
    areaIds: schedule.areaIds ?? [],
    inspectorId: schedule.inspectorId ?? null,
    periodUnit: schedule.periodUnit ?? 'week',
    periodLength: String(schedule.periodLength ?? 1),
    weekdays: (schedule.weekdays ?? ALL_WEEKDAYS).map(String),
    startDate: schedule.startDate,
    isSample: Boolean(schedule.sampleSize),
    inspectionsPerArea: String(schedule.inspectionsPerArea ?? 1),
    sampleSize: String(schedule.sampleSize ?? DEFAULT_SAMPLE_SIZE),
    endDate: schedule.endDate ?? '',
    pauses: schedule.pauses ?? [],
  };
}
export type ScheduleValues = ReturnType<typeof createScheduleValues>;
export type ScheduleForm = UseFormReturnType<ScheduleValues>;

/** A field that the form hides keeps its stored value, so that it cannot hold an unseen error. */
export function buildScheduleBody(
  { hasChosenAreas, isSample, ...values }: ScheduleValues,
  base: Schedule | undefined,
) {
  return {
    ...values,
    areaIds: hasChosenAreas ? values.areaIds : [],
    periodLength: parseDecimal(values.periodLength),
    weekdays: values.periodUnit === 'day' ? values.weekdays.map(Number) : base?.weekdays,
    inspectionsPerArea: isSample
      ? base?.inspectionsPerArea
      : parseDecimal(values.inspectionsPerArea),
    sampleSize: isSample ? parseDecimal(values.sampleSize) : null,
    endDate: values.endDate || null,
    archived: base?.archived,
  };
}

export function useScheduleMergers(): FieldMergers<ScheduleValues> {
  const i18n = useI18n();
  const { t, formatDate, formatDateRange, formatList } = i18n;
  const { getTemplateName, getUserName } = useNames();
  return {
    name: createValueMerger(t, t('console.fields.name')),
    templateId: createValueMerger(t, t('console.fields.template'), (id) =>
      getTemplateName(id ?? ''),
    ),
    siteIds: (edits) => mergeList(t, edits, String),
    hasChosenAreas: createValueMerger(t, t('console.scheduleForm.areas'), (hasChosenAreas) =>
      hasChosenAreas ? t('console.scheduleForm.someAreas') : t('console.scheduleForm.allAreas'),
    ),
    areaIds: (edits) => mergeList(t, edits, String),
    inspectorId: createValueMerger(t, t('console.schedules.inspector'), (id) =>
      id ? getUserName(id) : t('console.schedules.anyInspector'),
    ),
    periodUnit: createValueMerger(t, t('console.scheduleForm.unit'), (unit: PeriodUnit) =>
      t(`console.scheduleForm.units.${unit}`, { count: 1 }),
    ),
    periodLength: createValueMerger(t, t('console.scheduleForm.periodLength')),
    weekdays: createValueMerger(t, t('console.scheduleForm.weekdays'), (weekdays) =>
      formatList(weekdays.map((weekday) => getWeekdayName(i18n, Number(weekday), 'long'))),
    ),
    startDate: createValueMerger(t, t('console.scheduleForm.startDate'), formatDate),
    isSample: createValueMerger(t, t('console.scheduleForm.requirement'), (isSample) =>
      isSample ? t('console.scheduleForm.sample') : t('console.scheduleForm.eachArea'),
    ),
    inspectionsPerArea: createValueMerger(t, t('console.scheduleForm.inspectionsPerArea')),
    sampleSize: createValueMerger(t, t('console.scheduleForm.sampleSize')),
    endDate: createValueMerger(
      t,
      t('console.scheduleForm.endDate'),
      (date) => date && formatDate(date),
    ),
    pauses: createValueMerger(t, t('console.scheduleForm.pauses.title'), (pauses) =>
      formatList(pauses.map(formatDateRange)),
    ),
  };
}
