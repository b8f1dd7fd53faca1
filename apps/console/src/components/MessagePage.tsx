import { Button } from '@mantine/core';
import type { ComponentProps } from 'react';
import { Link } from 'react-router';
import { EmptyState } from './EmptyState';
import { PageHeader } from './PageHeader';
import { SectionCard } from './SectionCard';

interface MessagePageProps extends ComponentProps<typeof EmptyState> {
  pageTitle: string;
  link?: { to: string; label: string };
}

/** A whole page that holds one message and a link or an action. */
export function MessagePage({
  pageTitle,
  link = { to: '/reports', label: 'Go to Reports' },
  ...message
}: MessagePageProps) {
  return (
    <>
      <PageHeader title={pageTitle} />
      <SectionCard>
        <EmptyState
          action={
            <Button component={Link} to={link.to}>
              {link.label}
            </Button>
          }
          {...message}
        />
      </SectionCard>
    </>
  );
}
