import { createI18n, resolveLanguage } from '@tallywalk/core';
import { loadConsoleCatalogue } from '@tallywalk/core/messages/console';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useMemo } from 'react';
import { bootstrapQuery } from '../api/bootstrap';
import { sessionQuery } from '../api/session';
import { I18nContext } from '../hooks/useI18n';

/** Reads the user and the organisation once other components have loaded them. */
export function I18nProvider({ children }: PropsWithChildren) {
  const user = useQuery({ ...sessionQuery, enabled: false }).data?.user;
  const organisation = useQuery({ ...bootstrapQuery, enabled: false }).data?.organisation;
  const language = resolveLanguage({
    readerLocale: user?.locale,
    deviceLanguageTags: navigator.languages,
    organisationLocale: organisation?.locale,
  });
  const { data: catalogue } = useQuery({
    queryKey: ['catalogue', language],
    queryFn: () => loadConsoleCatalogue(language),
    staleTime: 'static',
    placeholderData: keepPreviousData,
  });
  const i18n = useMemo(
    () => catalogue && createI18n(catalogue, organisation),
    [catalogue, organisation],
  );

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return i18n && <I18nContext value={i18n}>{children}</I18nContext>;
}
