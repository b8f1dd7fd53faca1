import { Button, Text } from '@mantine/core';
import type { Site } from '@tallywalk/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { createWorkOrderCountsQuery } from '../../../api/workOrders';
import { showError } from '../../../components/notifications';
import { TextLink } from '../../../components/TextLink';
import { getWorkOrdersUrl } from '../../../filters/workOrderFilters';
import { FormDialog } from '../../../forms/FormDialog';
import { useI18n } from '../../../hooks/useI18n';
import { useToggleArchived } from '../common/useSaveRecord';

/** Archives or restores `site`. Archiving asks first if the site has active work orders. */
export function ArchiveSiteButton({ site }: { site: Site }) {
  const { t } = useI18n();
  const queryClient = useQueryClient();
  const toggleArchived = useToggleArchived('sites');
  const checkWorkOrders = useMutation({
    mutationFn: () =>
      queryClient.fetchQuery({ ...createWorkOrderCountsQuery({ siteId: site.id }), staleTime: 0 }),
    onSuccess: ({ activeCount }) => {
      if (activeCount === 0) toggleArchived.mutate(site);
    },
    onError: (error) => showError(error),
  });
  const activeCount = checkWorkOrders.data?.activeCount ?? 0;

  return (
    <>
      <Button
        variant="outline"
        loading={checkWorkOrders.isPending || toggleArchived.isPending}
        onClick={() => (site.archived ? toggleArchived.mutate(site) : checkWorkOrders.mutate())}
      >
        {site.archived ? t('console.sites.restore') : t('console.sites.archive.button')}
      </Button>
      {activeCount > 0 && !site.archived && (
        <FormDialog
          title={t('console.sites.archive.title', { name: site.name })}
          submitLabel={t('console.actions.archive')}
          isDestructive
          isSaving={toggleArchived.isPending}
          onSubmit={() => toggleArchived.mutate(site, { onSuccess: checkWorkOrders.reset })}
          onClose={checkWorkOrders.reset}
        >
          <Text>{t('console.sites.archive.text', { count: activeCount })}</Text>
          <TextLink to={getWorkOrdersUrl({ siteId: site.id })}>
            {t('console.sites.archive.link')}
          </TextLink>
        </FormDialog>
      )}
    </>
  );
}
