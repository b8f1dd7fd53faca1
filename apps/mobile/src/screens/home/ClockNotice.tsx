import { MINUTE_MS } from '@tallywalk/core';
import { Notice } from '../../components';
import { useI18n, useSession } from '../../hooks';

const MIN_REPORTED_MINUTE_COUNT = 5;

export function ClockNotice() {
  const { t, formatDuration } = useI18n();
  const minuteCount = useSession((state) => Math.round(state.clockOffsetMs / MINUTE_MS));
  if (Math.abs(minuteCount) < MIN_REPORTED_MINUTE_COUNT) return null;
  const direction = minuteCount > 0 ? 'behind' : 'ahead';
  const duration = formatDuration(Math.abs(minuteCount) * MINUTE_MS);
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t(`phone.home.clock.${direction}`, { duration })}
      message={t('phone.home.clockAdvice')}
    />
  );
}
