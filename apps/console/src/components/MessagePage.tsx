import { Button } from '@mantine/core';
import type { ComponentProps } from 'react';
import { Link } from 'react-router';
import { useI18n } from '../hooks/useI18n';
import { EmptyState } from './EmptyState';
import { PageHeader } from './PageHeader';
import { SectionCard } from './SectionCard';

interface MessagePageProps extends ComponentProps<typeof EmptyState> {
  pageTitle: string;
  link?: { to: string; label: string };
}

/** A whole page that holds one message and a link or an action. */
export function MessagePage({ pageTitle, link, ...message }: MessagePageProps) {
  const { t } = useI18n();
  return (
    <>
      <PageHeader title={pageTitle} />
      <SectionCard>
        <EmptyState
          action={
            <Button component={Link} to={link?.to ?? '/reports'}>
              {link?.label ??
                t('console.content.goTo', { pageName: t('console.navigation.reports') })}
            </Button>
          }
          {...message}
        />
      </SectionCard>
    </>
  );
}
