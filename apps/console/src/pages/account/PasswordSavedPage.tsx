import { Button, Divider, List, Text } from '@mantine/core';
import { hasPermission, type PasswordTokenOwner } from '@tallywalk/core';
import { Link } from 'react-router';
import { ELEMENT_PLACEHOLDER, embedElement } from '../../components/embedElement';
import { SignedOutLayout } from '../../components/SignedOutLayout';
import { useI18n } from '../../hooks/useI18n';
import { OpenAppButton } from './OpenAppButton';

export function PasswordSavedPage({ email, role }: PasswordTokenOwner) {
  const { t } = useI18n();
  const canUseConsole = hasPermission(role, 'useConsole');
  return (
    <SignedOutLayout title={t('console.password.saved.title')}>
      {canUseConsole && (
        <Button component={Link} to="/sign-in">
          {t('console.password.goToSignIn')}
        </Button>
      )}
      {hasPermission(role, 'usePhone') && (
        <>
          {canUseConsole && <Divider />}
          <Text fw={600} role="status">
            {canUseConsole
              ? t('console.password.saved.phoneToo')
              : t('console.password.saved.phoneOnly')}
          </Text>
          <List type="ordered" spacing="xs" style={{ overflowWrap: 'anywhere' }}>
            <List.Item>{t('console.password.saved.openApp')}</List.Item>
            <List.Item>
              {embedElement(
                t('console.password.saved.enterAddress', { address: ELEMENT_PLACEHOLDER }),
                <strong>{window.location.origin}</strong>,
              )}
            </List.Item>
            <List.Item>
              {embedElement(
                t('console.password.saved.signIn', { email: ELEMENT_PLACEHOLDER }),
                <strong>{email}</strong>,
              )}
            </List.Item>
          </List>
          <OpenAppButton
            target={{ route: 'signIn' }}
            variant={canUseConsole ? 'default' : 'filled'}
          />
        </>
      )}
    </SignedOutLayout>
  );
}
