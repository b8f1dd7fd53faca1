import { Group, Text } from '@mantine/core';
import { mdiChevronRight } from '@mdi/js';
import type { ReportReply, WorkOrderCountsReply } from '@tallywalk/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { formatNumber } from '../../components/formatNumber';
import { Icon } from '../../components/Icon';
import { StatusChip } from '../../components/StatusChip';
import { getInspectionsUrl, type ReportFilters } from '../../filters/inspectionFilters';
import { getWorkOrdersUrl } from '../../filters/workOrderFilters';
import { ChangeChip } from './ChangeChip';
import { formatAverage, formatPassRate, NO_VALUE } from './metricFormatting';
import classes from './KeyMetrics.module.css';

interface KeyMetricProps {
  label: string;
  value: string;
  chip: ReactNode;
  caption: string;
  to: string;
}

function KeyMetric({ label, value, chip, caption, to }: KeyMetricProps) {
  return (
    <Link to={to} className={classes.metric}>
      <span className={classes.label}>
        {label}
        <Icon path={mdiChevronRight} size={18} />
      </span>
      <Group gap="0 10px">
        <span className={classes.value}>{value}</span>
        {chip}
      </Group>
      <Text size="xs" c="dimmed">
        {caption}
      </Text>
    </Link>
  );
}

interface KeyMetricsProps {
  report: ReportReply;
  filters: ReportFilters;
  countsQuery: UseQueryResult<WorkOrderCountsReply>;
}

export function KeyMetrics({ report, filters, countsQuery }: KeyMetricsProps) {
  const { previous } = report;
  const counts = countsQuery.data;

  function describePrevious(valueText: string): string {
    return `Period before: ${previous.inspectionCount > 0 ? valueText : 'none'}`;
  }

  function describeCounts(): string {
    if (!counts) return countsQuery.isError ? 'This didn’t load' : 'Loading';
    return `${formatNumber(counts.activeCount)} to do now${filters.templateId ? ', any template' : ''}`;
  }

  return (
    <div className={classes.grid}>
      <KeyMetric
        label="Average score"
        value={formatAverage(report.averageScore)}
        chip={<ChangeChip value={report.averageScore} previousValue={previous.averageScore} />}
        caption={describePrevious(formatAverage(previous.averageScore))}
        to={getInspectionsUrl(filters)}
      />
      <KeyMetric
        label="Pass rate"
        value={formatPassRate(report.passRate)}
        chip={<ChangeChip value={report.passRate} previousValue={previous.passRate} />}
        caption={describePrevious(formatPassRate(previous.passRate))}
        to={getInspectionsUrl({ ...filters, band: report.passRate === 100 ? undefined : 'fail' })}
      />
      <KeyMetric
        label="Inspections"
        value={formatNumber(report.inspectionCount)}
        chip={
          <ChangeChip
            value={report.inspectionCount}
            previousValue={previous.inspectionCount || null}
            unit="count"
          />
        }
        caption={describePrevious(formatNumber(previous.inspectionCount))}
        to={getInspectionsUrl(filters)}
      />
      <KeyMetric
        label="Overdue work orders"
        value={counts ? formatNumber(counts.overdueCount) : NO_VALUE}
        chip={
          counts &&
          counts.escalatedCount > 0 && (
            <StatusChip tone="warning">{formatNumber(counts.escalatedCount)} escalated</StatusChip>
          )
        }
        caption={describeCounts()}
        to={getWorkOrdersUrl({ overdue: true, siteId: filters.siteId })}
      />
    </div>
  );
}
