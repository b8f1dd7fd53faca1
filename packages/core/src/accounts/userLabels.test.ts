import { expect, it } from 'vitest';
import { getPublicUserLabels, getUserLabels } from './userLabels';

const USERS = [
  { id: 'id-00a1', name: 'Ana Reis', role: 'inspector', email: 'ana@example.org' },
  { id: 'id-00b2', name: 'ana  reis', role: 'inspector', email: '' },
  { id: 'id-00c3', name: 'Ana Reis', role: 'assignee', email: '' },
  { id: 'id-00d4', name: 'Tom Hale', role: 'inspector', email: 'tom@example.org' },
] as const;

it('qualifies a shared name by the address, else the role, else the end of the id', () => {
  expect([...getUserLabels(USERS).values()]).toEqual([
    'Ana Reis (ana@example.org)',
    'ana  reis (#00B2)',
    'Ana Reis (Assignee)',
    'Tom Hale',
  ]);
});

it('qualifies people without e-mail by their usernames, except in a public label', () => {
  const cleaners = [
    { id: 'id-00e5', name: 'Rosa Díaz', role: 'assignee', email: '', username: 'rosa' },
    { id: 'id-00f6', name: 'Rosa Díaz', role: 'assignee', email: '', username: 'rosa.nights' },
  ] as const;
  expect([...getUserLabels(cleaners).values()]).toEqual([
    'Rosa Díaz (rosa)',
    'Rosa Díaz (rosa.nights)',
  ]);
  expect(getPublicUserLabels(cleaners).get('id-00e5')).toBe('Rosa Díaz (#00E5)');
});

it('puts no address in a public label', () => {
  expect(getPublicUserLabels(USERS).get('id-00a1')).toBe('Ana Reis (#00A1)');
});
