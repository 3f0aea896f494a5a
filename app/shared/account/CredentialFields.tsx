import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import type { TextFieldProps } from '@/components/TextField';
import { MIN_PASSWORD_LENGTH } from '@/domain/credentials';

type Props = Partial<TextFieldProps> & { name?: string };

export function EmailField(props: Props) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: Props) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="password"
      label={t('auth.password')}
      icon="key-outline"
      isPassword
      autoComplete="current-password"
      returnKeyType="go"
      {...props}
    />
  );
}

export function NewPasswordField(props: Props) {
  const { t } = useTranslation();
  return (
    <PasswordField
      helperText={t('auth.passwordRule', { min: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function EmailCodeField(props: Props) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="code"
      label={t('auth.code')}
      icon="dialpad"
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...props}
    />
  );
}

export function DisplayNameField(props: Props) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="displayName"
      label={t('auth.displayName')}
      helperText={t('auth.displayNameHelp')}
      icon="account-outline"
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}
