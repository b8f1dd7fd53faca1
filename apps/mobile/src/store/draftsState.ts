import type { Answer, BulkAction, SubmitBlocker } from '@tallywalk/core';
import type { DraftRecord } from '../database/draftRepository';
import type { DeviceErrorCode } from '../services/deviceErrors';
import type { ActionResult } from './actionResult';
import type { DraftProgress } from './draftProgress';
import type { CaptureErrorCode } from './photosState';

export interface InspectionTarget {
  siteId: string;
  areaId: string;
  templateId: string;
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

export type AddPhotoResult = ActionResult<CaptureErrorCode | 'photo_limit' | 'order_not_updated'>;

/** Why a draft cannot be submitted yet. */
export interface SubmitProblem {
  errorCode: SubmitBlocker['errorCode'] | 'invalid_number';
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
  setAnswer: (draftId: string, itemId: string, answer: Answer) => void;
  /** `null` is N/A. */
  setRating: (draftId: string, itemId: string, rating: number | null) => void;
  /** Keeps `text` that is not a number, which `findSubmitProblem` then reports. */
  setReading: (draftId: string, itemId: string, text: string) => void;
  /** Makes the item unanswered again, and keeps its note and photos. */
  clearAnswer: (draftId: string, itemId: string) => void;
  /** Keeps a note that is too long, which `findSubmitProblem` then reports. */
  setNote: (draftId: string, itemId: string, note: string) => void;
  setStaffNote: (draftId: string, itemId: string, staffNote: string) => void;
  toggleReason: (draftId: string, itemId: string, reason: string) => void;
  addPhoto: (draftId: string, itemId: string) => Promise<AddPhotoResult>;
  /** Adds a photo that the phone already holds, to the item and to its active work order. */
  attachPhoto: (draftId: string, itemId: string, photoId: string) => AddPhotoResult;
  removePhoto: (draftId: string, itemId: string, photoId: string) => void;
  /** Without `sectionIndex`, these two act on the whole draft. */
  applyBulkAction: (draftId: string, action: BulkAction, sectionIndex?: number) => void;
  undoBulkAction: (draftId: string, action: BulkAction, sectionIndex?: number) => void;
  retrySave: (draftId: string) => void;
  findSubmitProblem: (draftId: string) => SubmitProblem | null;
  /** Idempotent. The inspection's id is `draftId`. */
  submitDraft: (draftId: string) => ActionResult<SubmitErrorCode>;
  deleteDraft: (draftId: string) => ActionResult<DeviceErrorCode>;
  /** For leaving the run screen. Does nothing to a draft with something entered. */
  discardDraftIfEmpty: (draftId: string) => void;
}
