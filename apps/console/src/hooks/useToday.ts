import { getCalendarDay } from '@tallywalk/core';
import { useSetupData } from '../api/bootstrap';
import { useNowMs } from './useNowMs';

/** Returns the calendar day in the organisation's zone. */
export function useToday(): string {
  return getCalendarDay(useNowMs(), useSetupData().organisation.timeZone);
}
