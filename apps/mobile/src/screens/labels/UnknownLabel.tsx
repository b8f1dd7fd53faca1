import { getAppLinkPath } from '@tallywalk/core';
import { Button, EmptyState, LoadingState, useSnackbar } from '../../components';
import {
  useAdapters,
  useCanStartInspection,
  useI18n,
  useSession,
  useSetup,
  useSync,
} from '../../hooks';
import { type RouteParams, useAppNavigation } from '../../navigation/routes';

/** The phone holds the labels of the user's sites only, so it cannot tell another site's from a replaced one. */
export function UnknownLabel({ labelToken, syncedBeforeLinkAt }: RouteParams['Label']) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const { links } = useAdapters();
  const canStartInspection = useCanStartInspection();
  const serverUrl = useSession((state) => state.serverUrl);
  const hasAllSites = useSetup((state) => state.currentUser.hasAllSites);
  const isUpToDate = useSync(
    (state) => state.isDownloadComplete && state.lastSyncAt !== syncedBeforeLinkAt,
  );
  const isSyncing = useSync((state) => state.isSyncing && state.connection === 'online');
  if (isSyncing && !isUpToDate) return <LoadingState />;

  function openLabelPage() {
    links
      .openWebPage(`${serverUrl}${getAppLinkPath({ route: 'label', id: labelToken })}`)
      .catch(() => showSnackbar({ tone: 'error', message: t('phone.labels.noBrowser') }));
  }

  const problem = hasAllSites ? 'unknown' : 'otherSite';
  return (
    <>
      <EmptyState
        illustration="search"
        message={t(`phone.labels.problems.${isUpToDate ? problem : 'notDownloaded'}`)}
      />
      {isUpToDate && !hasAllSites && (
        <Button icon="open-in-new" label={t('phone.labels.openPage')} onPress={openLabelPage} />
      )}
      {canStartInspection && (
        <Button
          variant="outlined"
          icon="plus"
          label={t('phone.home.newInspection')}
          onPress={() => navigation.replace('NewInspection')}
        />
      )}
    </>
  );
}
