import {
  DEFAULT_DUE_MINUTES_BY_PRIORITY,
  type EscalationRule,
  getPriorityHours,
  type Priority,
  type RuleTerms,
  type WorkingHours,
} from '@tallywalk/core';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import { type DurationValues, parseMinutes, splitDuration } from './durations';

type LevelValues = DurationValues & { notifyUserIds: string[] };
type DueDurations = Record<Priority, DurationValues>;

export type RuleValues = {
  name: string;
  isDefault: boolean;
  levels: LevelValues[];
  dueDurations: DueDurations;
  hasWorkingHours: boolean;
  /** Kept while `hasWorkingHours` is off, so that turning it on again loses nothing. */
  workingHours: Omit<WorkingHours, 'weekdays'> & { weekdays: string[] };
};

export const EMPTY_LEVEL: LevelValues = { amount: '', unit: 'hour', notifyUserIds: [] };

const PROPOSED_HOURS: WorkingHours = {
  weekdays: [1, 2, 3, 4, 5],
  startTime: '08:30',
  endTime: '17:00',
  holidays: [],
};

function splitDueMinutes(
  minutesByPriority: RuleTerms['dueMinutesByPriority'],
  workingHours: WorkingHours | null,
): DueDurations {
  return mapValues(minutesByPriority, (minuteCount, priority) =>
    splitDuration(minuteCount, getPriorityHours(priority as Priority, workingHours)),
  );
}

export const DEFAULT_DUE_DURATIONS = splitDueMinutes(DEFAULT_DUE_MINUTES_BY_PRIORITY, null);

const WORKING_DUE_DURATIONS: DueDurations = {
  ...DEFAULT_DUE_DURATIONS,
  high: { amount: '1', unit: 'day' },
  normal: { amount: '3', unit: 'day' },
  low: { amount: '5', unit: 'day' },
};

/** Returns the durations for a change of `hasWorkingHours`. Those that the admin chose stay. */
export function proposeDueDurations(
  durations: DueDurations,
  hasWorkingHours: boolean,
): DueDurations {
  const previous = hasWorkingHours ? DEFAULT_DUE_DURATIONS : WORKING_DUE_DURATIONS;
  const proposed = hasWorkingHours ? WORKING_DUE_DURATIONS : DEFAULT_DUE_DURATIONS;
  return mapValues(durations, (duration, priority) =>
    isEqual(duration, previous[priority as Priority])
      ? { ...proposed[priority as Priority] }
      : duration,
  );
}

export function createRuleValues(rule: EscalationRule | undefined, isDefault: boolean): RuleValues {
  const {
    name = '',
    workingHours = null,
    dueMinutesByPriority = DEFAULT_DUE_MINUTES_BY_PRIORITY,
  } = rule ?? {};
  const levels = rule?.levels.map(({ afterMinutesOverdue, notifyUserIds }) => ({
    ...splitDuration(afterMinutesOverdue, workingHours),
    notifyUserIds,
  }));
  const { weekdays, ...hours } = workingHours ?? PROPOSED_HOURS;
  return {
    name,
    isDefault,
    levels: levels ?? [{ ...EMPTY_LEVEL, amount: '1' }],
    dueDurations: splitDueMinutes(dueMinutesByPriority, workingHours),
    hasWorkingHours: workingHours !== null,
    workingHours: { ...hours, weekdays: weekdays.map(String) },
  };
}

export function buildRuleTerms(values: RuleValues): RuleTerms {
  const workingHours = values.hasWorkingHours
    ? { ...values.workingHours, weekdays: values.workingHours.weekdays.map(Number) }
    : null;
  return {
    levels: values.levels.map((level) => ({
      afterMinutesOverdue: parseMinutes(level, workingHours),
      notifyUserIds: level.notifyUserIds,
    })),
    dueMinutesByPriority: mapValues(values.dueDurations, (duration, priority) =>
      parseMinutes(duration, getPriorityHours(priority as Priority, workingHours)),
    ),
    workingHours,
  };
}
