import { Text } from '@mantine/core';
import type { User } from '@tallywalk/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { requestJson } from '../../../api/client';
import { markSessionExpired, useCurrentUser } from '../../../api/session';
import { showError, showSuccess } from '../../../components/notifications';
import { FormDialog } from '../../../forms/FormDialog';

const ACTIVE_SIGN_OUT_TEXT =
  'Use this for a lost phone. Every phone and browser stops syncing until they sign in again. Work that a phone hasn’t sent stays on it until then.';
export const INACTIVE_SIGN_OUT_TEXT =
  'A phone can still send the work that it holds for 30 days after a deactivation. Signing them out stops that at once: inspections and notes that it hasn’t sent won’t arrive.';

export function SignOutDialog({ user, onClose }: { user: User; onClose: () => void }) {
  const queryClient = useQueryClient();
  const currentUser = useCurrentUser();
  const signOut = useMutation({
    mutationFn: () => requestJson(`/admin/users/${user.id}/sign-out`, { method: 'POST' }),
    onSuccess: () => {
      showSuccess(`${user.name} is signed out everywhere`);
      onClose();
      if (user.id === currentUser.id) markSessionExpired(queryClient);
    },
    onError: (error) => showError(error),
  });

  return (
    <FormDialog
      title={`Sign ${user.name} out everywhere?`}
      submitLabel="Sign out everywhere"
      isDestructive
      isSaving={signOut.isPending}
      onSubmit={() => signOut.mutate()}
      onClose={onClose}
    >
      <Text>{user.active ? ACTIVE_SIGN_OUT_TEXT : INACTIVE_SIGN_OUT_TEXT} </Text>
    </FormDialog>
  );
}
