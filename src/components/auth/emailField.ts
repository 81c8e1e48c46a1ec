import { t } from 'i18next';
import { z } from 'zod';

import type { InputProps } from '../ui/Input';

export const emailRule = z
  .string()
  .trim()
  .regex(/^\S+@\S+\.\S+$/, { error: () => t('signIn.emailInvalid') });

export const emailInputProps: InputProps = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
};
