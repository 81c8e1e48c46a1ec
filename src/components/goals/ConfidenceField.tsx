import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CONFIDENCES } from '../../utils/goals';
import { PickerField } from '../ui/PickerField';
import { type Confidence, CONFIDENCE_TONES } from './ConfidenceBadge';
import { CONFIDENCE_ICONS } from './goalIcons';

export function ConfidenceField<Values extends FieldValues>(props: {
  control: Control<Values>;
  name: FieldPathByValue<Values, Confidence>;
}) {
  const { t } = useTranslation();
  const { field } = useController(props);
  return (
    <PickerField<Confidence>
      label={t('goals.confidenceLabel')}
      options={CONFIDENCES.map(value => ({
        value,
        label: t(`goals.confidence.${value}`),
        icon: CONFIDENCE_ICONS[value],
        color: CONFIDENCE_TONES[value],
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
