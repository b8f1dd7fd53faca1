import type { Score } from '@tallywalk/core';
import type { DraftRecord } from '../database/draftRepository';
import type { DeviceErrorCode } from '../services/deviceErrors';
import type { ActionResult } from './actionResult';
import type { CaptureErrorCode } from './photosState';

export interface InspectionTarget {
  siteId: string;
  areaId: string;
  templateId: string;
}

export interface DraftProgress {
  /** `null` until an item has a rating. */
  score: Score | null;
  itemCount: number;
  /** Items with a rating or N/A. */
  answeredCount: number;
  notApplicableCount: number;
  failingCount: number;
  noteCount: number;
  photoCount: number;
  /** Items with no answer, note or photo: those that `applyFullMarks` rates. */
  untouchedCount: number;
  /** An index into `template.items`, or -1 when every item is answered. */
  firstUnratedIndex: number;
  hasEntries: boolean;
}

/**
 * `id` is also the id of the inspection that the draft becomes, and `template` is the version that
 * it started on. A change replaces that item's entry of `results` only.
 */
export interface Draft extends DraftRecord {
  progress: DraftProgress;
  /** Set after a failed write: the latest changes are in memory only. */
  saveErrorCode: DeviceErrorCode | null;
}

export type StartDraftResult = ActionResult<
  'not_allowed' | 'unavailable' | DeviceErrorCode,
  /** `isStale`: a draft last changed over 12 hours ago, so ask "Continue" or "Start again". */
  { draftId: string; isStale: boolean }
>;

export type AddPhotoResult = ActionResult<CaptureErrorCode | 'photo_limit'>;

/** Why a draft cannot be submitted yet. */
export interface SubmitProblem {
  errorCode: 'no_rated_items' | 'note_too_long';
  /** The item to correct, as an index into `template.items`. */
  itemIndex?: number;
}

export type SubmitErrorCode = SubmitProblem['errorCode'] | 'unavailable' | DeviceErrorCode;

export interface DraftsState {
  draftById: ReadonlyMap<string, Draft>;
  /** The drafts with something entered, last changed first. */
  resumableDraftIds: readonly string[];
  /** Continues the user's draft of that area and template, or starts one. */
  startDraft: (target: InspectionTarget) => StartDraftResult;
  /** "Start again": replaces the draft with an empty one on the current template version. */
  restartDraft: (draftId: string) => StartDraftResult;
  /** Allowed until `progress.hasEntries`. The result's `draftId` is the draft to show next. */
  changeTemplate: (draftId: string, templateId: string) => StartDraftResult;
  /** `null` is N/A. */
  setRating: (draftId: string, itemId: string, rating: number | null) => void;
  /** Makes the item unanswered again, and keeps its note and photos. */
  clearAnswer: (draftId: string, itemId: string) => void;
  /** Keeps a note that is too long, which `findSubmitProblem` then reports. */
  setNote: (draftId: string, itemId: string, note: string) => void;
  addPhoto: (draftId: string, itemId: string) => Promise<AddPhotoResult>;
  /** Adds a photo that the phone already holds. */
  attachPhoto: (draftId: string, itemId: string, photoId: string) => AddPhotoResult;
  removePhoto: (draftId: string, itemId: string, photoId: string) => void;
  applyFullMarks: (draftId: string) => void;
  undoFullMarks: (draftId: string) => void;
  retrySave: (draftId: string) => void;
  findSubmitProblem: (draftId: string) => SubmitProblem | null;
  /** Idempotent. The inspection's id is `draftId`. */
  submitDraft: (draftId: string) => ActionResult<SubmitErrorCode>;
  deleteDraft: (draftId: string) => ActionResult<DeviceErrorCode>;
  /** For leaving the run screen. Does nothing to a draft with something entered. */
  discardDraftIfEmpty: (draftId: string) => void;
}
