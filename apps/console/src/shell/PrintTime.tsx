import { Text } from '@mantine/core';
import { useI18n } from '../hooks/useI18n';
import { useNowMs } from '../hooks/useNowMs';

/** Dates a printout, whose relative times ("Today", "3 hours overdue") are otherwise ambiguous. */
export function PrintTime() {
  const { t, formatFullTime } = useI18n();
  const nowMs = useNowMs();
  return (
    <Text size="sm" c="dimmed" data-print="only">
      {t('console.printing.time', { time: formatFullTime(nowMs) })}
    </Text>
  );
}
