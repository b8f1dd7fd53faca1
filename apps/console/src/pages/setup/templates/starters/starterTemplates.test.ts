import {
  applyResultDefaults,
  createI18n,
  evaluateInspection,
  LANGUAGES,
  templateBodySchema,
} from '@tallywalk/core';
import { loadConsoleCatalogue } from '@tallywalk/core/messages/console';
import { expect, it } from 'vitest';
import { createRows } from '../rowValues';
import { buildTemplateBody, findItemError } from '../templateValues';
import { loadStarterTemplates } from './starterTemplates';

/** Returns each starter as the server would store it. */
async function saveStarters(language, locale = 'en-GB') {
  const i18n = createI18n(await loadConsoleCatalogue(language), { locale, timeZone: 'UTC' });
  return (await loadStarterTemplates(i18n)).map(({ name, passThreshold, items }) => {
    const values = {
      name,
      passThreshold: String(passThreshold),
      areaTypes: [],
      rows: createRows(items),
    };
    const body = buildTemplateBody(values, undefined);
    expect(body.items.filter((item) => findItemError(i18n.t, item))).toEqual([]);
    return templateBodySchema.parse(body);
  });
}

async function findStarter(namePattern, locale?) {
  return (await saveStarters('en', locale)).find(({ name }) => namePattern.test(name));
}

function scoreRatings(template, getRating) {
  const results = template.items
    .filter(({ type }) => type === 'rating')
    .map((item) =>
      applyResultDefaults({ itemId: item.id, answered: true, rating: getRating(item) }),
    );
  return evaluateInspection(template, results).score;
}

it.each(LANGUAGES)(
  'has six valid starters in %s, with the structure of the English ones',
  async (language) => {
    const describeStructure = ({ items }) =>
      items.map((item) => [
        item.type,
        item.isCritical,
        item.failureReasons.length,
        item.options?.length,
      ]);
    const starters = await saveStarters(language);

    expect(starters).toHaveLength(6);
    expect(starters.map(describeStructure)).toEqual(
      (await saveStarters('en')).map(describeStructure),
    );
  },
);

it.each([
  ['en-GB', { unit: '°C', maxValue: 5 }],
  ['en-US', { unit: '°F', maxValue: 41 }],
])('gives the refrigerator the limit of the region %s', async (locale, expectedFields) => {
  expect((await findStarter(/Kitchen/, locale)).items[0]).toMatchObject(expectedFields);
});

it('fails a fire safety walk for one discharged extinguisher', async () => {
  const score = scoreRatings(await findStarter(/Fire/), ({ label }) =>
    /and charged/.test(label) ? 0 : 1,
  );
  expect(score).toMatchObject({ scorePercent: 92.3, passed: false });
});

it.each([
  ['1 Spotless', true],
  ['2 Tidy', true],
  ['3 Patchy', false],
])('gives APPA level %s on every item passed: %s', async (level, passed) => {
  const score = scoreRatings(await findStarter(/APPA/), ({ ratingLabels }) =>
    ratingLabels.indexOf(level),
  );
  expect(score.passed).toBe(passed);
});
