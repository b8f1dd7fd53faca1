import { Divider, Group, Text } from '@mantine/core';
import { mdiCellphone } from '@mdi/js';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { SignedOutLayout } from '../../components/SignedOutLayout';
import { useI18n } from '../../hooks/useI18n';
import { SignInForm } from './SignInForm';

interface SignInPageProps {
  onSignedIn?: () => void;
  /** Precedes the form. */
  children?: ReactNode;
}

export function SignInPage({ onSignedIn, children }: SignInPageProps) {
  const { t } = useI18n();
  return (
    <SignedOutLayout title={t('console.signIn.title')}>
      {children}
      <SignInForm onSignedIn={onSignedIn} />
      <Divider />
      <Group wrap="nowrap" gap="xs" c="dimmed">
        <Icon path={mdiCellphone} size={24} />
        <Text size="sm">{t('console.signIn.phoneHint')}</Text>
      </Group>
    </SignedOutLayout>
  );
}
