import { createI18n, DAY_MS, LANGUAGES } from '@tallywalk/core';
import { PHONE_CATALOGUES } from '@tallywalk/core/messages/phone';
import pick from 'lodash/pick.js';
import { expect, onTestFinished, test, vi } from 'vitest';

const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

test('formats plurals, numbers, lists and times with only the Intl members that Hermes has', async () => {
  vi.stubGlobal('Intl', pick(Intl, HERMES_INTL_MEMBERS));
  onTestFinished(() => void vi.unstubAllGlobals());
  await import('../../apps/mobile/src/platform/native/pluralRules');
  const i18n = createI18n(PHONE_CATALOGUES.es, { locale: 'es', timeZone: 'America/Chicago' });
  const nowMs = Date.parse('2027-01-07T21:05:00Z');

  expect(Intl.PluralRules.supportedLocalesOf(LANGUAGES)).toEqual(LANGUAGES);
  expect(new Intl.PluralRules('es').select(1_000_000)).toBe('many');
  expect([0, 1, 2].map((count) => i18n.t('phone.photos.photoCount', { count }))).toEqual([
    '0 fotos',
    '1 foto',
    '2 fotos',
  ]);
  expect(i18n.formatNumber(12345.6)).toMatch(/^12\s345\.6$/);
  expect(i18n.formatList(['A', 'B', 'C'])).toBe('A, B y C');
  expect(i18n.formatRelativeTime(nowMs, nowMs)).toBe('Hoy 15:05');
  expect(i18n.formatDaysAgo(nowMs - 3 * DAY_MS, nowMs, true)).toBe('hace 3 días');
});
