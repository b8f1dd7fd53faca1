import { expect, it } from 'vitest';
import { findTranslationProblems, findUnusedKeys } from '../../dev/messageChecks';

const ENGLISH = {
  phone: { hello: 'Hello {{name}}', rooms_one: 'One room', rooms_other: '{{count}} rooms' },
};
const SPANISH = { hello: 'Hola {{name}}', rooms_one: 'Una sala', rooms_other: '{{count}} salas' };

it.each([
  ['es', {}, []],
  ['es', { hello: '' }, ['es: phone.hello is missing']],
  ['es', { hello: 'Hola {{nombre}}' }, ['es: phone.hello must have [{{name}}], got [{{nombre}}]']],
  ['es', { bye: 'Adiós' }, ['es: phone.bye is not an English key']],
  ['pl', {}, ['pl: phone.rooms_many is missing', 'pl: phone.rooms_few is missing']],
])('checks a translation into %s with %j', (language, overrides, expectedProblems) => {
  const translation = { phone: { ...SPANISH, ...overrides } };
  expect(findTranslationProblems(ENGLISH, translation, language)).toEqual(expectedProblems);
});

it('finds the keys that no source uses', () => {
  expect(findUnusedKeys(ENGLISH, "t('phone.rooms', { count })")).toEqual(['phone.hello']);
  expect(findUnusedKeys(ENGLISH, 't(`phone.${name}`)')).toEqual([]);
});
