import { mdiArrowDown, mdiArrowUp } from '@mdi/js';
import { formatScore } from '@tallywalk/core';
import { formatNumber } from '../../components/formatNumber';
import { StatusChip } from '../../components/StatusChip';
import { calculateChange } from './siteAnalysis';

// More inspections are neither good nor bad, so a count has one tone.
const STYLE_BY_UNIT = {
  points: {
    format: formatScore,
    increase: { word: 'up', tone: 'success' },
    decrease: { word: 'down', tone: 'error' },
  },
  count: {
    format: formatNumber,
    increase: { word: 'more', tone: 'info' },
    decrease: { word: 'fewer', tone: 'info' },
  },
} as const;

interface ChangeChipProps {
  value: number | null;
  previousValue: number | null;
  unit?: keyof typeof STYLE_BY_UNIT;
}

export function ChangeChip({ value, previousValue, unit = 'points' }: ChangeChipProps) {
  const change = calculateChange(value, previousValue);
  if (change === null) return null;
  if (change === 0) return <StatusChip>No change</StatusChip>;

  const { format, increase, decrease } = STYLE_BY_UNIT[unit];
  const { word, tone } = change > 0 ? increase : decrease;
  return (
    <StatusChip tone={tone} icon={change > 0 ? mdiArrowUp : mdiArrowDown}>
      {format(Math.abs(change))} {word}
    </StatusChip>
  );
}
