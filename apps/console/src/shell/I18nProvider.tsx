import {
  Alert,
  Anchor,
  getDefaultZIndex,
  Loader,
  MantineThemeProvider,
  Overlay,
} from '@mantine/core';
import { createI18n, PALETTE, type PasswordTokenOwner, resolveLanguage } from '@tallywalk/core';
import {
  FALLBACK_CONSOLE_CATALOGUES,
  loadConsoleCatalogue,
} from '@tallywalk/core/messages/console';
import { useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { bootstrapQuery } from '../api/bootstrap';
import { sessionQuery } from '../api/session';
import { I18nContext, LinkOwnerContext, useI18n } from '../hooks/useI18n';
import { createLabelTheme } from '../theme/theme';
import { RootErrorPage } from './RouteErrorPage';

/** Reads the session and the set-up data, which other components load. */
function useLanguageSettings(linkOwner: PasswordTokenOwner | undefined) {
  const session = useQuery({ ...sessionQuery, enabled: false });
  const { data: organisation, isPending } = useQuery({
    ...bootstrapQuery,
    select: (reply) => reply.organisation,
    enabled: false,
  });
  const language = resolveLanguage({
    readerLocale: (linkOwner ?? session.data?.user)?.locale,
    deviceLanguageTags: navigator.languages,
    organisationLocale: linkOwner?.organisationLocale ?? organisation?.locale,
  });
  return { language, organisation, isPending: session.data ? isPending : session.isPending };
}

// A browser caches a failed import, so only a reload tries it again.
function DownloadFailureNotice() {
  const { t } = useI18n();
  return (
    <Alert color="orange" radius={0} p="sm" data-print="hidden">
      {t('console.language.downloadFailed')}{' '}
      <Anchor
        component="button"
        inherit
        underline="always"
        onClick={() => window.location.reload()}
      >
        {t('console.pageError.reload')}
      </Anchor>
    </Alert>
  );
}

/** Covers `children` until the language and formats are known. A later change never unmounts them. */
export function I18nProvider({ children }: PropsWithChildren) {
  const [linkOwner, setLinkOwner] = useState<PasswordTokenOwner>();
  const { language, organisation, isPending } = useLanguageSettings(linkOwner);
  const download = useQuery({
    queryKey: ['catalogue', language],
    queryFn: () => loadConsoleCatalogue(language),
    staleTime: 'static',
  });
  const [lastCatalogue, setLastCatalogue] = useState(download.data);
  if (download.data && download.data !== lastCatalogue) setLastCatalogue(download.data);

  const catalogue = lastCatalogue ?? FALLBACK_CONSOLE_CATALOGUES[language];
  const i18n = useMemo(() => createI18n(catalogue, organisation), [catalogue, organisation]);
  const labelTheme = useMemo(() => createLabelTheme(i18n), [i18n]);
  useEffect(() => {
    document.documentElement.lang = catalogue.language;
  }, [catalogue]);

  return (
    <I18nContext value={i18n}>
      <MantineThemeProvider theme={labelTheme}>
        {download.isError && (lastCatalogue ? <DownloadFailureNotice /> : <RootErrorPage />)}
        <LinkOwnerContext value={setLinkOwner}>{lastCatalogue && children}</LinkOwnerContext>
        {(isPending || download.isPending) && (
          <Overlay
            fixed
            center
            color={PALETTE.card}
            backgroundOpacity={1}
            zIndex={getDefaultZIndex('max')}
            aria-busy
          >
            <Loader />
          </Overlay>
        )}
      </MantineThemeProvider>
    </I18nContext>
  );
}
