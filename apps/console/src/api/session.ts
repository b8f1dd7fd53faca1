import { hasPermission, type LoginBody, type Permission, type User } from '@tallywalk/core';
import {
  type Query,
  type QueryClient,
  queryOptions,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { createContext, use } from 'react';
import { hasErrorCode, requestJson } from './client';

/** An expired session keeps its user, so that the open page and its typed text stay mounted. */
interface Session {
  user: User;
  isExpired: boolean;
}

const SESSION_KEY = 'session';

export const SESSION_ENDED_CODES = ['unauthenticated', 'user_inactive'];

export const sessionQuery = queryOptions({
  queryKey: [SESSION_KEY],
  queryFn: async ({ client, signal }): Promise<Session | null> => {
    try {
      const { user } = await requestJson<{ user: User }>('/auth/session', { signal });
      return { user, isExpired: false };
    } catch (error) {
      if (!hasErrorCode(error, ...SESSION_ENDED_CODES)) throw error;
    }
    const previousSession = client.getQueryData<Session | null>([SESSION_KEY]);
    return previousSession ? { ...previousSession, isExpired: true } : null;
  },
});

export function markSessionExpired(queryClient: QueryClient): void {
  queryClient.setQueryData(
    sessionQuery.queryKey,
    (session) => session && { ...session, isExpired: true },
  );
}

export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser must be called below SessionGate');
  return user;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentUser().role, permission);
}

function isDataQuery(query: Query): boolean {
  return query.queryKey[0] !== SESSION_KEY;
}

export function useSignIn() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: LoginBody) =>
      requestJson<{ user: User }>('/auth/console/login', { method: 'POST', body }),
    // The mutation's variables hold the password.
    gcTime: 0,
    onSuccess: ({ user }) => {
      queryClient.setQueryData(sessionQuery.queryKey, { user, isExpired: false });
      void queryClient.invalidateQueries({ predicate: isDataQuery });
    },
  });
}

export function useSignOut() {
  return useMutation({
    mutationFn: () => requestJson('/auth/console/logout', { method: 'POST' }),
    // A document load discards everything that the user's pages held in memory.
    onSuccess: () => window.location.assign(import.meta.env.BASE_URL),
  });
}
