import { mdiLockOutline } from '@mdi/js';
import { hasPermission } from '@tallywalk/core';
import { Outlet } from 'react-router';
import { useCurrentUser } from '../api/session';
import { MessagePage } from '../components/MessagePage';

export function AdminGate() {
  const user = useCurrentUser();
  if (hasPermission(user.role, 'manageSetup')) return <Outlet />;
  return (
    <MessagePage
      pageTitle="Set-up"
      icon={mdiLockOutline}
      title="This page is for admins"
      description="Ask an admin to make the change, or to give you the admin role."
    />
  );
}
