import { Checkbox } from '@mantine/core';
import type { PreferencesReply } from '@tallywalk/core';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { requestJson } from '../../api/client';
import { showError, showSuccess } from '../../components/notifications';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { useI18n } from '../../hooks/useI18n';

const preferencesQuery = queryOptions({
  queryKey: ['preferences'],
  queryFn: ({ signal }) => requestJson<PreferencesReply>('/account/preferences', { signal }),
});

export function MorningEmailCard() {
  const { t } = useI18n();
  const queryClient = useQueryClient();
  const query = useQuery(preferencesQuery);
  const savePreference = useMutation({
    mutationFn: (receivesMorningEmail: boolean) =>
      requestJson<PreferencesReply>('/account/preferences', {
        method: 'PUT',
        body: { receivesMorningEmail },
      }),
    onSuccess: (preferences) => {
      queryClient.setQueryData(preferencesQuery.queryKey, preferences);
      showSuccess(
        t(
          preferences.receivesMorningEmail ? 'console.morningEmail.on' : 'console.morningEmail.off',
        ),
      );
    },
    onError: (error) => showError(error),
  });
  return (
    <SectionCard
      title={t('console.morningEmail.title')}
      description={t('console.morningEmail.description')}
    >
      <QueryContent query={query}>
        {({ receivesMorningEmail }) => (
          <Checkbox
            label={t('console.morningEmail.label')}
            py="sm"
            checked={savePreference.isPending ? savePreference.variables : receivesMorningEmail}
            onChange={(event) => savePreference.mutate(event.currentTarget.checked)}
          />
        )}
      </QueryContent>
    </SectionCard>
  );
}
