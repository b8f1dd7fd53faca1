import { Text } from '@mantine/core';
import { mdiAccountCircleOutline, mdiLogout } from '@mdi/js';
import { hasPermission, ROLE_LABELS } from '@tallywalk/core';
import { NavLink } from 'react-router';
import { useCurrentUser, useSignOut } from '../api/session';
import { Icon } from '../components/Icon';
import { showError } from '../components/notifications';
import { SETUP_NAVIGATION } from '../pages/setup';
import { MAIN_NAVIGATION, type NavigationEntry } from './navigation';
import classes from './Sidebar.module.css';

export function Sidebar({ onNavigate }: { onNavigate: () => void }) {
  const user = useCurrentUser();
  const signOut = useSignOut();

  function renderLink({ to, label, icon }: NavigationEntry) {
    return (
      <NavLink key={to} to={to} className={classes.entry} onClick={onNavigate}>
        <Icon path={icon} size={22} />
        {label}
      </NavLink>
    );
  }

  return (
    <>
      <nav aria-label="Main">
        {MAIN_NAVIGATION.map(renderLink)}
        {hasPermission(user.role, 'manageSetup') && (
          <div role="group" aria-label="Set-up">
            <div className={classes.groupLabel}>Set-up</div>
            {SETUP_NAVIGATION.map(renderLink)}
          </div>
        )}
      </nav>
      <div>
        <div className={classes.account}>
          <Icon path={mdiAccountCircleOutline} size={22} />
          <div>
            <Text fw={600} lineClamp={2} lh={1.3}>
              {user.name}
            </Text>
            <Text size="xs">{ROLE_LABELS[user.role]}</Text>
          </div>
        </div>
        <button
          type="button"
          className={classes.entry}
          disabled={signOut.isPending}
          onClick={() => signOut.mutate(undefined, { onError: (error) => showError(error) })}
        >
          <Icon path={mdiLogout} size={22} />
          Sign out
        </button>
      </div>
    </>
  );
}
