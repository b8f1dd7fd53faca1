import type { Invitation } from '@tallywalk/core';
import { queryOptions, useQueryClient } from '@tanstack/react-query';
import { requestJson } from '../../../api/client';
import { sessionQuery, useCurrentUser } from '../../../api/session';
import { useSaveRecord } from '../common/useSaveRecord';

const PENDING_POLL_INTERVAL_MS = 2000;

export const invitationsQuery = queryOptions({
  queryKey: ['invitations'],
  queryFn: ({ signal }) =>
    requestJson<{ invitations: Invitation[] }>('/admin/invitations', { signal }),
  select: ({ invitations }) => new Map(invitations.map((entry) => [entry.userId, entry])),
  staleTime: 0,
  refetchInterval: ({ state }) =>
    state.data?.invitations.some(({ status, willRetry }) => status === 'pending' || willRetry) &&
    PENDING_POLL_INTERVAL_MS,
});

/** Also refreshes what a change to a user can affect: invitations, or the admin's own session. */
export function useSaveUser(): ReturnType<typeof useSaveRecord<'users'>> {
  const saveRecord = useSaveRecord('users');
  const currentUser = useCurrentUser();
  const queryClient = useQueryClient();
  return async (...request) => {
    const user = await saveRecord(...request);
    const { queryKey } = user.id === currentUser.id ? sessionQuery : invitationsQuery;
    await queryClient.invalidateQueries({ queryKey });
    return user;
  };
}
