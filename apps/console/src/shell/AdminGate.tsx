import { mdiLockOutline } from '@mdi/js';
import { hasPermission } from '@tallywalk/core';
import { Outlet } from 'react-router';
import { useCurrentUser } from '../api/session';
import { MessagePage } from '../components/MessagePage';
import { useI18n } from '../hooks/useI18n';

export function AdminGate() {
  const { t } = useI18n();
  const user = useCurrentUser();
  if (hasPermission(user.role, 'manageSetup')) return <Outlet />;
  return (
    <MessagePage
      pageTitle={t('console.shell.setup')}
      icon={mdiLockOutline}
      title={t('console.shell.adminsOnly.title')}
      description={t('console.shell.adminsOnly.description')}
    />
  );
}
