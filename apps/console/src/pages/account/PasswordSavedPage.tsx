import { Button, Divider, List, Text } from '@mantine/core';
import { hasPermission, type PasswordTokenOwner } from '@tallywalk/core';
import { Link } from 'react-router';
import { SignedOutLayout } from '../../components/SignedOutLayout';

export function PasswordSavedPage({ email, role }: PasswordTokenOwner) {
  const canUseConsole = hasPermission(role, 'useConsole');
  return (
    <SignedOutLayout title="Your password is saved">
      {canUseConsole && (
        <>
          <Button component={Link} to="/sign-in">
            Go to sign-in
          </Button>
          <Divider />
        </>
      )}
      <Text fw={600} role="status">
        {canUseConsole ? 'To use Tallywalk on your phone too' : 'Now sign in on your phone'}
      </Text>
      <List type="ordered" spacing="xs" style={{ overflowWrap: 'anywhere' }}>
        <List.Item>Open the Tallywalk app.</List.Item>
        <List.Item>
          If it asks for a server address, enter <strong>{window.location.origin}</strong>
        </List.Item>
        <List.Item>
          Sign in as <strong>{email}</strong> with your new password.
        </List.Item>
      </List>
    </SignedOutLayout>
  );
}
