import { useMemo } from 'react';
import type { InspectionTarget } from '../store/draftsState';
import type { RoundStep } from '../store/roundsState';
import { useToday } from './currentTime';
import { useRounds } from './userStores';

/** Returns `null` unless an inspection of the target is part of the user's round. */
export function useRoundStep({ siteId, areaId, templateId }: InspectionTarget): RoundStep | null {
  const getStep = useRounds((state) => state.getStep);
  const today = useToday();
  return useMemo(
    () => getStep({ siteId, areaId, templateId }, today),
    [getStep, siteId, areaId, templateId, today],
  );
}
