import { countFailureReasons, getItemOutcomes, getItemWorkOrderDefaults } from '@tallywalk/core';
import { beforeAll, expect, it } from 'vitest';
import { decodeReply } from '../support/generatedReads';
import { createRecipientScenario } from '../support/recipientScenario';
import { createTestServer } from '../support/testServer';

const RANGE = 'from=2027-03-01&to=2027-03-31';
const TEMPERATURE = { label: 'Temperature', type: 'number', unit: '°C' };

let scenario, inspection;
beforeAll(async () => {
  const server = await createTestServer();
  server.clock.setTime('2027-03-10T10:00-05:00');
  scenario = await createRecipientScenario(server);
  await scenario.saveSite([{ email: 'ana@example.org', deliveryMode: 'daily' }]);
  const template = await scenario.createTemplate({
    items: [
      { ...TEMPERATURE, section: 'Freezer', maxValue: -18, isCritical: true },
      { ...TEMPERATURE, section: 'Fridge', maxValue: 5, failureReasons: ['Door open'] },
      { label: 'Seal', section: 'Fridge' },
    ],
  });
  const results = [{ value: -9 }, { value: 8, reasons: ['Door open'] }, { rating: 0 }].map(
    (result, index) => ({ ...result, itemId: template.items[index].id }),
  );
  inspection = await scenario.uploadInspection({ template, results });
  return server.close;
});

const listLabels = (records) => records.map(({ label }) => label).sort();

it('adds the section to a repeated label only, among the items that fail most', async () => {
  const { items } = await scenario.getJson(`/reports/failing-items?${RANGE}`);
  expect(listLabels(items)).toEqual(['Freezer: Temperature', 'Fridge: Temperature', 'Seal']);
  expect(listLabels(countFailureReasons([inspection]))).toEqual(['Fridge: Temperature']);
});

it('adds the section to each series of readings', async () => {
  const { series } = await scenario.getJson(
    `/reports/readings?${RANGE}&areaId=${inspection.areaId}`,
  );
  expect(listLabels(series)).toEqual(['Freezer: Temperature', 'Fridge: Temperature']);
});

it('adds the section to the title of a work order', () => {
  const outcomes = getItemOutcomes(inspection, inspection.results);
  expect(outcomes.map((outcome) => getItemWorkOrderDefaults(outcome).title)).toEqual([
    'Freezer: Temperature: -9 °C',
    'Fridge: Temperature: door open',
    'Seal',
  ]);
});

it("adds the section to the review's critical faults", async () => {
  const { text } = await decodeReply(await scenario.request('GET', `/reports/pdf?${RANGE}`));
  expect(text).toMatch(/Critical faults.*Freezer: Temperature/s);
});

it('adds the section in the score e-mail and the daily summary', async () => {
  const texts = (await scenario.runJobAt('2027-03-11T07:00-05:00')).map(({ text }) => text);
  expect(texts).toContainEqual(expect.stringMatching(/critical item.*: Freezer: Temperature/));
  expect(texts).toContainEqual(
    expect.stringContaining('Needs attention: Freezer: Temperature; Fridge: Temperature; Seal'),
  );
});
