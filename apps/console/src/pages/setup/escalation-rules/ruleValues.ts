import { parseDecimal, type EscalationRule } from '@tallywalk/core';
import round from 'lodash/round.js';
import { type DelayUnit, MINUTES_BY_UNIT, splitDelay } from './describeRule';

type LevelValues = { delay: string; unit: DelayUnit; notifyUserIds: string[] };
export type RuleValues = { name: string; levels: LevelValues[] };

export const EMPTY_LEVEL: LevelValues = { delay: '', unit: 'hour', notifyUserIds: [] };

export function createRuleValues(rule: EscalationRule | undefined): RuleValues {
  const levels = rule?.levels.map(({ afterMinutesOverdue, notifyUserIds }) => {
    const { count, unit } = splitDelay(afterMinutesOverdue);
    return { delay: String(count), unit, notifyUserIds };
  });
  return { name: rule?.name ?? '', levels: levels ?? [{ ...EMPTY_LEVEL, delay: '1' }] };
}

export function buildLevels(levels: LevelValues[]): EscalationRule['levels'] {
  return levels.map(({ delay, unit, notifyUserIds }) => ({
    // Rounding removes the floating-point error of a product such as 4.1 × 60.
    afterMinutesOverdue: round(parseDecimal(delay) * MINUTES_BY_UNIT[unit], 6),
    notifyUserIds,
  }));
}
