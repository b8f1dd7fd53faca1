import { getSignInName, hasPermission, type User } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { CurrentUserContext, sessionQuery } from '../api/session';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { SignedOutLayout } from '../components/SignedOutLayout';
import { useI18n } from '../hooks/useI18n';
import { SessionExpiredDialog } from '../pages/sign-in/SessionExpiredDialog';
import { SignInPage } from '../pages/sign-in/SignInPage';
import { ConsoleLayout } from './ConsoleLayout';

function SignedInConsole({ user, isExpired }: { user: User; isExpired: boolean }) {
  // Another account can sign in, here or in another tab. It must not inherit cached data or forms.
  const accountKey = `${user.orgId}/${user.id}`;
  const [initialAccountKey] = useState(accountKey);
  const hasAccountChanged = accountKey !== initialAccountKey;
  useEffect(() => {
    if (hasAccountChanged) window.location.reload();
  }, [hasAccountChanged]);
  if (hasAccountChanged) return null;

  const needsSignIn = isExpired || !hasPermission(user.role, 'useConsole');
  return (
    <CurrentUserContext value={user}>
      <div inert={needsSignIn}>
        <ConsoleLayout />
      </div>
      {needsSignIn && <SessionExpiredDialog email={getSignInName(user)} />}
    </CurrentUserContext>
  );
}

/** Shows sign-in at the requested URL, so a link survives it without a redirect parameter. */
export function SessionGate() {
  const { t } = useI18n();
  const { data: session, error, refetch } = useQuery(sessionQuery);
  if (session) return <SignedInConsole {...session} />;
  if (session === null) return <SignInPage />;
  if (!error) return <LoadingState height="100dvh" />;
  return (
    <SignedOutLayout title={t('console.signIn.title')}>
      <ErrorState error={error} onRetry={refetch} />
    </SignedOutLayout>
  );
}
