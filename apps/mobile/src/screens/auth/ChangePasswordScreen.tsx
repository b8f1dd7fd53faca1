import { LIMITS } from '@tallywalk/core';
import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { AppText, Button, Screen, TextField, useSnackbar } from '../../components';
import { useI18n, useSetup } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import type { PasswordChangeErrorCode } from '../../store/passwordChange';
import { styles } from './authStyles';
import { FormError } from './FormError';
import { useFormRequest } from './useFormRequest';

const PASSWORD_PROPS = {
  icon: 'lock-outline',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useI18n();
  const showSnackbar = useSnackbar();
  const changePassword = useSetup((state) => state.changePassword);
  const [currentPassword, setCurrentPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const newPasswordRef = useRef<TextInput>(null);

  const { isPending, errors, sendRequest } = useFormRequest(
    (errorCode: PasswordChangeErrorCode) => ({
      form: t(`phone.auth.passwordChangeErrors.${errorCode}`),
    }),
    () => {
      showSnackbar({ message: t('common.accounts.passwordChange.success') });
      if (navigation.isFocused()) navigation.goBack();
    },
  );
  const submitForm = () => sendRequest(() => changePassword({ currentPassword, newPassword }));

  return (
    <Screen
      title={t('common.accounts.passwordChange.title')}
      actions={
        <Button
          label={t('common.accounts.passwordChange.save')}
          isLoading={isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <View style={styles.form}>
        <AppText>{t('common.accounts.passwordChange.introduction')}</AppText>
        <TextField
          {...PASSWORD_PROPS}
          label={t('common.accounts.passwordChange.currentPassword')}
          value={currentPassword}
          error={errors.currentPassword}
          onChangeText={setCurrentPassword}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
        <TextField
          {...PASSWORD_PROPS}
          ref={newPasswordRef}
          label={t('common.accounts.passwordChange.newPassword')}
          hint={t('common.accounts.passwordChange.hint', { minLength: LIMITS.minPasswordLength })}
          value={newPassword}
          error={errors.newPassword}
          onChangeText={setNewPassword}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
        />
        <FormError message={errors.form} />
      </View>
    </Screen>
  );
}
