import { expect, it } from 'vitest';
import { createI18n } from '../i18n';
import { SERVER_CATALOGUES } from '../messages/server';
import { getPublicUserLabels, getUserLabels } from './userLabels';

const { t } = createI18n(SERVER_CATALOGUES.en);

const USERS = [
  { id: 'id-00a1', name: 'Ana Reis', role: 'inspector', email: 'ana@example.org' },
  { id: 'id-00b2', name: 'ana  reis', role: 'inspector', email: '' },
  { id: 'id-00c3', name: 'Ana Reis', role: 'assignee', email: '' },
  { id: 'id-00d4', name: 'Tom Hale', role: 'inspector', email: 'tom@example.org' },
] as const;

it('qualifies a shared name by the address, else the role, else the end of the id', () => {
  expect([...getUserLabels(t, USERS).values()]).toEqual([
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
  expect([...getUserLabels(t, cleaners).values()]).toEqual([
    'Rosa Díaz (rosa)',
    'Rosa Díaz (rosa.nights)',
  ]);
  expect(getPublicUserLabels(t, cleaners).get('id-00e5')).toBe('Rosa Díaz (#00E5)');
});

it('puts no address in a public label', () => {
  expect(getPublicUserLabels(t, USERS).get('id-00a1')).toBe('Ana Reis (#00A1)');
});

it("words a role in the reader's language", () => {
  const labelById = getUserLabels(createI18n(SERVER_CATALOGUES.es).t, USERS);
  expect(labelById.get('id-00c3')).toBe('Ana Reis (Responsable)');
});
