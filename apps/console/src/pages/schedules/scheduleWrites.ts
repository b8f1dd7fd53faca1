import { type Schedule, scheduleWriteSchema } from '@tallywalk/core';
import { useQueryClient } from '@tanstack/react-query';
import get from 'lodash/get.js';
import pick from 'lodash/pick.js';
import { useRefreshSetupData } from '../../api/bootstrap';
import { COVERAGE_QUERY_KEY } from '../../api/coverage';
import type { SaveRecord } from '../setup/common/staleRecords';
import { useSaveRecord } from '../setup/common/useSaveRecord';

/** A record's other fields list every scheduled area, which can exceed the limits of a request. */
const WRITABLE_FIELDS = Object.keys(scheduleWriteSchema.shape);

export function useSaveSchedule(): SaveRecord<Schedule> {
  const queryClient = useQueryClient();
  const saveRecord = useSaveRecord('schedules');
  return async (id, body) => {
    const expected = pick(get(body, 'expected'), WRITABLE_FIELDS);
    const schedule = await saveRecord(id, { ...pick(body, WRITABLE_FIELDS), expected });
    void queryClient.invalidateQueries({ queryKey: COVERAGE_QUERY_KEY, refetchType: 'none' });
    return schedule;
  };
}

/** Returns a function that resolves once the schedules and their coverage reflect the server. */
export function useRefreshSchedules(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const refreshSetupData = useRefreshSetupData();
  return () =>
    Promise.all([
      refreshSetupData(),
      queryClient.invalidateQueries({ queryKey: COVERAGE_QUERY_KEY }),
    ]);
}
