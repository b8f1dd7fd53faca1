import { expect, it } from 'vitest';
import { createIssueText, resolveLanguage } from '../common';
import { SERVER_CATALOGUES } from '../messages/server';
import { createI18n } from './i18n';

const TIME = '2027-01-07T21:05:00Z';
const NOW_MS = Date.parse('2027-01-20T12:00:00Z');

it.each([
  ['en', 'en-GB', '7 January 2027, 15:05 (Chicago time)', '7 Jan 15:05'],
  ['en', 'en-US', 'January 7, 2027, 3:05 PM (Chicago time)', 'Jan 7 3:05 PM'],
  ['es', 'es', '7 de enero de 2027, 15:05 (hora de Chicago)', '7 ene 15:05'],
  ['es', 'en-US', '7 de enero de 2027, 3:05 p. m. (hora de Chicago)', '7 ene 3:05 p. m.'],
])('formats a time in %s for an organisation with %s', (language, locale, full, inline) => {
  const i18n = createI18n(SERVER_CATALOGUES[language], { locale, timeZone: 'America/Chicago' });
  expect(i18n.formatFullTime(TIME)).toBe(full);
  expect(i18n.formatInlineRelativeTime(TIME, NOW_MS)).toBe(inline);
});

it('writes midnight and noon as 12 on a 12-hour clock', () => {
  const i18n = createI18n(SERVER_CATALOGUES.en, { locale: 'en-US', timeZone: 'UTC' });
  expect(['2027-01-07T00:00Z', '2027-01-07T12:00Z'].map(i18n.formatClockTime)).toEqual([
    '12:00 AM',
    '12:00 PM',
  ]);
});

it('selects the plural form for every count', () => {
  const { t } = createI18n(SERVER_CATALOGUES.es);
  expect([0, 1, 2, 1_000_000].map((count) => t('common.time.days', { count }))).toEqual([
    '0 días',
    '1 día',
    '2 días',
    '1000000 días',
  ]);
});

it.each(['{{last}}', '$t(common.time.today)', '$& $1 <b>&amp;', '{{- x}}'])(
  'keeps the parameter %s as text',
  (text) => {
    const { formatList } = createI18n(SERVER_CATALOGUES.en);
    expect(formatList([text, 'B'])).toBe(`${text} and B`);
    expect(formatList(['A', text])).toBe(`A and ${text}`);
  },
);

it('words a validation issue, and gives a general text for an unknown one', () => {
  const { formatIssue, formatMessage } = createI18n(SERVER_CATALOGUES.es);
  expect(formatIssue(createIssueText('common.time.days', { count: 3 }))).toBe('3 días');
  expect(formatIssue('Invalid input: expected string')).toBe('Esto no es válido');
  expect(formatMessage({ code: 'common.later.release' })).toBe('Esto no es válido');
});

it('groups the digits of a number by language', () => {
  expect(createI18n(SERVER_CATALOGUES.en).formatNumber(12345.6)).toBe('12,345.6');
  expect(createI18n(SERVER_CATALOGUES.es).formatNumber(12345.6)).toBe('12\u00A0345.6');
});

it.each([
  [{ readerLocale: 'en-US', deviceLanguageTags: ['es-MX'], organisationLocale: 'es' }, 'en'],
  [{ deviceLanguageTags: ['pl', 'es-MX', 'en'], organisationLocale: 'en-GB' }, 'es'],
  [{ deviceLanguageTags: ['pl'], organisationLocale: 'es' }, 'es'],
  [{}, 'en'],
])('resolves %j to %s', (preferences, expectedLanguage) => {
  expect(resolveLanguage(preferences)).toBe(expectedLanguage);
});
