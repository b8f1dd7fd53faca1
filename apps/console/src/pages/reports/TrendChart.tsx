import { Paper, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import {
  addDays,
  type DateRange,
  getDayDifference,
  PALETTE,
  type ReportOverview,
} from '@tallywalk/core';
import min from 'lodash/min.js';
import { Area, AreaChart, CartesianGrid, ReferenceLine, Tooltip, XAxis, YAxis } from 'recharts';
import { useI18n } from '../../hooks/useI18n';
import { formatAverage, formatPassRate } from './metricFormatting';
import { AXIS_PROPS, getDayTicks, getScoreTicks } from './trendAxes';
import classes from './TrendChart.module.css';

const MAX_DOT_COUNT = 45;

function DayTooltip({ day }: { day: ReportOverview['days'][number] | undefined }) {
  const { t, formatDate } = useI18n();
  return (
    <div role="status">
      {day && (
        <Paper withBorder shadow="md" px="sm" py="xs">
          <Text size="xs" c="dimmed">
            {formatDate(day.date)}
          </Text>
          <Text size="lg" fw={700}>
            {formatAverage(day.averageScore)}
          </Text>
          <Text size="xs">
            {t('console.reports.trend.daySummary', {
              count: day.inspectionCount,
              passRate: formatPassRate(day.passRate),
            })}
          </Text>
        </Paper>
      )}
    </div>
  );
}

interface TrendChartProps {
  report: ReportOverview;
  range: DateRange;
  onSelectDay: (date: string) => void;
}

export default function TrendChart({ report, range, onSelectDay }: TrendChartProps) {
  const { t, formatShortDate } = useI18n();
  // Without hover, a tap is the only way to read a day's values, so it must not navigate.
  const canHover = useMediaQuery('(hover: hover)');
  const points = report.days.map((day) => ({
    ...day,
    dayIndex: getDayDifference(day.date, range.from),
  }));
  const lastDayIndex = getDayDifference(range.to, range.from);
  const previousAverage = report.previous.averageScore;
  const scoreTicks = getScoreTicks(
    min([previousAverage, ...points.map((point) => point.averageScore)]) ?? 0,
  );

  return (
    <AreaChart
      responsive
      className={classes.chart}
      style={{ position: 'absolute', width: '100%', height: '100%', cursor: 'pointer' }}
      aria-label={t('console.reports.trend.chartLabel')}
      data={points}
      margin={{ top: 12, right: 8, bottom: 0, left: 0 }}
      onClick={({ activeLabel }) => {
        const point = points.find(({ dayIndex }) => dayIndex === activeLabel);
        if (point && canHover) onSelectDay(point.date);
      }}
    >
      <defs>
        <linearGradient id="trend-fill" x2="0" y2="1">
          <stop stopColor={PALETTE.primary} stopOpacity={0.22} />
          <stop offset="1" stopColor={PALETTE.primary} stopOpacity={0} />
        </linearGradient>
      </defs>
      <CartesianGrid vertical={false} stroke={PALETTE.border} />
      <XAxis
        {...AXIS_PROPS}
        dataKey="dayIndex"
        domain={[0, lastDayIndex]}
        ticks={getDayTicks(lastDayIndex + 1)}
        tickFormatter={(dayIndex: number) =>
          formatShortDate(addDays(range.from, dayIndex), lastDayIndex > 300 ? range.to : undefined)
        }
        interval="equidistantPreserveStart"
        padding={{ left: 10, right: 16 }}
      />
      <YAxis {...AXIS_PROPS} width={34} domain={[scoreTicks[0] ?? 0, 100]} ticks={scoreTicks} />
      {previousAverage !== null && (
        <ReferenceLine y={previousAverage} stroke={PALETTE.controlBorder} strokeDasharray="5 5" />
      )}
      <Tooltip
        isAnimationActive={false}
        cursor={{ stroke: PALETTE.controlBorder }}
        content={({ label }) => (
          <DayTooltip day={points.find(({ dayIndex }) => dayIndex === label)} />
        )}
      />
      <Area
        dataKey="averageScore"
        stroke={PALETTE.primary}
        strokeWidth={2.5}
        strokeLinejoin="round"
        fill="url(#trend-fill)"
        dot={points.length <= MAX_DOT_COUNT && { r: 1.75, fill: PALETTE.primary, fillOpacity: 1 }}
        activeDot={{ r: 6 }}
        isAnimationActive={false}
      />
    </AreaChart>
  );
}
