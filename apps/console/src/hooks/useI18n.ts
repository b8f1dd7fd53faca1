import type { I18n, PasswordTokenOwner } from '@tallywalk/core';
import { createContext, use, useEffect } from 'react';

export type ConsoleI18n = I18n<'console'>;
export type ConsoleTranslate = ConsoleI18n['t'];

export const I18nContext = createContext<ConsoleI18n | null>(null);

export function useI18n(): ConsoleI18n {
  const i18n = use(I18nContext);
  if (!i18n) throw new Error('useI18n must be called below I18nProvider');
  return i18n;
}

export const LinkOwnerContext = createContext<((owner?: PasswordTokenOwner) => void) | null>(null);

/** While the caller is mounted, the console is in the language of a password link's `owner`. */
export function useLinkOwnerLanguage(owner: PasswordTokenOwner | undefined): void {
  const setLinkOwner = use(LinkOwnerContext);
  useEffect(() => {
    setLinkOwner?.(owner);
    return () => setLinkOwner?.(undefined);
  }, [setLinkOwner, owner]);
}
