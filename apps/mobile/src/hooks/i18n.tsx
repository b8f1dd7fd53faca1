import { createI18n, resolveLanguage, type I18n } from '@tallywalk/core';
import { PHONE_CATALOGUES } from '@tallywalk/core/messages/phone';
import { createContext, use, useMemo, useSyncExternalStore, type PropsWithChildren } from 'react';
import { useSession } from './appContext';

export type PhoneI18n = I18n<'phone'>;

const I18nContext = createContext(createI18n(PHONE_CATALOGUES.en));

const subscribeToNothing = () => () => undefined;

export function I18nProvider({ children }: PropsWithChildren) {
  const setupStore = useSession((state) => state.userStores?.setup);
  const subscribe = setupStore?.subscribe ?? subscribeToNothing;
  const organisation = useSyncExternalStore(subscribe, () => setupStore?.getState().organisation);
  const user = useSyncExternalStore(subscribe, () => setupStore?.getState().currentUser);
  const { locale, timeZone } = organisation ?? {};
  const language = resolveLanguage({ readerLocale: user?.locale, organisationLocale: locale });
  const i18n = useMemo(
    () =>
      createI18n(PHONE_CATALOGUES[language], locale && timeZone ? { locale, timeZone } : undefined),
    [language, locale, timeZone],
  );
  return <I18nContext value={i18n}>{children}</I18nContext>;
}

export function useI18n(): PhoneI18n {
  return use(I18nContext);
}
