import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  applyWrite,
  buildCreation,
  buildTransition,
  creator,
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
