import { Paper, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import {
  addDays,
  formatReading,
  getCalendarDay,
  getDayDifference,
  getDayStartMs,
  PALETTE,
  type ReadingSeries,
} from '@tallywalk/core';
import { useNavigate } from 'react-router';
import {
  CartesianGrid,
  Line,
  LineChart,
  ReferenceLine,
  Symbols,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts';
import { useI18n } from '../../hooks/useI18n';
import { AXIS_PROPS, getDayTicks } from '../reports/trendAxes';
import classes from '../reports/TrendChart.module.css';

const MAX_DOT_COUNT = 60;

function ReadingTooltip({ series, index }: { series: ReadingSeries; index: number }) {
  const { t, formatDateTime } = useI18n();
  const reading = series.readings[index];
  return (
    <div role="status">
      {reading && (
        <Paper withBorder shadow="md" px="sm" py="xs" c={reading.isFailing ? 'red' : undefined}>
          <Text size="xs" c="dimmed">
            {formatDateTime(reading.submittedAt)}
          </Text>
          <Text size="lg" fw={700}>
            {formatReading(series, reading.value)}
          </Text>
          {reading.isFailing && <Text size="xs">{t('console.inspections.items.failing')}</Text>}
        </Paper>
      )}
    </div>
  );
}

/** Dashed lines are the limits, and a diamond is a reading that failed. */
export default function ReadingsChart({ series }: { series: ReadingSeries }) {
  const { t, timeZone, formatShortDate } = useI18n();
  const navigate = useNavigate();
  // Without hover, a tap is the only way to read a value, so it must not navigate.
  const canHover = useMediaQuery('(hover: hover)');
  const points = series.readings.map((reading) => ({
    ...reading,
    timeMs: Date.parse(reading.submittedAt),
  }));
  const findPointIndex = (timeMs: unknown) => points.findIndex((point) => point.timeMs === timeMs);
  const firstDate = getCalendarDay(points[0]?.timeMs ?? 0, timeZone);
  const lastDate = getCalendarDay(points.at(-1)?.timeMs ?? 0, timeZone);
  const dayCount = getDayDifference(lastDate, firstDate) + 1;
  const getTickMs = (dayIndex: number) => getDayStartMs(addDays(firstDate, dayIndex), timeZone);

  return (
    <LineChart
      responsive
      className={classes.chart}
      style={{ position: 'absolute', width: '100%', height: '100%', cursor: 'pointer' }}
      aria-label={t('console.readings.chartLabel', { label: series.label })}
      data={points}
      margin={{ top: 22, right: 12, bottom: 0, left: 0 }}
      onClick={({ activeLabel }) => {
        const point = points[findPointIndex(activeLabel)];
        if (point && canHover) void navigate(`/inspections/${point.inspectionId}`);
      }}
    >
      <CartesianGrid vertical={false} stroke={PALETTE.border} />
      <XAxis
        {...AXIS_PROPS}
        dataKey="timeMs"
        domain={[getTickMs(0), getTickMs(dayCount)]}
        ticks={getDayTicks(dayCount).map(getTickMs)}
        tickFormatter={(timeMs: number) =>
          formatShortDate(getCalendarDay(timeMs, timeZone), dayCount > 300 ? lastDate : undefined)
        }
        interval="equidistantPreserveStart"
        padding={{ left: 16 }}
      />
      <YAxis {...AXIS_PROPS} width="auto" domain={['auto', 'auto']} padding={{ bottom: 8 }} />
      {(['minValue', 'maxValue'] as const).map((limitName) => {
        const limit = series[limitName];
        return (
          limit !== null && (
            <ReferenceLine
              key={limitName}
              y={limit}
              ifOverflow="extendDomain"
              stroke={PALETTE.error}
              strokeDasharray="5 5"
              label={{
                value: t(`console.readings.${limitName}`, { limit: formatReading(series, limit) }),
                position: 'insideBottomLeft',
                fill: PALETTE.error,
                fontSize: 12,
              }}
            />
          )
        );
      })}
      <Tooltip
        isAnimationActive={false}
        cursor={{ stroke: PALETTE.controlBorder }}
        content={({ label }) => <ReadingTooltip series={series} index={findPointIndex(label)} />}
      />
      <Line
        dataKey="value"
        stroke={PALETTE.primary}
        strokeWidth={2.5}
        strokeLinejoin="round"
        isAnimationActive={false}
        activeDot={{ r: 6 }}
        dot={({ cx, cy, index }) =>
          points[index]?.isFailing ? (
            <Symbols cx={cx} cy={cy} type="diamond" size={110} fill={PALETTE.error} />
          ) : (
            points.length <= MAX_DOT_COUNT && (
              <circle cx={cx} cy={cy} r={3.5} fill={PALETTE.primary} />
            )
          )
        }
      />
    </LineChart>
  );
}
