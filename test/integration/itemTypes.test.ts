import { randomUUID } from 'node:crypto';
import {
  applyAnswer,
  applyResultDefaults,
  evaluateInspection,
  inspectionBodySchema,
  inspectionSchema,
} from '@tallywalk/core';
import fc from 'fast-check';
import pick from 'lodash/pick.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { expectError } from '../support/expectError';
import { answeredItemArbitrary } from '../support/itemArbitraries';
import { createItemTypeFixture, SIGNATURE_PATH } from '../support/itemTypeFixtures';
import { createTestServer } from '../support/testServer';

let server;
let fixture;
beforeAll(async () => {
  server = await createTestServer();
  fixture = await createItemTypeFixture(server);
  return server.close;
});

const requestAsAdmin = (method, path, body?) =>
  server.request(method, path, { user: fixture.organisation.admin, body });

function putInspection(overrides, id = randomUUID()) {
  const { organisation, template, createResults } = fixture;
  const body = organisation.createInspectionBody({ template, results: createResults(overrides) });
  return requestAsAdmin('PUT', `/inspections/${id}`, body);
}

describe('PUT /inspections/:id', () => {
  it('agrees with the phone on any template and answers, and accepts the re-send', async () => {
    const { organisation } = fixture;
    const rowsArbitrary = fc.array(answeredItemArbitrary, { minLength: 1, maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(rowsArbitrary, fc.nat(100), async (rows, passThreshold) => {
        const template = await organisation.createTemplate({
          passThreshold,
          items: rows.map(({ item }) => item),
        });
        const results = template.items.map((item, index) => {
          const result = applyResultDefaults({ itemId: item.id, ...rows[index].evidence });
          return applyAnswer(item, result, rows[index].answer, passThreshold);
        });
        const expected = evaluateInspection(template, results);
        const path = `/inspections/${randomUUID()}`;
        const body = inspectionBodySchema.parse(
          organisation.createInspectionBody({ template, results }),
        );

        const reply = await requestAsAdmin('PUT', path, body);

        if (!expected.score) return expectError(reply, 422, 'no_rated_items');
        const stored = inspectionSchema.parse((await requestAsAdmin('PUT', path, body)).body);
        expect(stored).toEqual(reply.body);
        expect(stored).toMatchObject({
          ...pick(expected.score, 'scorePercent', 'passed'),
          ...pick(expected, 'failedCriticalItemIds', 'isPartial'),
          results,
        });
        expect(evaluateInspection(stored, stored.results)).toEqual(expected);
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  it.each([
    [true, 'Must be a number, a string or an array of strings'],
    ['x'.repeat(2001), 'Use at most 2000 characters'],
  ])('names the cause for a value that no item type takes (%#)', async (value, message) => {
    const reply = await putInspection({ remarks: { value } });
    expectError(reply, 400, 'validation_failed');
    expect(reply.body.error.details).toMatchObject([{ message }]);
  });

  it.each([
    ['invalid_value', { water: { value: 'warm' } }],
    ['invalid_value', { mirrors: { rating: 1, value: 1 } }],
    ['invalid_value', { mirrors: { rating: 1, reasons: ['Cracked'] } }],
    ['invalid_value', { supplies: { value: ['Bleach'] } }],
    ['invalid_value', { supplies: { value: 'Soap' } }],
    ['invalid_value', { remarks: { value: 4 } }],
    ['invalid_value', { remarks: { value: 'Ana', signaturePath: SIGNATURE_PATH } }],
    ['invalid_value', { signature: { signaturePath: SIGNATURE_PATH } }],
    ['invalid_value', { signature: { value: 'Ana', signaturePath: 'M1 1L2 2"/><script>' } }],
    ['invalid_rating', { water: { rating: 1 } }],
  ])('returns %s for a result that does not fit its item (%#)', async (code, overrides) => {
    const reply = await putInspection(overrides);
    expectError(reply, 422, code);
    expect(reply.body.error.details).toEqual({
      itemId: fixture.itemIds[Object.keys(overrides)[0]],
    });
  });

  it.each([
    { water: { value: 42 } },
    { water: { value: 41.5, staffNote: 'New' } },
    { signature: { value: 'Ana Reis', signaturePath: 'M1 1L2 2' } },
  ])('returns 409 for a re-send that differs in %j', async (overrides) => {
    const { body } = await putInspection({});
    expectError(await putInspection(overrides, body.id), 409, 'conflict');
  });

  it('accepts an unanswered critical item, and lists the inspection as failed and partial', async () => {
    const overrides = {
      mirrors: { rating: 2 },
      freezer: { value: -18 },
      extinguisher: { answered: false },
    };
    const { id } = (await putInspection(overrides)).body;

    const { body } = await requestAsAdmin(
      'GET',
      `/inspections?band=fail&templateId=${fixture.template.id}`,
    );

    expect(body.inspections.find((entry) => entry.id === id)).toMatchObject({
      scorePercent: 100,
      passed: false,
      isPartial: true,
      failedCriticalItemIds: [fixture.itemIds.extinguisher],
    });
  });
});

describe('a set-up PUT', () => {
  async function createTemplateWriter() {
    const path = `/admin/templates/${randomUUID()}`;
    const putTemplate = (fields) =>
      requestAsAdmin('PUT', path, { name: 'Copy', passThreshold: 80, ...fields });
    const { body } = await putTemplate({ items: fixture.template.items, areaTypes: ['WC', ' wc'] });
    const plainItems = body.items.map((item) =>
      pick(item, 'id', 'label', 'maxRating', 'weight', 'order'),
    );
    return { stored: body, plainItems, putTemplate };
  }

  it('keeps the template and item fields that it leaves out', async () => {
    const { stored, plainItems, putTemplate } = await createTemplateWriter();
    expect(stored).toMatchObject({ items: fixture.template.items, areaTypes: ['WC'], version: 1 });
    expect((await putTemplate({ items: plainItems.toReversed() })).body).toEqual(stored);
  });

  it('clears a field with null, and drops the fields of a former type', async () => {
    const { plainItems, putTemplate } = await createTemplateWriter();
    const items = [
      { ...plainItems[0], section: null, ratingLabels: null, failureReasons: null },
      { ...plainItems[1], type: 'text' },
    ];
    const { body } = await putTemplate({ items, areaTypes: null });
    expect(body).toMatchObject({
      areaTypes: [],
      items: [
        { section: null, ratingLabels: null, failureReasons: [] },
        { type: 'text', section: 'Basins' },
      ],
    });
    expect(body.items[1]).not.toHaveProperty('unit');
  });

  it('drops only the stored fields that a new maxRating makes invalid', async () => {
    const { plainItems, putTemplate } = await createTemplateWriter();
    const putItem = async (fields) =>
      (await putTemplate({ items: [{ ...plainItems[0], ...fields }] })).body.items[0];
    await putItem({ minPassingRating: 1 });

    expect(await putItem({ maxRating: 5 })).toMatchObject({
      ratingLabels: null,
      minPassingRating: null,
      failureReasons: ['Streaks', 'Dust'],
    });
    await putItem({ maxRating: 5, minPassingRating: 4 });
    expect(await putItem({ maxRating: 4 })).toMatchObject({ minPassingRating: 4 });
    expect(await putItem({ maxRating: 3 })).toMatchObject({ minPassingRating: null });
  });

  it.each([
    [0, { ratingLabels: ['No', 'Yes'] }, 'items.0.ratingLabels: Give each rating one label'],
    [0, { minPassingRating: 3 }, 'items.0.minPassingRating: Choose one'],
    [0, { failureReasons: ['Dust', 'dust'] }, 'items.0.failureReasons: Remove the repeated'],
    [0, { type: 'choice' }, 'items.0.options: Add at least one option'],
    [0, { id: randomUUID(), maxRating: undefined }, 'items.0.maxRating: Enter a whole number'],
    [1, { minValue: 44 }, 'items.0.maxValue: The highest value'],
    [1, { minValue: null, maxValue: null }, 'items: Add at least one scored item'],
  ])(
    'refuses an item that is invalid with its stored fields (%#)',
    async (index, changes, message) => {
      const { plainItems, putTemplate } = await createTemplateWriter();
      const reply = await putTemplate({ items: [{ ...plainItems[index], ...changes }] });
      expectError(reply, 400, 'validation_failed');
      expect(reply.body.error.message).toContain(message);
    },
  );

  it("keeps an area's group and type until they are cleared, and checks only what expected has", async () => {
    const path = `/admin/areas/${randomUUID()}`;
    const putArea = async (fields) =>
      (
        await requestAsAdmin('PUT', path, {
          siteId: fixture.organisation.site.id,
          name: 'Bath',
          ...fields,
        })
      ).body;

    expect(await putArea({ groupName: ' Floor  2 ' })).toMatchObject({
      groupName: 'Floor 2',
      typeName: null,
    });
    expect(await putArea({ typeName: 'WC' })).toMatchObject({
      groupName: 'Floor 2',
      typeName: 'WC',
    });
    expect(await putArea({ groupName: null, expected: { name: 'Bath' } })).toMatchObject({
      groupName: null,
      typeName: 'WC',
    });
  });
});
