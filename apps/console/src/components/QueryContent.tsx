import { Alert, Anchor, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useI18n } from '../hooks/useI18n';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import classes from './QueryContent.module.css';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPlaceholderData' | 'isFetching'> & {
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading or error state, or its data. A failed refetch keeps the data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const { t } = useI18n();
  const { data, error, isPlaceholderData, isFetching, refetch } = query;
  if (data === undefined) {
    return error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }
  return (
    <Stack className={classes.content} aria-busy={isPlaceholderData}>
      {error && (
        <Alert color="orange" p="sm">
          {t('console.content.refreshFailed')}{' '}
          <Anchor component="button" inherit underline="always" onClick={() => void refetch()}>
            {t('console.actions.retry')}
          </Anchor>
        </Alert>
      )}
      {children(data)}
    </Stack>
  );
}
