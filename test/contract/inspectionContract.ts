import { createHash, randomUUID } from 'node:crypto';
import { DAY_MS, inspectionSchema, MINUTE_MS } from '@tallywalk/core';
import { expect, it } from 'vitest';
import { expectError } from '../support/expectError';
import { createImage } from '../support/testImages';
import { putInspection } from './calls';
import { RECIPIENT_EMAILS } from './targets';

const postPhoto = ({ request, inspector }, id, file) =>
  request('POST', `/photos/${id}`, { user: inspector, file });

export function defineInspectionTests() {
  it('sets the score and the inspector itself, whatever the body says', async ({
    organisation,
  }) => {
    const { request, inspector, assignee, template } = organisation;
    const reply = await putInspection(organisation, {
      scorePercent: 100,
      inspectorId: assignee.id,
    });

    expect(inspectionSchema.parse(reply.body)).toMatchObject({
      inspectorId: inspector.id,
      status: 'synced',
      scorePercent: 80,
      passed: true,
      items: template.items,
      emailStatus: 'pending',
      recipients: RECIPIENT_EMAILS.map((email) => ({ email, status: 'pending' })),
    });
    expect(
      (await request('GET', `/inspections/${reply.body.id}`, { user: inspector })).body,
    ).toEqual(reply.body);
  });

  it('returns the stored record for a re-send with other times', async ({ organisation }) => {
    const { body: stored } = await putInspection(organisation);
    organisation.clock.advanceTime(MINUTE_MS);
    expect((await putInspection(organisation, { id: stored.id })).body).toEqual(stored);
    expect((await putInspection(organisation, stored)).body).toEqual(stored);
  });

  it('returns 409 when the same id has other results or another sender', async ({
    organisation,
  }) => {
    const { id } = (await putInspection(organisation)).body;
    expectError(await putInspection(organisation, { id, ratings: [5, 4] }), 409, 'conflict');
    expectError(
      await putInspection(organisation, { id, user: organisation.supervisor }),
      409,
      'conflict',
    );
  });

  it('clamps a future submittedAt to the server clock', async ({ organisation }) => {
    const reply = await putInspection(organisation, {
      submittedAt: organisation.clock.getTimestamp(DAY_MS),
    });
    expect(reply.body.submittedAt).toBe(organisation.clock.getTimestamp());
  });

  it('scores on the version in the body after the template is edited and archived', async ({
    organisation,
  }) => {
    await organisation.updateTemplate({
      ...organisation.template,
      passThreshold: 95,
      archived: true,
    });
    expect((await putInspection(organisation)).body).toMatchObject({
      templateVersion: 1,
      passThreshold: 80,
      passed: true,
    });
  });

  it.for([
    [{ ratings: [null, null] }, 422, 'no_rated_items'],
    [{ ratings: [6, 3] }, 422, 'invalid_rating'],
    [{ templateVersion: 7 }, 422, 'unknown_reference'],
    [{ areaId: '00000000-0000-4000-8000-000000000000' }, 422, 'unknown_reference'],
    [{ submittedAt: 'yesterday' }, 400, 'validation_failed'],
  ])(
    'refuses %j with %i %s, and stores nothing',
    async ([overrides, status, code], { organisation }) => {
      const id = randomUUID();
      expectError(await putInspection(organisation, { id, ...overrides }), status, code);
      expectError(
        await organisation.request('GET', `/inspections/${id}`, { user: organisation.inspector }),
        404,
        'not_found',
      );
    },
  );

  it('refuses an inspection from an assignee', async ({ organisation }) => {
    expectError(
      await putInspection(organisation, { user: organisation.assignee }),
      403,
      'forbidden',
    );
  });

  it('names a missing photo, and accepts the inspection after its upload', async ({
    organisation,
  }) => {
    const photoId = randomUUID();
    const file = await createImage().jpeg().toBuffer();
    const refusal = await putInspection(organisation, { photoIds: [photoId] });
    expectError(refusal, 422, 'photo_missing');
    expect(refusal.body.error.details).toEqual({ photoIds: [photoId] });

    expect((await postPhoto(organisation, photoId, file)).body).toEqual({
      id: photoId,
      remotePath: `/photos/${photoId}`,
      sha256: createHash('sha256').update(file).digest('hex'),
    });
    expect((await putInspection(organisation, { photoIds: [photoId] })).status).toBe(200);
  });

  it('accepts a photo again, but not other bytes for its id or part of an image', async ({
    organisation,
  }) => {
    const photoId = randomUUID();
    const file = await createImage().jpeg().toBuffer();
    const { body: stored } = await postPhoto(organisation, photoId, file);

    expect((await postPhoto(organisation, photoId, file)).body).toEqual(stored);
    expectError(
      await postPhoto(organisation, photoId, await createImage(32, 32).jpeg().toBuffer()),
      409,
      'conflict',
    );
    expectError(
      await postPhoto(organisation, randomUUID(), file.subarray(0, -20)),
      415,
      'unsupported_media_type',
    );
  });
}
