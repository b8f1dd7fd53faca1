import { getDefaultZIndex, Modal, Text } from '@mantine/core';
import { PALETTE } from '@tallywalk/core';
import noop from 'lodash/noop.js';
import { useI18n } from '../../hooks/useI18n';
import { SignInForm } from './SignInForm';

/** Hides the open page without unmounting it. Only signing in closes it. */
export function SessionExpiredDialog({ email }: { email: string }) {
  const { t } = useI18n();
  return (
    <Modal
      opened
      onClose={noop}
      title={t('console.signIn.expired.title')}
      withCloseButton={false}
      zIndex={getDefaultZIndex('max')}
      overlayProps={{ color: PALETTE.primary, backgroundOpacity: 1 }}
    >
      <Text mb="md">{t('console.signIn.expired.text')}</Text>
      <SignInForm initialEmail={email} />
    </Modal>
  );
}
