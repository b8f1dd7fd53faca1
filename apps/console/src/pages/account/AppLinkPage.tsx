import { Text } from '@mantine/core';
import { parseAppLinkPath } from '@tallywalk/core';
import { useLocation } from 'react-router';
import { SignedOutLayout } from '../../components/SignedOutLayout';
import { useI18n } from '../../hooks/useI18n';
import { OpenAppButton } from './OpenAppButton';

/** Where a link to the phone app leads when the system opens it in a browser. */
export function AppLinkPage() {
  const { t } = useI18n();
  const target = parseAppLinkPath(useLocation().pathname) ?? { route: 'signIn' };
  return (
    <SignedOutLayout title={t('console.appLinks.title')}>
      <OpenAppButton target={target} size="lg" />
      {target.route === 'workOrder' && <Text>{t('console.appLinks.workOrderHint')}</Text>}
      <Text>{t('console.appLinks.installHint')}</Text>
    </SignedOutLayout>
  );
}
