import { Alert } from '@mantine/core';
import { mdiEmailAlertOutline } from '@mdi/js';
import { formatCount } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { useMatch } from 'react-router';
import { Icon } from '../../../components/Icon';
import { TextLink } from '../../../components/TextLink';
import { createEmailLogQuery } from './emailLogQuery';

export function FailedEmailBanner() {
  // The log shows the failures itself. Leaving it enables the query, which then refetches.
  const isLogOpen = useMatch('/emails') !== null;
  const { data } = useQuery({
    ...createEmailLogQuery({ status: 'failed', limit: 1 }),
    enabled: !isLogOpen,
  });
  if (isLogOpen || !data?.failedCount) return null;
  return (
    <Alert color="red" p="sm" icon={<Icon path={mdiEmailAlertOutline} />} data-print="hidden">
      {formatCount(data.failedCount, 'e-mail')} couldn’t be sent.{' '}
      <TextLink to="/emails?status=failed" c="red" underline="always">
        See why
      </TextLink>
    </Alert>
  );
}
