import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../ui/Field';

export function CallUrlField<Values extends FieldValues>(props: {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('meetingForm.callUrl')}
      hint={t('meetingForm.callUrlHint')}
      placeholder={t('common.optional')}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
