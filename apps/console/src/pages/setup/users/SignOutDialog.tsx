import { Text } from '@mantine/core';
import type { User } from '@tallywalk/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { requestJson } from '../../../api/client';
import { markSessionExpired, useCurrentUser } from '../../../api/session';
import { showError, showSuccess } from '../../../components/notifications';
import { FormDialog } from '../../../forms/FormDialog';
import { useI18n } from '../../../hooks/useI18n';
import { useNames } from '../../../hooks/useNames';

export function SignOutDialog({ user, onClose }: { user: User; onClose: () => void }) {
  const { t } = useI18n();
  const queryClient = useQueryClient();
  const currentUser = useCurrentUser();
  const name = useNames().getUserName(user.id);
  const signOut = useMutation({
    mutationFn: () => requestJson(`/admin/users/${user.id}/sign-out`, { method: 'POST' }),
    onSuccess: () => {
      showSuccess(t('console.users.signOut.success', { name }));
      onClose();
      if (user.id === currentUser.id) markSessionExpired(queryClient);
    },
    onError: (error) => showError(error),
  });

  return (
    <FormDialog
      title={t('console.users.signOut.title', { name })}
      submitLabel={t('console.users.signOut.label')}
      isDestructive
      isSaving={signOut.isPending}
      onSubmit={() => signOut.mutate()}
      onClose={onClose}
    >
      <Text>
        {t(user.active ? 'console.users.signOut.activeText' : 'console.users.signOut.inactiveText')}
      </Text>
    </FormDialog>
  );
}
