import { mdiOfficeBuildingOutline } from '@mdi/js';
import { hasPermission } from '@tallywalk/core';
import { useCurrentUser } from '../../api/session';
import { MessagePage } from '../../components/MessagePage';

const ADMIN_MESSAGE = {
  description:
    'Add your sites and a template, then invite your inspectors. Their scores appear here as soon as their phones sync.',
  link: { to: '/sites', label: 'Add your sites' },
};

const SUPERVISOR_MESSAGE = {
  description: 'Ask your admin to add them. Scores appear here as soon as a phone syncs.',
  action: null,
};

export function NoSitesPage() {
  const isAdmin = hasPermission(useCurrentUser().role, 'manageSetup');
  return (
    <MessagePage
      pageTitle="Reports"
      icon={mdiOfficeBuildingOutline}
      title="No sites yet"
      {...(isAdmin ? ADMIN_MESSAGE : SUPERVISOR_MESSAGE)}
    />
  );
}
