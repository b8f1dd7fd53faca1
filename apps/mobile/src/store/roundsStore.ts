import { type DueWork, getCalendarDay, HOUR_MS, planRound } from '@tallywalk/core';
import difference from 'lodash/difference.js';
import map from 'lodash/map.js';
import union from 'lodash/union.js';
import type { RoundRecord } from '../database/workDatabase';
import { getTimestamp } from '../services/timestamps';
import type { InspectionTarget } from './draftsState';
import type { RoundResult, RoundsState, RoundStep } from './roundsState';
import type { UserStores } from './sessionState';
import {
  createDerivedStore,
  memoiseByDependencies,
  runWrite,
  type StoreContext,
  tryWrite,
} from './storeContext';

const ROUND_TIMEOUT_MS = 12 * HOUR_MS;
const UNAVAILABLE = { ok: false, errorCode: 'unavailable' } as const;

type Round = Omit<RoundRecord, 'updatedAt'>;

function createRound({ schedule, siteId, period }: DueWork): Round {
  const target = { siteId, areaId: '', templateId: period.terms.templateId };
  return { ...target, scheduleId: schedule.id, inspectionIds: [], skippedAreaIds: [] };
}

/** A round stores only what the user did. What is left is derived, so a colleague's work shortens it. */
export function createRoundsStore(
  context: StoreContext,
  { setup, drafts, due }: Pick<UserStores, 'setup' | 'drafts' | 'due'>,
) {
  const { queue, round: storedRound } = context.work;
  const { clock } = context.adapters;

  const saveRound = (round: Round) =>
    storedRound.setValue({ ...round, updatedAt: getTimestamp(clock) });
  const getInspections = ({ inspectionIds }: Round) =>
    inspectionIds.flatMap((id) => queue.getItem(id)?.inspection ?? []);
  const getInspectedAreaIds = (round: Round) => map(getInspections(round), 'areaId');
  const getSkippedAreaIds = (round: Round) =>
    difference(round.skippedAreaIds, getInspectedAreaIds(round));

  function getActiveRound(): Round | null {
    const round = storedRound.getValue();
    return round && clock.getTimeMs() - Date.parse(round.updatedAt) < ROUND_TIMEOUT_MS
      ? round
      : null;
  }

  const isRoundOf = (round: Round, { schedule, siteId, period }: DueWork) =>
    round.scheduleId === schedule.id &&
    round.siteId === siteId &&
    round.templateId === period.terms.templateId;

  function findWork(round: Round, today: string): DueWork | undefined {
    const siteWork = due.getState().getSiteWork(round.siteId, today);
    return siteWork.find((work) => isRoundOf(round, work));
  }

  function getPlan(round: Round, work: DueWork | undefined, openAreaId?: string) {
    if (!work) return { nextAreas: [], otherAreas: [] };
    const position = {
      areaId: openAreaId ?? round.areaId,
      isAreaOpen: openAreaId !== undefined,
      visitedAreaIds: [...getInspectedAreaIds(round), ...round.skippedAreaIds],
    };
    return planRound(work, position, setup.getState().areaById, due.getState().getInspectionTimes);
  }

  /** A round that has visited every area gives way to a new one, for those that are still due. */
  function prepareRound(work: DueWork) {
    const active = getActiveRound();
    if (active && isRoundOf(active, work)) {
      const { nextAreas, otherAreas } = getPlan(active, work);
      const area = otherAreas.find(({ id }) => id === active.areaId) ?? nextAreas[0];
      if (area) return { round: active, area, isStarted: true };
    }
    const round = createRound(work);
    return { round, area: getPlan(round, work).nextAreas[0], isStarted: false };
  }

  function getStep(
    { siteId, areaId, templateId }: InspectionTarget,
    today: string,
  ): RoundStep | null {
    const round = getActiveRound();
    if (round?.siteId !== siteId || round.templateId !== templateId) return null;
    const work = findWork(round, today);
    const inspectedAreaIds = getInspectedAreaIds(round);
    const isOnRound = areaId === round.areaId || work?.getDueAreaIds().includes(areaId);
    if (!isOnRound || inspectedAreaIds.includes(areaId)) return null;

    const plan = getPlan(round, work, areaId);
    const skippedAreas = difference(getSkippedAreaIds(round), [areaId]).flatMap(
      (id) => setup.getState().areaById.get(id) ?? [],
    );
    // A sample replaces a skipped area with another.
    const isSample = work && work.period.terms.sampleSize !== null;
    const areaNumber = inspectedAreaIds.length + (isSample ? 0 : skippedAreas.length) + 1;
    return { ...plan, skippedAreas, areaNumber, areaCount: areaNumber + plan.nextAreas.length };
  }

  function openArea(round: Round, areaId: string): RoundResult {
    const result = drafts.getState().startDraft({ ...round, areaId });
    if (result.ok) saveRound({ ...round, areaId });
    return result;
  }

  function endRound(round: Round): RoundResult {
    storedRound.setValue(null);
    const { scheduleId, siteId } = round;
    const inspectionIds = map(getInspections(round), 'id');
    const skippedAreaIds = getSkippedAreaIds(round);
    return { ok: true, outcome: { scheduleId, siteId, inspectionIds, skippedAreaIds } };
  }

  function openNextArea(round: Round): RoundResult {
    const today = getCalendarDay(clock.getTimeMs(), setup.getState().organisation.timeZone);
    const [area] = getPlan(round, findWork(round, today)).nextAreas;
    return area ? openArea(round, area.id) : endRound(round);
  }

  /** Ignores the timeout, because the screen that calls it still shows the round. */
  const changeRound = (applyChange: (round: Round) => RoundResult) =>
    runWrite<RoundResult>(context, () => {
      const round = storedRound.getValue();
      return round ? applyChange(round) : UNAVAILABLE;
    });

  const actions: Omit<RoundsState, 'previewRound' | 'getStep' | 'hasInspection'> = {
    startRound: (work, chosenAreaId) =>
      runWrite<RoundResult>(context, () => {
        const { round, area } = prepareRound(work);
        const areaId = chosenAreaId ?? area?.id;
        return areaId ? openArea(round, areaId) : UNAVAILABLE;
      }),
    submitDraft(draftId) {
      const round = storedRound.getValue();
      const areaId = drafts.getState().draftById.get(draftId)?.areaId;
      if (round && areaId) {
        const inspectionIds = union(round.inspectionIds, [draftId]);
        tryWrite(context, () => saveRound({ ...round, areaId, inspectionIds }));
      }
      return drafts.getState().submitDraft(draftId);
    },
    openNextArea: () => changeRound(openNextArea),
    skipArea: (areaId) =>
      changeRound((round) =>
        openNextArea({ ...round, areaId, skippedAreaIds: union(round.skippedAreaIds, [areaId]) }),
      ),
    chooseArea: (areaId) =>
      changeRound((round) =>
        openArea({ ...round, skippedAreaIds: difference(round.skippedAreaIds, [areaId]) }, areaId),
      ),
    stopRound: () => changeRound(endRound),
  };

  // The readers are new functions after each change, so that screens call them again.
  const deriveState = (): RoundsState => ({
    ...actions,
    previewRound: (work) => prepareRound(work),
    getStep: (target, today) => getStep(target, today),
    hasInspection: (id) => getActiveRound()?.inspectionIds.includes(id) ?? false,
  });
  const getDependencies = () => [storedRound.getValue(), due.getState()];
  return createDerivedStore(context, memoiseByDependencies(getDependencies, deriveState));
}
