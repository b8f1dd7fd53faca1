import { Text } from '@mantine/core';
import { formatFullTime } from '@tallywalk/core';
import { useSetupData } from '../api/bootstrap';
import { useNowMs } from '../hooks/useNowMs';

/** Dates a printout, whose relative times ("Today", "3 hours overdue") are otherwise ambiguous. */
export function PrintTime() {
  const { timeZone } = useSetupData().organisation;
  const nowMs = useNowMs();
  return (
    <Text size="sm" c="dimmed" data-print="only">
      Printed {formatFullTime(nowMs, timeZone)}
    </Text>
  );
}
