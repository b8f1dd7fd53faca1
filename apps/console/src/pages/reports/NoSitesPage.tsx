import { mdiOfficeBuildingOutline } from '@mdi/js';
import { hasPermission } from '@tallywalk/core';
import { useCurrentUser } from '../../api/session';
import { MessagePage } from '../../components/MessagePage';
import { useI18n } from '../../hooks/useI18n';

export function NoSitesPage() {
  const { t } = useI18n();
  const isAdmin = hasPermission(useCurrentUser().role, 'manageSetup');
  const adminMessage = {
    description: t('console.reports.noSites.admin'),
    link: { to: '/sites', label: t('console.reports.noSites.link') },
  };
  const supervisorMessage = {
    description: t('console.reports.noSites.supervisor'),
    action: null,
  };
  return (
    <MessagePage
      pageTitle={t('console.navigation.reports')}
      icon={mdiOfficeBuildingOutline}
      title={t('console.reports.noSites.title')}
      {...(isAdmin ? adminMessage : supervisorMessage)}
    />
  );
}
