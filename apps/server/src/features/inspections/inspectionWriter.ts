import {
  ApiError,
  countAnsweredItems,
  evaluateSubmission,
  serialiseSubmissionContent,
  type Inspection,
  type InspectionBody,
} from '@tallywalk/core';
import memoize from 'lodash/memoize.js';
import pLimit from 'p-limit';
import { clampTimestamp, getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import type { AuthenticatedUser } from '../auth/authenticator';
import { createToken } from '../auth/tokens';
import { assertPhotosAttachable } from '../photos/photoAccess';
import { getInspection, toInspection } from './inspectionQueries';
import { prepareInsertStatement, prepareReferenceQuery } from './submissionStatements';

// An organisation's commits are serial. Further writes would only hold connections while they wait.
const MAX_CONCURRENT_WRITES_PER_ORGANISATION = 2;

function assertIsResend(stored: Inspection, user: AuthenticatedUser, body: InspectionBody): void {
  if (stored.inspectorId !== user.id) {
    throw new ApiError('conflict', `Inspection ${stored.id} was submitted by another user`);
  }
  if (serialiseSubmissionContent(stored) !== serialiseSubmissionContent(body)) {
    throw new ApiError('conflict', `Inspection ${stored.id} is already stored with other content`);
  }
}

/** Returns a function that scores and stores an inspection once, however often it is sent. */
export function createInspectionWriter({
  db,
  clock,
  events,
}: Pick<AppContext, 'db' | 'clock' | 'events'>) {
  const referenceQuery = prepareReferenceQuery(db);
  const insertInspection = prepareInsertStatement(db);
  const getWriteLimiter = memoize((_orgId: string) =>
    pLimit(MAX_CONCURRENT_WRITES_PER_ORGANISATION),
  );

  async function getReferences(orgId: string, body: InspectionBody) {
    const { siteId, areaId, templateId, templateVersion } = body;
    const [row] = await referenceQuery.execute({
      orgId,
      siteId,
      areaId,
      templateId,
      templateVersion,
    });
    if (!row) {
      throw new ApiError('unknown_reference', `areaId ${areaId} is no area of siteId ${siteId}`);
    }
    if (!row.template) {
      throw new ApiError(
        'unknown_reference',
        `templateId ${templateId} has no templateVersion ${templateVersion}`,
      );
    }
    return { template: row.template, recipientEmails: row.recipientEmails.sort() };
  }

  return async (user: AuthenticatedUser, id: string, body: InspectionBody): Promise<Inspection> => {
    const { template, recipientEmails } = await getReferences(user.orgId, body);
    const { scoreTenths, passed, failingItemIds } = evaluateSubmission(template, body.results);
    const photoIds = [...new Set(body.results.flatMap((result) => result.photoIds))];
    await assertPhotosAttachable(db, user, photoIds);

    const receivedAt = getTimestamp(clock);
    const row = {
      ...body,
      orgId: user.orgId,
      id,
      inspectorId: user.id,
      startedAt: clampTimestamp(body.startedAt, receivedAt),
      submittedAt: clampTimestamp(body.submittedAt, receivedAt),
      receivedAt,
      scoreTenths,
      passed,
      answeredCount: countAnsweredItems(body.results),
      failingItemIds,
    };
    const linkTokens = recipientEmails.map(createToken);
    const { rowCount } = await getWriteLimiter(user.orgId)(() =>
      insertInspection({ ...row, recipientEmails, linkTokens, photoIds }),
    );

    if (rowCount === 0) {
      const stored = await getInspection(db, user.orgId, id);
      assertIsResend(stored, user, body);
      return stored;
    }
    if (recipientEmails.length > 0) events.emit('emailQueued');
    const recipients = recipientEmails.map((email) => ({ email, status: 'pending' as const }));
    return toInspection({ ...row, ...template, recipients });
  };
}
