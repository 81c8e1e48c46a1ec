import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../ui/Field';
import { IconButton } from '../ui/IconButton';

export function PasswordField<Values extends FieldValues>(
  props: ComponentProps<typeof TextField<Values>>,
) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="textMuted"
          label={
            isVisible ? t('signIn.hidePassword') : t('signIn.showPassword')
          }
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
