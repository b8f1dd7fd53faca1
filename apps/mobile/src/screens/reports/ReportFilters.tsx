import { REPORT_DAY_COUNTS, sortByName, type DateRange } from '@tallywalk/core';
import { useMemo } from 'react';
import { DateField, SegmentedControl, SelectField } from '../../components';
import { REPORT_STRINGS } from '../../constants/strings/reports';
import { useSetup } from '../../hooks';
import type { LocalReportFilter } from '../../store/reportsState';

/** A number of days that end today, or a custom range. */
export type ReportPeriod = number | DateRange;

const PERIOD_OPTIONS: { value: number | 'custom'; label: string }[] = [
  ...REPORT_DAY_COUNTS.map((value) => ({ value, label: REPORT_STRINGS.formatDayCount(value) })),
  { value: 'custom', label: REPORT_STRINGS.customRange },
];

interface ReportFiltersProps {
  period: ReportPeriod;
  filter: LocalReportFilter;
  onPeriodChange: (period: ReportPeriod) => void;
  onTemplateChange: (templateId: string | null) => void;
}

export function ReportFilters({
  period,
  filter,
  onPeriodChange,
  onTemplateChange,
}: ReportFiltersProps) {
  const { from, to, templateId } = filter;
  const templateById = useSetup((state) => state.templateById);
  const templateOptions = useMemo(
    () => [
      { value: '', label: REPORT_STRINGS.allTemplates },
      ...sortByName([...templateById.values()]).map(({ id, name, archived }) => ({
        value: id,
        label: archived ? REPORT_STRINGS.formatArchivedName(name) : name,
      })),
    ],
    [templateById],
  );
  const isCustom = typeof period !== 'number';

  // A day picked beyond the other end moves that end too, so the range is never reversed.
  const changeFrom = (date: string) => onPeriodChange({ from: date, to: date > to ? date : to });
  const changeTo = (date: string) => onPeriodChange({ from: date < from ? date : from, to: date });

  return (
    <>
      <SegmentedControl
        label={REPORT_STRINGS.range}
        options={PERIOD_OPTIONS}
        value={isCustom ? 'custom' : period}
        onChange={(value) => onPeriodChange(value === 'custom' ? { from, to } : value)}
      />
      {isCustom && (
        <>
          <DateField label={REPORT_STRINGS.from} value={from} onChange={changeFrom} />
          <DateField label={REPORT_STRINGS.to} value={to} onChange={changeTo} />
        </>
      )}
      <SelectField
        label={REPORT_STRINGS.template}
        options={templateOptions}
        value={templateId ?? ''}
        onChange={(value) => onTemplateChange(value || null)}
      />
    </>
  );
}
