import { Box, Text } from '@mantine/core';
import { mdiAccountCircleOutline, mdiChevronRight, mdiLogout } from '@mdi/js';
import { hasPermission } from '@tallywalk/core';
import { NavLink } from 'react-router';
import { useSetupDataQuery } from '../api/bootstrap';
import { useCurrentUser, useSignOut } from '../api/session';
import { Icon } from '../components/Icon';
import { showError } from '../components/notifications';
import { useI18n } from '../hooks/useI18n';
import { SETUP_NAVIGATION } from '../pages/setup';
import { LanguageMenu } from './LanguageMenu';
import { MAIN_NAVIGATION, type NavigationEntry } from './navigation';
import classes from './Sidebar.module.css';

export function Sidebar({ onNavigate }: { onNavigate: () => void }) {
  const { t } = useI18n();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const { data: setupData } = useSetupDataQuery();
  const setupEntries = SETUP_NAVIGATION.filter(({ permission = 'manageSetup' }) =>
    hasPermission(user.role, permission),
  );

  function renderLink({ to, labelKey, icon, permission, isSetUp }: NavigationEntry) {
    if (permission && !hasPermission(user.role, permission)) return null;
    if (isSetUp && !(setupData && isSetUp(setupData))) return null;
    return (
      <NavLink key={to} to={to} className={classes.entry} onClick={onNavigate}>
        <Icon path={icon} size={22} />
        {t(labelKey)}
      </NavLink>
    );
  }

  return (
    <>
      <nav className={classes.navigation} aria-label={t('console.shell.mainNavigation')}>
        {MAIN_NAVIGATION.map(renderLink)}
        {setupEntries.length > 0 && (
          <div role="group" aria-label={t('console.shell.setup')}>
            <div className={classes.groupLabel}>{t('console.shell.setup')}</div>
            {setupEntries.map(renderLink)}
          </div>
        )}
      </nav>
      <div className={classes.account}>
        <NavLink
          to="/account"
          title={t('console.accounts.ownAccount')}
          className={classes.entry}
          onClick={onNavigate}
        >
          <Icon path={mdiAccountCircleOutline} size={22} />
          <Box flex={1} py={6}>
            <Text fw={600} lineClamp={2} lh={1.3}>
              {user.name}
            </Text>
            <Text size="xs">{t(`common.roles.${user.role}`)}</Text>
          </Box>
          <Icon path={mdiChevronRight} size={18} />
        </NavLink>
        <LanguageMenu />
        <button
          type="button"
          className={classes.entry}
          disabled={signOut.isPending}
          onClick={() => signOut.mutate(undefined, { onError: (error) => showError(error) })}
        >
          <Icon path={mdiLogout} size={22} />
          {t('console.shell.signOut')}
        </button>
      </div>
    </>
  );
}
