import { getDefaultZIndex, Modal, Text } from '@mantine/core';
import { PALETTE } from '@tallywalk/core';
import noop from 'lodash/noop.js';
import { SignInForm } from './SignInForm';

/** Hides the open page without unmounting it. Only signing in closes it. */
export function SessionExpiredDialog({ email }: { email: string }) {
  return (
    <Modal
      opened
      onClose={noop}
      title="Sign in again"
      withCloseButton={false}
      zIndex={getDefaultZIndex('max')}
      overlayProps={{ color: PALETTE.primary, backgroundOpacity: 1 }}
    >
      <Text mb="md">Your session has ended. Sign in to carry on.</Text>
      <SignInForm initialEmail={email} />
    </Modal>
  );
}
