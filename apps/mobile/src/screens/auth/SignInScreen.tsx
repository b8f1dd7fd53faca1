import { getSignInName, hasSignInName } from '@tallywalk/core';
import { useRef, useState } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import {
  AppText,
  Button,
  HeroScreen,
  Logo,
  RetainedWorkNotice,
  Screen,
  TextField,
} from '../../components';
import { useI18n, useIsKeyboardVisible, useSession } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { getUnsentWork } from '../../store/unsentWork';
import { AccountFields } from './AccountFields';
import { styles } from './authStyles';
import { ClientNotice } from './ClientNotice';
import { DeactivatedWorkList, DeactivationNotice } from './DeactivationNotice';
import { FormError } from './FormError';
import { LinkedServerDialog } from './LinkedServerDialog';
import { SwitchUserDialog } from './SwitchUserDialog';
import { useAuthRequest } from './useAuthRequest';

/** The first screen, and also "Sign in again" above the signed-in user's screens. */
export function SignInScreen() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { signIn, serverUrl, signOutReason, userStores } = useSession((state) => state);
  const signedInUser = userStores?.setup.getState().currentUser;
  const [account, setAccount] = useState({
    serverUrl: serverUrl ?? '',
    email: signedInUser ? getSignInName(signedInUser) : '',
  });
  const [password, setPassword] = useState('');
  const [isConfirmingSwitch, setIsConfirmingSwitch] = useState(false);
  const passwordRef = useRef<TextInput>(null);
  const { isPending, errors, sendRequest } = useAuthRequest(() => {
    if (signedInUser && navigation.isFocused()) navigation.goBack();
  });

  function sendSignIn() {
    setIsConfirmingSwitch(false);
    void sendRequest(() => signIn({ ...account, password }));
  }

  function changeServer(linkedUrl: string) {
    setAccount({ ...account, serverUrl: linkedUrl });
    // It was typed for another server.
    setPassword('');
  }

  function submitForm() {
    const isOtherUser = !signedInUser || !hasSignInName(signedInUser, account.email);
    if (userStores && isOtherUser && getUnsentWork(userStores).entries.length > 0) {
      Keyboard.dismiss();
      setIsConfirmingSwitch(true);
    } else {
      sendSignIn();
    }
  }

  const submitButton = (
    <Button label={t('phone.auth.signIn')} isLoading={isPending} onPress={submitForm} />
  );
  // The button moves to the bar above the keyboard, so that the keyboard cannot cover it.
  const actions = isKeyboardVisible && submitButton;
  const form = (
    <View style={styles.form}>
      <AccountFields
        account={account}
        errors={errors}
        onChange={setAccount}
        returnKeyType="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label={t('phone.auth.password')}
        icon="lock-outline"
        value={password}
        error={errors.password}
        onChangeText={setPassword}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <FormError message={errors.form} />
      <View style={styles.buttons}>
        {!isKeyboardVisible && submitButton}
        <Button
          variant="text"
          label={t('phone.auth.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', account)}
        />
      </View>
    </View>
  );

  if (signedInUser) {
    return (
      <Screen title={t('phone.auth.signInAgain')} actions={actions}>
        <AppText>{t('phone.auth.signInAgainMessage')}</AppText>
        {signOutReason === 'console_only' && <ClientNotice />}
        {form}
        {isConfirmingSwitch && (
          <SwitchUserDialog onConfirm={sendSignIn} onCancel={() => setIsConfirmingSwitch(false)} />
        )}
      </Screen>
    );
  }
  return (
    <HeroScreen hero={<Brand />} actions={actions}>
      <AppText role="heading" aria-level={2} variant="title" style={styles.heading}>
        {t('phone.auth.signIn')}
      </AppText>
      {signOutReason === 'deactivated' && <DeactivationNotice />}
      {signOutReason === 'console_only' && <ClientNotice />}
      {form}
      {signOutReason === 'deactivated' && <DeactivatedWorkList />}
      {signOutReason === null && <RetainedWorkNotice />}
      <AppText variant="caption" style={styles.footer}>
        {t('phone.auth.noAccount')}
      </AppText>
      <LinkedServerDialog serverUrl={account.serverUrl} onConfirm={changeServer} />
    </HeroScreen>
  );
}

function Brand() {
  const { t } = useI18n();
  return (
    <View style={styles.brand}>
      <Logo size={64} />
      <AppText
        role="heading"
        aria-level={1}
        variant="display"
        color="onHero"
        style={styles.heading}
      >
        {t('phone.auth.appName')}
      </AppText>
      <AppText color="onHeroMuted">{t('phone.auth.tagline')}</AppText>
    </View>
  );
}
