import { Divider, Group, Text } from '@mantine/core';
import { mdiCellphone } from '@mdi/js';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { SignedOutLayout } from '../../components/SignedOutLayout';
import { SignInForm } from './SignInForm';

interface SignInPageProps {
  onSignedIn?: () => void;
  /** Precedes the form. */
  children?: ReactNode;
}

export function SignInPage({ onSignedIn, children }: SignInPageProps) {
  return (
    <SignedOutLayout title="Sign in">
      {children}
      <SignInForm onSignedIn={onSignedIn} />
      <Divider />
      <Group wrap="nowrap" gap="xs" c="dimmed">
        <Icon path={mdiCellphone} size={24} />
        <Text size="sm">
          To run an inspection or do a job, use the Tallywalk app on your phone.
        </Text>
      </Group>
    </SignedOutLayout>
  );
}
