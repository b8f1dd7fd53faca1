import {
  CALENDAR_PERIODS,
  type CalendarPeriod,
  REPORT_DAY_COUNTS,
  sortByName,
  type DateRange,
} from '@tallywalk/core';
import { useMemo } from 'react';
import { DateField, SegmentedControl, SelectField } from '../../components';
import { useI18n, useSetup } from '../../hooks';
import type { LocalReportFilter } from '../../store/reportsState';

/** A number of days that end today, a calendar period, or a custom range. */
export type ReportPeriod = number | CalendarPeriod | DateRange;

interface ReportFiltersProps {
  period: ReportPeriod;
  filter: LocalReportFilter;
  onPeriodChange: (period: ReportPeriod) => void;
  onSiteChange: (siteId: string | null) => void;
  onTemplateChange: (templateId: string | null) => void;
}

export function ReportFilters({
  period,
  filter,
  onPeriodChange,
  onSiteChange,
  onTemplateChange,
}: ReportFiltersProps) {
  const { t } = useI18n();
  const { from, to, siteId, templateId } = filter;
  const searchSites = useSetup((state) => state.searchSites);
  const siteOptions = useMemo(
    () => [
      { value: '', label: t('phone.reports.allSites') },
      ...searchSites('').map(({ id, name }) => ({ value: id, label: name })),
    ],
    [t, searchSites],
  );
  const hasSiteFilter = searchSites('').length > 1 || !!siteId;
  const templateById = useSetup((state) => state.templateById);
  const templateOptions = useMemo(
    () => [
      { value: '', label: t('phone.reports.allTemplates') },
      ...sortByName([...templateById.values()]).map(({ id, name, archived }) => ({
        value: id,
        label: archived ? t('phone.reports.archivedTemplate', { name }) : name,
      })),
    ],
    [t, templateById],
  );
  const rangeOptions: { value: number | 'custom'; label: string }[] = [
    ...REPORT_DAY_COUNTS.map((count) => ({
      value: count,
      label: t('common.time.days', { count }),
    })),
    { value: 'custom', label: t('phone.reports.customRange') },
  ];
  const isCustom = typeof period !== 'number';

  // A day picked beyond the other end moves that end too, so the range is never reversed.
  const changeFrom = (date: string) => onPeriodChange({ from: date, to: date > to ? date : to });
  const changeTo = (date: string) => onPeriodChange({ from: date < from ? date : from, to: date });

  return (
    <>
      <SegmentedControl
        label={t('phone.reports.range')}
        options={rangeOptions}
        value={isCustom ? 'custom' : period}
        onChange={(value) => onPeriodChange(value === 'custom' ? { from, to } : value)}
      />
      {isCustom && (
        <>
          <SegmentedControl
            label={t('phone.reports.calendarPeriod')}
            options={CALENDAR_PERIODS.map((value) => ({
              value,
              label: t(`common.time.periods.${value}`),
            }))}
            value={typeof period === 'string' ? period : null}
            onChange={onPeriodChange}
          />
          <DateField label={t('phone.reports.from')} value={from} onChange={changeFrom} />
          <DateField label={t('phone.reports.to')} value={to} onChange={changeTo} />
        </>
      )}
      {hasSiteFilter && (
        <SelectField
          label={t('phone.reports.site')}
          options={siteOptions}
          value={siteId ?? ''}
          onChange={(value) => onSiteChange(value || null)}
        />
      )}
      <SelectField
        label={t('phone.reports.template')}
        options={templateOptions}
        value={templateId ?? ''}
        onChange={(value) => onTemplateChange(value || null)}
      />
    </>
  );
}
