import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Button, EmptyState, Notice, Screen } from '../../components';
import { AUTH_STRINGS } from '../../constants/strings/auth';
import { useSession } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { AccountFields } from './AccountFields';
import { styles } from './authStyles';
import { useAuthRequest } from './useAuthRequest';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const requestPasswordReset = useSession((state) => state.requestPasswordReset);
  const [account, setAccount] = useState({ serverUrl: '', email: '', ...route.params });
  const [isSent, setIsSent] = useState(false);
  const { isPending, errors, sendRequest } = useAuthRequest(() => setIsSent(true));
  const submitForm = () => void sendRequest(() => requestPasswordReset(account));

  if (isSent) {
    return (
      <Screen
        title={AUTH_STRINGS.resetTitle}
        actions={<Button label={AUTH_STRINGS.backToSignIn} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          illustration="cloud"
          message={AUTH_STRINGS.formatLinkSent(account.email.trim())}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={AUTH_STRINGS.resetTitle}
      actions={<Button label={AUTH_STRINGS.sendLink} isLoading={isPending} onPress={submitForm} />}
    >
      <View style={styles.form}>
        <AppText>{AUTH_STRINGS.resetMessage}</AppText>
        <AccountFields
          account={account}
          errors={errors}
          onChange={setAccount}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
        {errors.form ? (
          <Notice tone="error" icon="alert-circle-outline" message={errors.form} />
        ) : null}
      </View>
    </Screen>
  );
}
