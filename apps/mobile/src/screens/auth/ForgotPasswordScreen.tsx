import { isUsername } from '@tallywalk/core';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Button, EmptyState, Screen } from '../../components';
import { useI18n, useSession } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { AccountFields } from './AccountFields';
import { styles } from './authStyles';
import { FormError } from './FormError';
import { useAuthRequest } from './useAuthRequest';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useI18n();
  const requestPasswordReset = useSession((state) => state.requestPasswordReset);
  const [account, setAccount] = useState({ serverUrl: '', email: '', ...route.params });
  const [isSent, setIsSent] = useState(false);
  const { isPending, errors, sendRequest } = useAuthRequest(() => setIsSent(true));
  const submitForm = () => void sendRequest(() => requestPasswordReset(account));

  if (isSent) {
    const signInName = account.email.trim();
    return (
      <Screen
        title={t('phone.auth.resetTitle')}
        actions={
          <Button label={t('phone.auth.backToSignIn')} onPress={() => navigation.goBack()} />
        }
      >
        <EmptyState
          illustration="cloud"
          message={
            isUsername(signInName)
              ? t('phone.auth.linkSentToUsername', { username: signInName })
              : t('phone.auth.linkSent', { email: signInName })
          }
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('phone.auth.resetTitle')}
      actions={
        <Button label={t('phone.auth.sendLink')} isLoading={isPending} onPress={submitForm} />
      }
    >
      <View style={styles.form}>
        <AppText>{t('phone.auth.resetMessage')}</AppText>
        <AccountFields
          account={account}
          errors={errors}
          onChange={setAccount}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
        <FormError message={errors.form} />
      </View>
    </Screen>
  );
}
