import { expect, it } from 'vitest';
import { normaliseSearchText, sortByName, truncateText } from './text';

it('sorts names naturally, ignoring letter case and accents', () => {
  const names = ['Room 10', 'Zone', 'room 2', 'École', 'Atrium'];
  const sortedNames = sortByName(names.map((name) => ({ name }))).map(({ name }) => name);
  expect(sortedNames).toEqual(['Atrium', 'École', 'room 2', 'Room 10', 'Zone']);
});

it('folds composed, decomposed and stroked letters for search', () => {
  expect(normaliseSearchText('CAFÉ Cafe\u0301 Łódź Κουζίνα')).toBe('cafe cafe lodz κουζινα');
});

it('truncates without splitting a surrogate pair', () => {
  expect(truncateText('a😀b', 2)).toBe('a😀');
});
