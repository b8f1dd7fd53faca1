import { Box, Text } from '@mantine/core';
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
import { LineChart } from '../../components/chart/LineChart';
import { useI18n } from '../../hooks/useI18n';
import { getDayTicks, getReadingTicks } from '../reports/trendAxes';

const MAX_DOT_COUNT = 60;
const DIAMOND_POINTS = '0,-9 6,0 0,9 -6,0';

interface ReadingTooltipProps {
  series: ReadingSeries;
  reading: ReadingSeries['readings'][number];
}

function ReadingTooltip({ series, reading }: ReadingTooltipProps) {
  const { t, formatDateTime } = useI18n();
  return (
    <Box c={reading.isFailing ? 'red' : undefined}>
      <Text size="xs" c="dimmed">
        {formatDateTime(reading.submittedAt)}
      </Text>
      <Text size="lg" fw={700}>
        {formatReading(series, reading.value)}
      </Text>
      {reading.isFailing && <Text size="xs">{t('console.inspections.items.failing')}</Text>}
    </Box>
  );
}

/** Dashed lines are the limits, and a diamond is a reading that failed. */
export default function ReadingsChart({ series }: { series: ReadingSeries }) {
  const { t, timeZone, formatShortDate } = useI18n();
  const navigate = useNavigate();
  const points = series.readings.map((reading) => ({
    reading,
    x: Date.parse(reading.submittedAt),
    y: reading.value,
  }));
  const firstDate = getCalendarDay(points[0]?.x ?? 0, timeZone);
  const lastDate = getCalendarDay(points.at(-1)?.x ?? 0, timeZone);
  const dayCount = getDayDifference(lastDate, firstDate) + 1;
  const getTickMs = (dayIndex: number) => getDayStartMs(addDays(firstDate, dayIndex), timeZone);

  const limitLines = (['minValue', 'maxValue'] as const).flatMap((limitName) => {
    const limit = series[limitName];
    if (limit === null) return [];
    const label = t(`console.readings.${limitName}`, { limit: formatReading(series, limit) });
    return { y: limit, colour: PALETTE.error, label };
  });
  const valueTicks = getReadingTicks([...points, ...limitLines].map(({ y }) => y));

  return (
    <LineChart
      label={t('console.readings.chartLabel', { label: series.label })}
      points={points}
      xAxis={{
        domain: [getTickMs(0), getTickMs(dayCount)],
        ticks: getDayTicks(dayCount).map((dayIndex) => ({
          value: getTickMs(dayIndex),
          label: formatShortDate(
            addDays(firstDate, dayIndex),
            dayCount > 300 ? lastDate : undefined,
          ),
        })),
      }}
      yAxis={{
        domain: [Math.min(...valueTicks), Math.max(...valueTicks)],
        ticks: valueTicks.map((value) => ({ value, label: String(value) })),
      }}
      referenceLines={limitLines}
      renderMarker={({ reading }) =>
        reading.isFailing ? (
          <polygon points={DIAMOND_POINTS} fill={PALETTE.error} />
        ) : (
          points.length <= MAX_DOT_COUNT && <circle r={3.5} fill={PALETTE.primary} />
        )
      }
      renderTooltip={({ reading }) => <ReadingTooltip series={series} reading={reading} />}
      onSelect={({ reading }) => void navigate(`/inspections/${reading.inspectionId}`)}
    />
  );
}
