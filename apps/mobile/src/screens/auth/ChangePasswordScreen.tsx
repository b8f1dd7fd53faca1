import { LIMITS } from '@tallywalk/core';
import mapValues from 'lodash/mapValues.js';
import { useRef, useState } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import { AppText, Button, Notice, Screen, TextField, useSnackbar } from '../../components';
import { useI18n, useSetup } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { styles } from './authStyles';

type FormErrors = Partial<Record<'currentPassword' | 'newPassword' | 'form', string>>;

const PASSWORD_PROPS = {
  icon: 'lock-outline',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t, formatIssue } = useI18n();
  const showSnackbar = useSnackbar();
  const changePassword = useSetup((state) => state.changePassword);
  const [currentPassword, setCurrentPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const [isPending, setIsPending] = useState(false);
  const [errors, setErrors] = useState<FormErrors>({});
  const newPasswordRef = useRef<TextInput>(null);

  async function submitForm() {
    if (isPending) return;
    Keyboard.dismiss();
    setIsPending(true);
    setErrors({});
    const result = await changePassword({ currentPassword, newPassword });
    setIsPending(false);
    if (result.ok) {
      showSnackbar({ message: t('common.accounts.passwordChange.success') });
      if (navigation.isFocused()) navigation.goBack();
    } else if (result.errorCode === 'invalid_input') {
      setErrors(mapValues(result.fieldErrors ?? {}, formatIssue));
    } else {
      setErrors({ form: t(`phone.auth.passwordChangeErrors.${result.errorCode}`) });
    }
  }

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
        {errors.form ? (
          <Notice tone="error" icon="alert-circle-outline" message={errors.form} />
        ) : null}
      </View>
    </Screen>
  );
}
