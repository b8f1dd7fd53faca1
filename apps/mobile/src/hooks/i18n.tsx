import {
  createContext,
  use,
  useCallback,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { getPhoneI18n, getSessionI18n, type PhoneI18n } from '../store/sessionI18n';
import { useAppDependencies, useSession } from './appContext';

export type { PhoneI18n };

const I18nContext = createContext(getPhoneI18n('en'));

export function I18nProvider({ children }: PropsWithChildren) {
  const { adapters } = useAppDependencies();
  const locale = useSession((state) => state.locale);
  const userStores = useSession((state) => state.userStores);
  const subscribe = useCallback(
    (listener: () => void) => {
      // The device's language can change only while the app is in the background.
      const sources = [userStores?.setup, adapters.isForeground];
      const subscriptions = sources.map((source) => source?.subscribe(listener));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    [adapters, userStores],
  );
  const i18n = useSyncExternalStore(subscribe, () =>
    getSessionI18n(adapters, { locale, userStores }),
  );
  return <I18nContext value={i18n}>{children}</I18nContext>;
}

export function useI18n(): PhoneI18n {
  return use(I18nContext);
}
