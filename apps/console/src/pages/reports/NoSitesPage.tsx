import { mdiOfficeBuildingOutline } from '@mdi/js';
import { hasPermission, isStaff } from '@tallywalk/core';
import { useSetupData } from '../../api/bootstrap';
import { useCurrentUser } from '../../api/session';
import { MessagePage } from '../../components/MessagePage';
import { PageHeader } from '../../components/PageHeader';
import { useI18n } from '../../hooks/useI18n';
import { SetupChecklist } from './SetupChecklist';

/** For an organisation without sites, and for a user who has none of them. */
export function NoSitesPage({ pageTitle }: { pageTitle: string }) {
  const { t } = useI18n();
  const { role, hasAllSites } = useCurrentUser();
  const organisationName = useSetupData().organisation.name;

  if (hasPermission(role, 'manageSetup')) {
    return (
      <>
        <PageHeader title={pageTitle} subtitle={t('console.reports.noSites.admin')} />
        <SetupChecklist />
      </>
    );
  }

  function getNextStep() {
    if (hasAllSites) return { description: t('console.reports.noSites.supervisor'), action: null };
    if (!isStaff(role)) {
      return {
        description: t('console.siteAccess.noAccess.client', { organisationName }),
        action: null,
      };
    }
    const label = t('console.content.goTo', { pageName: t('console.navigation.workOrders') });
    return {
      description: t('console.siteAccess.noAccess.staff'),
      link: { to: '/work-orders', label },
    };
  }

  return (
    <MessagePage
      pageTitle={pageTitle}
      icon={mdiOfficeBuildingOutline}
      title={
        hasAllSites ? t('console.reports.noSites.title') : t('console.siteAccess.noAccess.title')
      }
      {...getNextStep()}
    />
  );
}
