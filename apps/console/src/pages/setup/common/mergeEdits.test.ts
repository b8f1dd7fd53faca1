import { createI18n } from '@tallywalk/core';
import { loadConsoleCatalogue } from '@tallywalk/core/messages/console';
import { expect, it } from 'vitest';
import { createValueMerger, mergeFields, mergeList } from './mergeEdits';

const { t } = createI18n(await loadConsoleCatalogue('en'));

it('keeps the changes of both edits, and names a stored value that it replaces', () => {
  const base = { name: 'a', code: 'a', role: 'a', timeZone: 'a' };
  const own = { name: 'b', code: 'a', role: 'b', timeZone: 'b' };
  const stored = { name: 'a', code: 'c', role: 'b', timeZone: 'c' };
  const mergers = {
    name: createValueMerger(t, 'Name'),
    code: createValueMerger(t, 'Code'),
    role: createValueMerger(t, 'Role'),
    timeZone: createValueMerger(t, 'Time zone'),
  };
  expect(mergeFields({ base, own, stored }, mergers)).toEqual({
    value: { name: 'b', code: 'c', role: 'b', timeZone: 'b' },
    conflicts: ['Time zone: c'],
  });
});

it.each([
  ['additions', 'a x b c', 'y a b c z', 'y a x b c z', []],
  ['the same addition', 'a b c x', 'a b c x', 'a b c x', []],
  ['removals', 'b c', 'a b', 'b', []],
  ['changes to different entries', 'a1 b c', 'a b2 c', 'a1 b2 c', []],
  ['an own move and a stored addition', 'c a b', 'a x b c', 'c a x b', []],
  ['a stored move and an own addition', 'a x b c', 'c a b', 'c a x b', []],
  ['changes to the same entry', 'a1 b c', 'a2 b c', 'a1 b c', ['a2']],
  ['an own change and a stored removal', 'a b1 c', 'a c', 'a b1 c', ['no b']],
  ['an own removal and a stored change', 'a c', 'a b2 c', 'a c', ['b2']],
  ['different moves', 'c a b', 'b a c', 'c a b', ['A different order']],
])('merges %s in the list a b c', (_name, own, stored, expectedList, expectedConflicts) => {
  const result = mergeList(
    t,
    { base: ['a', 'b', 'c'], own: own.split(' '), stored: stored.split(' ') },
    (entry) => entry[0],
    (entry) => entry.stored ?? `no ${entry.base}`,
  );
  expect(result).toEqual({ value: expectedList.split(' '), conflicts: expectedConflicts });
});
