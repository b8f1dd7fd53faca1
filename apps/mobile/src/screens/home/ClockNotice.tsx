import { formatDuration, MINUTE_MS } from '@tallywalk/core';
import { Notice } from '../../components';
import { HOME_STRINGS } from '../../constants/strings/home';
import { useSession } from '../../hooks';

const MIN_REPORTED_MINUTE_COUNT = 5;

export function ClockNotice() {
  const minuteCount = useSession((state) => Math.round(state.clockOffsetMs / MINUTE_MS));
  if (Math.abs(minuteCount) < MIN_REPORTED_MINUTE_COUNT) return null;
  const formatTitle =
    minuteCount > 0 ? HOME_STRINGS.formatClockBehind : HOME_STRINGS.formatClockAhead;
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={formatTitle(formatDuration(Math.abs(minuteCount) * MINUTE_MS))}
      message={HOME_STRINGS.clockAdvice}
    />
  );
}
