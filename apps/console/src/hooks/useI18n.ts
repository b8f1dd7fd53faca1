import type { I18n } from '@tallywalk/core';
import { createContext, use } from 'react';

export type ConsoleI18n = I18n<'console'>;
export type ConsoleTranslate = ConsoleI18n['t'];

export const I18nContext = createContext<ConsoleI18n | null>(null);

export function useI18n(): ConsoleI18n {
  const i18n = use(I18nContext);
  if (!i18n) throw new Error('useI18n must be called below I18nProvider');
  return i18n;
}
