import { Burger } from '@mantine/core';
import { useDidUpdate, useDisclosure } from '@mantine/hooks';
import { hasPermission } from '@tallywalk/core';
import { useRef } from 'react';
import { ScrollRestoration, useLocation } from 'react-router';
import { AreaDataContext } from '../api/areas';
import { SetupDataContext } from '../api/bootstrap';
import { useCurrentUser } from '../api/session';
import { DropdownContainer } from '../components/DropdownContainer';
import { Logo } from '../components/Logo';
import { QueryContent } from '../components/QueryContent';
import { UnsavedChangesGuard } from '../forms/UnsavedChangesGuard';
import { useI18n } from '../hooks/useI18n';
import { FailedEmailBanner } from '../pages/setup';
import classes from './ConsoleLayout.module.css';
import { PrintTime } from './PrintTime';
import { Sidebar } from './Sidebar';
import { UrlRecordsGate } from './UrlRecordsGate';
import { usePageSetupQuery } from './usePageSetupQuery';

export function ConsoleLayout() {
  const { t } = useI18n();
  const user = useCurrentUser();
  const setupQuery = usePageSetupQuery();
  const [isMenuOpen, menu] = useDisclosure();
  const mainRef = useRef<HTMLElement>(null);
  const { pathname } = useLocation();

  // A client-side navigation does not move the focus, as a document load would.
  useDidUpdate(() => {
    mainRef.current?.focus({ preventScroll: true });
  }, [pathname]);

  return (
    <div className={classes.layout}>
      <header className={classes.sidebar} data-print="hidden">
        <a
          href="#content"
          className={classes.skipLink}
          onClick={(event) => {
            event.preventDefault();
            mainRef.current?.focus();
          }}
        >
          {t('console.shell.skipLink')}
        </a>
        <div className={classes.brand}>
          <Logo />
          <Burger
            className={classes.menuButton}
            opened={isMenuOpen}
            onClick={menu.toggle}
            color="white"
            size="sm"
            aria-label={t('console.shell.menu')}
            aria-expanded={isMenuOpen}
            aria-controls="menu"
          />
        </div>
        <div id="menu" className={classes.menu} data-open={isMenuOpen}>
          <Sidebar onNavigate={menu.close} />
        </div>
      </header>
      <main id="content" ref={mainRef} tabIndex={-1} className={classes.main}>
        <DropdownContainer>
          <QueryContent query={setupQuery}>
            {({ setupData, areaData }) => (
              <SetupDataContext value={setupData}>
                {hasPermission(user.role, 'manageSetup') && <FailedEmailBanner />}
                <PrintTime />
                <UnsavedChangesGuard>
                  <AreaDataContext value={areaData}>
                    <UrlRecordsGate />
                  </AreaDataContext>
                </UnsavedChangesGuard>
              </SetupDataContext>
            )}
          </QueryContent>
        </DropdownContainer>
      </main>
      <ScrollRestoration />
    </div>
  );
}
