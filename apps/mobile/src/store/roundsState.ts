import type { Area, DueWork } from '@tallywalk/core';
import type { RoundRecord } from '../database/workDatabase';
import type { DeviceErrorCode } from '../services/deviceErrors';
import type { ActionResult } from './actionResult';
import type { DraftsState, InspectionTarget } from './draftsState';

/** What a round has done, for its summary. */
export type RoundOutcome = Pick<
  RoundRecord,
  'scheduleId' | 'siteId' | 'inspectionIds' | 'skippedAreaIds'
>;

/** An open area's position on the round. */
export interface RoundStep {
  areaNumber: number;
  areaCount: number;
  /** In the order in which the round will open them. */
  nextAreas: readonly Area[];
  skippedAreas: readonly Area[];
  /** A sample's alternatives. */
  otherAreas: readonly Area[];
}

/** The draft to show next, or the outcome of a round that has ended. */
export type RoundResult = ActionResult<
  'not_allowed' | 'unavailable' | DeviceErrorCode,
  { draftId: string; isStale: boolean } | { outcome: RoundOutcome }
>;

/** The user has one round at a time. It expires 12 hours after its last step. */
export interface RoundsState {
  /** Returns the area that `startRound` would open, and whether that continues the round. */
  previewRound: (work: DueWork) => { area: Area | undefined; isStarted: boolean };
  /** Continues the round of `work`, or replaces the round with a new one. */
  startRound: (work: DueWork, areaId?: string) => RoundResult;
  /** Returns `null` unless an inspection of `target` is part of the round, however it was started. */
  getStep: (target: InspectionTarget, today: string) => RoundStep | null;
  /** Whether the inspection was submitted on the round that is under way. */
  hasInspection: (inspectionId: string) => boolean;
  /** Submits a draft for which `getStep` returns a step. */
  submitDraft: DraftsState['submitDraft'];
  /** Ends the round if no area is left. */
  openNextArea: () => RoundResult;
  skipArea: (areaId: string) => RoundResult;
  chooseArea: (areaId: string) => RoundResult;
  stopRound: () => RoundResult;
}
