import { expect, it } from 'vitest';
import { chooseNextTemplate } from './templateChoice';

const TEMPLATES = Object.entries({
  fire: [],
  washroom: ['Washroom'],
  kitchen: ['Kitchen'],
  temperatures: ['Kitchen'],
  retired: ['Washroom'],
}).map(([id, areaTypes]) => ({ id, name: id, areaTypes, archived: id === 'retired' }));

it.each([
  ['fire', 'Washroom', 'fire'],
  ['kitchen', 'kitchen ', 'kitchen'],
  ['kitchen', 'WASHROOM', 'washroom'],
  ['retired', 'Washroom', 'washroom'],
  ['washroom', 'Kitchen', ['kitchen', 'temperatures', 'fire']],
  ['washroom', null, ['fire']],
])(
  'after %s, gives an area of type %j the template or choices %j',
  (roundId, typeName, expected) => {
    const { template, candidates } = chooseNextTemplate(TEMPLATES, { typeName }, roundId);
    expect(template?.id ?? candidates.map(({ id }) => id)).toEqual(expected);
  },
);
