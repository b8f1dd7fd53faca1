import { mdiArrowDown, mdiArrowUp } from '@mdi/js';
import { calculateChange, formatScore } from '@tallywalk/core';
import { StatusChip } from '../../components/StatusChip';
import { useI18n } from '../../hooks/useI18n';

interface ChangeChipProps {
  value: number | null;
  previousValue: number | null;
  unit?: 'points' | 'count';
}

export function ChangeChip({ value, previousValue, unit = 'points' }: ChangeChipProps) {
  const { t } = useI18n();
  const change = calculateChange(value, previousValue);
  if (change === null) return null;
  if (change === 0) return <StatusChip>{t('console.reports.change.none')}</StatusChip>;

  const direction = change > 0 ? 'increase' : 'decrease';
  const icon = change > 0 ? mdiArrowUp : mdiArrowDown;
  // More inspections are neither good nor bad, so a count has one tone.
  return unit === 'count' ? (
    <StatusChip tone="info" icon={icon}>
      {t(`console.reports.change.count.${direction}`, { count: Math.abs(change) })}
    </StatusChip>
  ) : (
    <StatusChip tone={change > 0 ? 'success' : 'error'} icon={icon}>
      {t(`console.reports.change.points.${direction}`, { points: formatScore(Math.abs(change)) })}
    </StatusChip>
  );
}
