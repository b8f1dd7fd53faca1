import { Alert } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { sessionQuery } from '../../api/session';
import { useI18n } from '../../hooks/useI18n';
import { SignInPage } from '../sign-in/SignInPage';

/** Shows sign-in even while the browser has a session, which may be another person's. */
export function AccountSignInPage() {
  const { t } = useI18n();
  // The new session must not appear in the notice while the next document loads.
  const { data: session } = useQuery({ ...sessionQuery, notifyOnChangeProps: ['status'] });
  return (
    // A document load discards the data that was cached for the previous session.
    <SignInPage onSignedIn={() => window.location.replace(import.meta.env.BASE_URL)}>
      {session && !session.isExpired && (
        <Alert role="note" p="sm">
          {t('console.signIn.otherUser', { name: session.user.name })}
        </Alert>
      )}
    </SignInPage>
  );
}
