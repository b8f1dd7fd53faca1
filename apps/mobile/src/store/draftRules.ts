import {
  type Answer,
  applyAnswer,
  combineEmailStatuses,
  evaluateInspection,
  findSubmitBlocker,
  HOUR_MS,
  inspectionBodySchema,
  type ItemResult,
  listScoreRecipients,
  type Score,
  type Site,
} from '@tallywalk/core';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import type { DraftRecord } from '../database/draftRepository';
import type { InspectionHeader, InspectionPayload } from '../database/syncItem';
import { calculateProgress } from './draftProgress';
import type { Draft, SubmitProblem } from './draftsState';

const STALE_DRAFT_AGE_MS = 12 * HOUR_MS;

interface SubmissionContext {
  score: Score;
  inspectorId: string;
  site: Site | undefined;
  submittedAt: string;
}

export function createOpenDraft(record: DraftRecord): Draft {
  return { ...record, progress: calculateProgress(record), saveErrorCode: null };
}

/** An item that the user changes after a bulk action is theirs, so undo leaves it alone. */
export function changeResult(
  draft: DraftRecord,
  itemId: string,
  changes: Partial<ItemResult>,
): DraftRecord {
  const results = draft.results.map((result) =>
    result.itemId === itemId ? { ...result, ...changes } : result,
  );
  const bulkIndexes = draft.bulkIndexes.filter(
    (itemIndex) => results[itemIndex]?.itemId !== itemId,
  );
  return { ...draft, results, bulkIndexes };
}

/** Replaces the item's answer and its typed reading. Returns `draft` itself if both are unchanged. */
export function changeAnswer(
  draft: DraftRecord,
  itemId: string,
  answer: Answer,
  readingText = '',
): DraftRecord {
  const { items, passThreshold } = draft.template;
  const itemIndex = items.findIndex(({ id }) => id === itemId);
  const [item, result] = [items[itemIndex], draft.results[itemIndex]];
  if (!item || !result) return draft;
  const newResult = applyAnswer(item, result, answer, passThreshold);
  const hasSameText = (draft.readingTextByItemId[itemId] ?? '') === readingText;
  if (hasSameText && isEqual(newResult, result)) return draft;
  const readingTextByItemId = pickBy({ ...draft.readingTextByItemId, [itemId]: readingText });
  return changeResult({ ...draft, readingTextByItemId }, itemId, newResult);
}

export function isStaleDraft({ progress, updatedAt }: Draft, nowMs: number): boolean {
  return progress.hasEntries && nowMs - Date.parse(updatedAt) > STALE_DRAFT_AGE_MS;
}

export function findSubmitProblem(draft: DraftRecord): SubmitProblem | null {
  const { template, results, readingTextByItemId } = draft;
  const itemIndex = results.findIndex(
    ({ itemId, answered }) => !answered && itemId in readingTextByItemId,
  );
  if (itemIndex >= 0) return { errorCode: 'invalid_number', itemIndex };
  return findSubmitBlocker(evaluateInspection(template, results));
}

/** Returns who would get the score if the draft were submitted now. */
export function listDraftRecipients(
  { template, progress }: Pick<Draft, 'template' | 'progress'>,
  site: Site | undefined,
) {
  const { score, failedCriticalItemIds } = progress;
  const { isInternal } = template;
  return listScoreRecipients(site, {
    passed: score?.passed ?? false,
    failedCriticalItemIds,
    isInternal,
  });
}

/** Parses with the server's schema, so the phone cannot queue what the server would refuse. */
export function buildSubmission(
  { id, siteId, areaId, template, startedAt, results, progress }: Draft,
  { score, inspectorId, site, submittedAt }: SubmissionContext,
): { header: InspectionHeader; payload: InspectionPayload } {
  const { id: templateId, version: templateVersion, orgId, items, passThreshold } = template;
  const fields = { siteId, areaId, templateId, templateVersion, startedAt, submittedAt };
  const body = inspectionBodySchema.parse({ ...fields, results });
  const recipients = listDraftRecipients({ template, progress }, site);
  const immediateRecipients = recipients.filter(({ isInSummary }) => !isInSummary);
  return {
    payload: { entity: 'inspection', body, items, passThreshold },
    header: {
      ...fields,
      id,
      orgId,
      inspectorId,
      status: 'submitted',
      scorePercent: score.scorePercent,
      passed: score.passed,
      failedCriticalItemIds: progress.failedCriticalItemIds,
      isPartial: progress.isPartial,
      ...(template.isInternal && { isInternal: true }),
      emailStatus: combineEmailStatuses(immediateRecipients.map((recipient) => recipient.status)),
      recipients,
      updatedAt: submittedAt,
    },
  };
}
