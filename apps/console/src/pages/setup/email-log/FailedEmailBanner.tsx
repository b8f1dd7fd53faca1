import { Alert } from '@mantine/core';
import { mdiEmailAlertOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useMatch } from 'react-router';
import { Icon } from '../../../components/Icon';
import { TextLink } from '../../../components/TextLink';
import { useI18n } from '../../../hooks/useI18n';
import { createEmailLogQuery } from './emailLogQuery';

export function FailedEmailBanner() {
  const { t } = useI18n();
  // The log shows the failures itself. Leaving it enables the query, which then refetches.
  const isLogOpen = useMatch('/emails') !== null;
  const { data } = useQuery({
    ...createEmailLogQuery({ status: 'failed', limit: 1 }),
    enabled: !isLogOpen,
  });
  if (isLogOpen || !data?.failedCount) return null;
  return (
    <Alert color="red" p="sm" icon={<Icon path={mdiEmailAlertOutline} />} data-print="hidden">
      {t('console.emailLog.banner.text', { count: data.failedCount })}{' '}
      <TextLink to="/emails?status=failed" c="red" underline="always">
        {t('console.emailLog.banner.link')}
      </TextLink>
    </Alert>
  );
}
