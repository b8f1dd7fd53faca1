import type { ItemResult, Score, Template } from '@tallywalk/core';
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
  failingCount: number;
  /** Items with no answer, note or photo: those that `applyFullMarks` rates. */
  untouchedCount: number;
  /** An index into `template.items`, or -1 when every item is answered. */
  firstUnratedIndex: number;
  hasEntries: boolean;
}

export interface Draft {
  /** Also the id of the inspection that the draft becomes. */
  id: string;
  siteId: string;
  areaId: string;
  /** The version that the draft started on. */
  template: Template;
  startedAt: string;
  updatedAt: string;
  /** One for each template item, in their order. A change replaces that item's result only. */
  results: readonly ItemResult[];
  /** The items that `undoFullMarks` clears. */
  fullMarksItemIds: readonly string[];
  progress: DraftProgress;
  /** `false` after a failed write: the latest changes are in memory only. */
  isSaved: boolean;
}

export type StartDraftResult = ActionResult<
  'not_allowed' | 'unavailable' | 'storage_failed',
  /** `isStale`: an existing draft over 12 hours old, so ask "Continue" or "Start again". */
  { draftId: string; isStale: boolean }
>;

export interface DraftsState {
  draftById: ReadonlyMap<string, Draft>;
  /** The drafts with something entered, last started first. */
  resumableDraftIds: readonly string[];
  /** Continues the user's draft of that area and template, or starts one. */
  startDraft: (target: InspectionTarget) => StartDraftResult;
  /** "Start again": replaces the draft with an empty one on the current template version. */
  restartDraft: (draftId: string) => StartDraftResult;
  /** Allowed until `progress.hasEntries`. The result's `draftId` is the draft to show next. */
  changeTemplate: (draftId: string, templateId: string) => StartDraftResult;
  /** `null` is N/A. */
  setRating: (draftId: string, itemId: string, rating: number | null) => void;
  setNote: (draftId: string, itemId: string, note: string) => void;
  addPhoto: (
    draftId: string,
    itemId: string,
  ) => Promise<ActionResult<CaptureErrorCode | 'photo_limit'>>;
  removePhoto: (draftId: string, itemId: string, photoId: string) => void;
  applyFullMarks: (draftId: string) => void;
  undoFullMarks: (draftId: string) => void;
  retrySave: (draftId: string) => void;
  /** Idempotent. The inspection's id is `draftId`. */
  submitDraft: (
    draftId: string,
  ) => ActionResult<'no_rated_items' | 'unavailable' | 'storage_failed'>;
  deleteDraft: (draftId: string) => ActionResult<'storage_failed'>;
  /** For leaving the run screen. Does nothing to a draft with something entered. */
  discardDraftIfEmpty: (draftId: string) => void;
}
