import {
  ApiError,
  clampTimestamp,
  evaluateSubmission,
  hasSite,
  serialiseSubmissionContent,
  type Inspection,
  type InspectionBody,
  type InspectionPutBody,
} from '@tallywalk/core';
import { createOrganisationScope } from '../../access/accessScope';
import { loadUploadScope } from '../../access/siteRevocations';
import { getTimestamp } from '../../clock';
import type { DatabaseContext } from '../../context';
import { emitAfterCommit } from '../../db/commitEvents';
import { createWriteQueue } from '../../db/writeQueue';
import type { AuthenticatedUser } from '../auth/authenticator';
import { assertPhotosAttachable } from '../photos/photoAccess';
import { prepareInsertStatement } from './insertStatement';
import { getInspection, toInspection } from './inspectionQueries';
import { recoverTemplateVersion } from './lostTemplateVersions';
import { createTemplateVersionCache } from './templateVersionCache';

function assertIsResend(stored: Inspection, user: AuthenticatedUser, body: InspectionBody): void {
  if (stored.inspectorId !== user.id) {
    throw new ApiError('conflict', `Inspection ${stored.id} was submitted by another user`);
  }
  if (serialiseSubmissionContent(stored) !== serialiseSubmissionContent(body)) {
    throw new ApiError('conflict', `Inspection ${stored.id} is already stored with other content`);
  }
}

function rejectLocation({ siteId, areaId }: InspectionBody): never {
  throw new ApiError('unknown_reference', `siteId ${siteId} has no areaId ${areaId}`);
}

function listPendingRecipients(emails: string[]): Inspection['recipients'] {
  return emails.map((email) => ({ email, status: 'pending' }));
}

/** Returns a function that scores and stores an inspection once, however often it is sent. */
export function createInspectionWriter({ db, clock }: DatabaseContext) {
  const getTemplateVersion = createTemplateVersionCache(db);
  const insertInspection = prepareInsertStatement(db);
  const runWrite = createWriteQueue();

  return async function storeInspection(
    user: AuthenticatedUser,
    id: string,
    { templateContent, ...body }: InspectionPutBody,
  ): Promise<Inspection> {
    const uploadScope = await loadUploadScope(db, clock, user, [body.siteId]);
    if (!hasSite(uploadScope, body.siteId)) rejectLocation(body);

    const key = { orgId: user.orgId, templateId: body.templateId, version: body.templateVersion };
    // Colleagues' inspections are scored on that content too, so former staff cannot supply it.
    if (templateContent && !user.inspectionRightEndedAt) {
      await recoverTemplateVersion(db, { ...key, ...templateContent });
    }
    const template = await getTemplateVersion(key);
    const evaluation = evaluateSubmission(template, body.results);
    const photoIds = [...new Set(body.results.flatMap((result) => result.photoIds))];
    await assertPhotosAttachable(db, uploadScope, photoIds);

    const receivedAt = getTimestamp(clock);
    const submittedAt = clampTimestamp(body.submittedAt, receivedAt);
    const { isInternal } = template;
    const isScoreWithheld =
      !isInternal && submittedAt > (user.inspectionRightEndedAt ?? submittedAt);
    const notifiesAdmins = isScoreWithheld || (!isInternal && !user.active);
    const row = {
      orgId: user.orgId,
      id,
      siteId: body.siteId,
      areaId: body.areaId,
      templateId: body.templateId,
      templateVersion: body.templateVersion,
      results: body.results,
      inspectorId: user.id,
      startedAt: clampTimestamp(body.startedAt, receivedAt),
      submittedAt,
      receivedAt,
      scoreTenths: evaluation.scoreTenths,
      passed: evaluation.passed,
      answeredCount: evaluation.answeredCount,
      isPartial: evaluation.isPartial,
      failingItemIds: evaluation.failingItemIds,
      failedCriticalItemIds: evaluation.failedCriticalItemIds,
      failureReasons: evaluation.outcomes.flatMap(({ itemId, reasons }) =>
        reasons.map((reason) => ({ itemId, reason })),
      ),
      photoIds,
      isScoreWithheld,
      isInternal,
      voidedAt: null,
      voidedById: null,
      voidReason: null,
      notifiesAdmins,
    };
    const [outcome] = await runWrite(user.orgId, () => insertInspection(row));
    if (!outcome) rejectLocation(body);
    if (!outcome.isInserted) {
      const stored = await getInspection(db, createOrganisationScope(user.orgId), id);
      assertIsResend(stored, user, body);
      return stored;
    }

    const recipients = listPendingRecipients(outcome.recipientEmails);
    const summaryRecipients = listPendingRecipients(outcome.summaryEmails);
    if (outcome.queuedCount > 0) emitAfterCommit(db, 'emailQueued');
    return toInspection(Object.assign(row, template, { recipients, summaryRecipients }));
  };
}
