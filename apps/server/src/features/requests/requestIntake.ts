import { hash, randomUUID } from 'node:crypto';
import { ApiError, createMessage, REQUEST_PHOTO_BYTE_COUNT } from '@tallywalk/core';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable, Transaction } from '../../db/database';
import { assertBelowLimits, consumeLimits } from '../../db/rateLimits';
import { requests } from '../../db/schema';
import { acquireTransactionLock } from '../../db/transactionLock';
import { createFairQueue } from '../../fairQueue';
import { createFieldIssue } from '../../fieldIssues';
import { createPayloadTooLargeError } from '../../http/errorHandler';
import { hashToken } from '../auth/tokens';
import { encodePhoto, readImageHeader } from '../photos/imageEncoding';
import type { RequestPhoto } from './requestForm';
import { getLimits, type RequestSender } from './requestLimits';
import { insertRequest, type NewRequest } from './requestOrder';

/** However many requests arrive, the rest of the pool stays free for uploads. */
const MAX_CONNECTION_COUNT = 2;

interface Submission extends Omit<NewRequest, 'statusTokenHash'> {
  submissionId?: string;
  photo: RequestPhoto | null;
}

export type RequestIntake = ReturnType<typeof createRequestIntake>;

/** A repeat gets the same token. A form that was changed after Back gets another. */
function deriveStatusToken({ submissionId = randomUUID(), photo, ...request }: Submission): string {
  const { orgId, siteId, areaId, clientId, description, requester } = request;
  const content = [orgId, siteId, areaId, clientId, description, requester, photo?.sha256];
  return hash('sha256', JSON.stringify([submissionId, ...content]), 'base64url');
}

async function encodeRequestPhoto({ sha256, isTooLarge, readBytes }: RequestPhoto) {
  try {
    if (isTooLarge) throw createPayloadTooLargeError('photo', REQUEST_PHOTO_BYTE_COUNT);
    const bytes = await readBytes();
    await readImageHeader(bytes);
    return { sha256, image: await encodePhoto(bytes) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const message =
      error.code === 'payload_too_large'
        ? createMessage('common.requests.photoTooLarge')
        : createMessage('common.requests.photoUnreadable');
    throw new ApiError(error.code, error.message, [createFieldIssue('photo', message)]);
  }
}

/** Requests have queues of their own, so that a flood of them delays no staff work. */
export function createRequestIntake({ db, clock }: AppContext) {
  const runQueries = createFairQueue({ concurrency: MAX_CONNECTION_COUNT });
  const runEncoding = createFairQueue({ concurrency: 1 });

  /** The lock holds across server processes, and no other kind of write takes it. */
  function runLocked(orgId: string, operation: (transaction: Transaction) => Promise<void>) {
    return db.transaction(async (transaction) => {
      const lockKey = `requests ${orgId}`;
      await acquireTransactionLock(transaction, lockKey);
      await operation(transaction);
    });
  }

  /** Call it before the body is read. */
  function admitSubmission(sender: RequestSender): Promise<void> {
    const limits = getLimits('submissions', sender);
    return runQueries(sender.labelToken ?? sender.orgId, async () => {
      // A flood is refused here, without the lock.
      await assertBelowLimits(db, clock, limits);
      await runLocked(sender.orgId, (transaction) => consumeLimits(transaction, clock, limits));
    });
  }

  /** Stores the request unless it is a repeat, and returns the token of its status page. */
  async function submitRequest(sender: RequestSender, submission: Submission): Promise<string> {
    const { submissionId, photo, ...request } = submission;
    const statusToken = deriveStatusToken(submission);
    const statusTokenHash = hashToken(statusToken);
    const limits = getLimits('requests', sender);
    const queueKey = sender.labelToken ?? sender.orgId;
    const isRepeat = async (queryable: Queryable) =>
      (await queryable.$count(requests, eq(requests.statusTokenHash, statusTokenHash))) > 0;

    try {
      await runQueries(queueKey, () => assertBelowLimits(db, clock, limits));
    } catch (error) {
      // The first copy of a repeat may be the one that reached the limit.
      if (await runQueries(queueKey, () => isRepeat(db))) return statusToken;
      throw error;
    }
    const encodedPhoto = photo && (await runEncoding(queueKey, () => encodeRequestPhoto(photo)));
    await runQueries(queueKey, () =>
      runLocked(sender.orgId, async (transaction) => {
        if (await isRepeat(transaction)) return;
        await consumeLimits(transaction, clock, limits);
        await insertRequest(transaction, clock, { ...request, statusTokenHash }, encodedPhoto);
      }),
    );
    return statusToken;
  }

  return { runQueries, admitSubmission, submitRequest };
}
