import { Alert } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { sessionQuery } from '../../api/session';
import { SignInPage } from '../sign-in/SignInPage';

/** Shows sign-in even while the browser has a session, which may be another person's. */
export function AccountSignInPage() {
  // The new session must not appear in the notice while the next document loads.
  const { data: session } = useQuery({ ...sessionQuery, notifyOnChangeProps: ['status'] });
  return (
    // A document load discards the data that was cached for the previous session.
    <SignInPage onSignedIn={() => window.location.replace(import.meta.env.BASE_URL)}>
      {session && !session.isExpired && (
        <Alert role="note" p="sm">
          {session.user.name} is signed in on this browser. Signing in here takes their place.
        </Alert>
      )}
    </SignInPage>
  );
}
