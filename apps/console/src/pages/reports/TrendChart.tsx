import { Text } from '@mantine/core';
import {
  addDays,
  formatAverage,
  formatPercent,
  getDayDifference,
  PALETTE,
  type DateRange,
  type ReportOverview,
} from '@tallywalk/core';
import min from 'lodash/min.js';
import { LineChart } from '../../components/chart/LineChart';
import { useI18n } from '../../hooks/useI18n';
import { getDayTicks, getScoreTicks } from './trendAxes';

const MAX_DOT_COUNT = 45;

function DayTooltip({ day }: { day: ReportOverview['days'][number] }) {
  const { t, formatDate } = useI18n();
  return (
    <>
      <Text size="xs" c="dimmed">
        {formatDate(day.date)}
      </Text>
      <Text size="lg" fw={700}>
        {formatAverage(day.averageScore)}
      </Text>
      <Text size="xs">
        {t('console.reports.trend.daySummary', {
          count: day.inspectionCount,
          passRate: formatPercent(day.passRate),
        })}
      </Text>
    </>
  );
}

interface TrendChartProps {
  report: ReportOverview;
  range: DateRange;
  onSelectDay: (date: string) => void;
}

export function TrendChart({ report, range, onSelectDay }: TrendChartProps) {
  const { t, formatShortDate } = useI18n();
  const points = report.days.map((day) => ({
    day,
    x: getDayDifference(day.date, range.from),
    y: day.averageScore ?? 0,
  }));
  const lastDayIndex = getDayDifference(range.to, range.from);
  const previousAverage = report.previous.averageScore;
  const scoreTicks = getScoreTicks(min([previousAverage, ...points.map(({ y }) => y)]) ?? 0);

  return (
    <LineChart
      label={t('console.reports.trend.chartLabel')}
      points={points}
      xAxis={{
        domain: [0, lastDayIndex],
        ticks: getDayTicks(lastDayIndex + 1).map((value) => ({
          value,
          label: formatShortDate(
            addDays(range.from, value),
            lastDayIndex > 300 ? range.to : undefined,
          ),
        })),
      }}
      yAxis={{
        domain: [scoreTicks[0] ?? 0, 100],
        ticks: scoreTicks.map((value) => ({ value, label: String(value) })),
      }}
      referenceLines={
        previousAverage === null ? [] : [{ y: previousAverage, colour: PALETTE.controlBorder }]
      }
      isFilled
      renderMarker={() => points.length <= MAX_DOT_COUNT && <circle r={3} fill={PALETTE.primary} />}
      renderTooltip={({ day }) => <DayTooltip day={day} />}
      onSelect={({ day }) => onSelectDay(day.date)}
    />
  );
}
