import { string } from 'yup';

import {
  EMAIL_CODE_LENGTH,
  isPasswordTooLong,
  isPasswordTooShort,
  MIN_PASSWORD_LENGTH,
  normalizeCode,
} from '@/domain/credentials';
import { LIMITS } from '@/domain/limits';
import { i18n } from '@/locales/i18n';

const describeInvalidEmail = () => i18n.t('auth.errors.emailInvalid');
const describeInvalidCode = () => i18n.t('auth.errors.codeInvalid');

export const emailSchema = string()
  .trim()
  .required(() => i18n.t('auth.errors.emailRequired'))
  .max(LIMITS.emailLength, describeInvalidEmail)
  .email(describeInvalidEmail);

export const currentPasswordSchema = string().required(() =>
  i18n.t('auth.errors.passwordRequired'),
);

export const newPasswordSchema = string()
  .test(
    'minLength',
    () => i18n.t('auth.errors.passwordTooShort', { min: MIN_PASSWORD_LENGTH }),
    (password = '') => !isPasswordTooShort(password),
  )
  .test(
    'maxByteCount',
    () => i18n.t('auth.errors.passwordTooLong'),
    (password = '') => !isPasswordTooLong(password),
  );

export const emailCodeSchema = string()
  .transform(normalizeCode)
  .required(describeInvalidCode)
  .matches(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), describeInvalidCode);
