import { Anchor, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useI18n } from '../../hooks/useI18n';

/** Stands in for the areas of an opened site until `query` has loaded them. */
export function SiteLoadStatus({ query }: { query: UseQueryResult }) {
  const { t } = useI18n();
  if (!query.isEnabled || query.data) return null;
  if (!query.isError || query.isFetching) {
    return (
      <Text size="sm" c="dimmed" role="status">
        {t('console.content.loading')}
      </Text>
    );
  }
  return (
    <Text size="sm" c="red" role="alert">
      {t('console.reports.sites.areasFailed')}{' '}
      <Anchor
        component="button"
        inherit
        underline="always"
        lh="1.5rem"
        onClick={() => void query.refetch()}
      >
        {t('console.actions.retry')}
      </Anchor>
    </Text>
  );
}
