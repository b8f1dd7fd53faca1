import { Divider, Group, Text } from '@mantine/core';
import { mdiCellphone } from '@mdi/js';
import { Icon } from '../../components/Icon';
import { SignedOutLayout } from '../../components/SignedOutLayout';
import { SignInForm } from './SignInForm';

export function SignInPage() {
  return (
    <SignedOutLayout title="Sign in">
      <SignInForm />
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
