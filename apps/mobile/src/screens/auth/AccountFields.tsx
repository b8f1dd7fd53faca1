import { useRef } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { TextField } from '../../components';
import { useI18n } from '../../hooks';
import { useShowsServerUrl } from './useAuthRequest';
import type { FormErrors } from './useFormRequest';

interface Account {
  serverUrl: string;
  email: string;
}

interface AccountFieldsProps extends Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing'> {
  account: Account;
  errors: FormErrors;
  onChange: (account: Account) => void;
}

/** The field for the e-mail address or username, after the server address where the build has none. */
export function AccountFields({ account, errors, onChange, ...emailProps }: AccountFieldsProps) {
  const { t } = useI18n();
  const showsServerUrl = useShowsServerUrl();
  const emailRef = useRef<TextInput>(null);
  return (
    <>
      {showsServerUrl && (
        <TextField
          label={t('phone.auth.serverUrl')}
          hint={t('phone.auth.serverUrlHint')}
          icon="web"
          value={account.serverUrl}
          error={errors.serverUrl}
          onChangeText={(serverUrl) => onChange({ ...account, serverUrl })}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailRef.current?.focus()}
        />
      )}
      <TextField
        ref={emailRef}
        label={t('common.accounts.signInName')}
        icon="account-circle-outline"
        value={account.email}
        error={errors.email}
        onChangeText={(email) => onChange({ ...account, email })}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        {...emailProps}
      />
    </>
  );
}
