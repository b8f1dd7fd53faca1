import { Button, Text } from '@mantine/core';
import { formatCount, type Site } from '@tallywalk/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { createWorkOrderCountsQuery } from '../../../api/workOrders';
import { showError } from '../../../components/notifications';
import { TextLink } from '../../../components/TextLink';
import { getWorkOrdersUrl } from '../../../filters/workOrderFilters';
import { FormDialog } from '../../../forms/FormDialog';
import { useToggleArchived } from '../common/useSaveRecord';

/** Archives or restores `site`. Archiving asks first if the site has active work orders. */
export function ArchiveSiteButton({ site }: { site: Site }) {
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
        {site.archived ? 'Restore site' : 'Archive site'}
      </Button>
      {activeCount > 0 && !site.archived && (
        <FormDialog
          title={`Archive ${site.name}?`}
          submitLabel="Archive"
          isDestructive
          isSaving={toggleArchived.isPending}
          onSubmit={() => toggleArchived.mutate(site, { onSuccess: checkWorkOrders.reset })}
          onClose={checkWorkOrders.reset}
        >
          <Text>
            It has {formatCount(activeCount, 'open work order')}. Archiving cancels nothing: open
            work stays with its assignee and can still escalate. Phones stop offering the site for
            new work.
          </Text>
          <TextLink to={getWorkOrdersUrl({ siteId: site.id })}>See its work orders</TextLink>
        </FormDialog>
      )}
    </>
  );
}
