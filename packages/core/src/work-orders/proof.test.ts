import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  applyWrite,
  assignee,
  buildCreation,
  buildTransition,
  createOrder,
  creator,
  getTime,
  supervisor,
} from '../../../../test/support/workOrderFixtures';
import { findReopening, splitOrderPhotos } from './proof';

it("shows a withdrawn completion's photo as neither Before nor After", () => {
  const [faultPhotoId, firstPhotoId, secondPhotoId] = [randomUUID(), randomUUID(), randomUUID()];
  let order = applyWrite(null, creator, buildCreation({ photoIds: [faultPhotoId] }));
  function applyTransition(transition, minute, input = {}) {
    order = applyWrite(order, supervisor, buildTransition(order, transition, minute, input));
  }
  applyTransition('start', 1);
  expect(findReopening(order)).toBeUndefined();

  applyTransition('complete', 2, { photoIds: [firstPhotoId] });
  applyTransition('reopen', 3, { note: 'It still sticks' });
  expect(splitOrderPhotos(order)).toEqual({ beforePhotoIds: [faultPhotoId], afterPhotoIds: [] });
  expect(findReopening(order).text).toBe('It still sticks');

  applyTransition('complete', 4, { photoIds: [secondPhotoId] });
  expect(splitOrderPhotos(order)).toEqual({
    beforePhotoIds: [faultPhotoId],
    afterPhotoIds: [secondPhotoId],
  });
  expect(findReopening(order)).toBeUndefined();
});

it('keeps the proof of a completion when an earlier one without photos arrives later', () => {
  const photoIds = [randomUUID()];
  const copy = createOrder('start');
  const proven = applyWrite(
    copy,
    supervisor,
    buildTransition(copy, 'complete', 20, { photoIds, isProof: true }),
  );
  const order = applyWrite(
    proven,
    assignee,
    buildTransition(copy, 'complete', 10, { isProof: true }),
  );
  expect(order).toMatchObject({ completedAt: getTime(10), proofPhotoIds: photoIds });

  const reopened = applyWrite(order, supervisor, buildTransition(order, 'reopen', 30));
  const completed = applyWrite(
    reopened,
    assignee,
    buildTransition(reopened, 'complete', 40, { isProof: true }),
  );
  expect(completed.proofPhotoIds).toEqual([]);
});
