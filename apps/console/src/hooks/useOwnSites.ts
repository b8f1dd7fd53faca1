import { hasSite, type Site } from '@tallywalk/core';
import { useMemo } from 'react';
import { useSetupData } from '../api/bootstrap';
import { useCurrentUser } from '../api/session';

/** Returns the sites whose reports the user may read, without those where they only have an order. */
export function useOwnSites(): Site[] {
  const { sites, userById } = useSetupData();
  const sessionUser = useCurrentUser();
  // This copy was loaded together with `sites`, so the two agree after a change of access.
  const user = userById.get(sessionUser.id) ?? sessionUser;
  return useMemo(() => sites.filter((site) => hasSite(user, site.id)), [sites, user]);
}
