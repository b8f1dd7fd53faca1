import difference from 'lodash/difference.js';
import { sortInWalkingOrder, type Area } from '../setup';
import { proposeAreas, type DueWork, type GetInspectionTimes } from './dueWork';

interface RoundPosition {
  /** The area that is open, or was last. Empty before the first. */
  areaId: string;
  /** Whether its inspection is yet to be submitted, and so will count towards a sample. */
  isAreaOpen: boolean;
  /** The areas that the round has inspected or skipped. It visits each area once. */
  visitedAreaIds: readonly string[];
}

/**
 * Returns the areas that a round has left, in walking order from its position and then from the
 * start, and a sample's alternatives. The area at the position is first if it is due and not open.
 */
export function planRound<Entry extends Area>(
  work: DueWork,
  { areaId, isAreaOpen, visitedAreaIds }: RoundPosition,
  areaById: ReadonlyMap<string, Entry>,
  getInspectionTimes: GetInspectionTimes,
): { nextAreas: Entry[]; otherAreas: Entry[] } {
  const dueAreaIds = work.getDueAreaIds();
  const openAreaIds = dueAreaIds.filter((id) => isAreaOpen && id === areaId);
  const remainingWork = {
    ...work,
    dueCount: work.dueCount - openAreaIds.length,
    getDueAreaIds: () => difference(dueAreaIds, visitedAreaIds, openAreaIds),
  };
  const { proposedAreas, otherAreas } = proposeAreas(remainingWork, areaById, getInspectionTimes);
  const area = areaById.get(areaId);
  if (!area) return { nextAreas: proposedAreas, otherAreas };
  const startIndex = sortInWalkingOrder([area, ...proposedAreas]).indexOf(area);
  const nextAreas = [...proposedAreas.slice(startIndex), ...proposedAreas.slice(0, startIndex)];
  return { nextAreas, otherAreas };
}
