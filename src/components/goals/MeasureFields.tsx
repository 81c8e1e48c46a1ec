import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GOAL_TYPES } from '../../utils/goals';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Field, TextField } from '../ui/Field';
import { Column } from '../ui/Stack';
import { getMeasure, type GoalFormValues } from './goalForm';
import { GOAL_TYPE_ICONS } from './goalIcons';
import { ValueField } from './ValueField';

const SUGGESTED_CURRENCIES = ['EUR', 'NOK', 'SEK', 'USD'];

interface MeasureFieldsProps {
  control: Control<GoalFormValues>;
  /** Type and currency can be chosen only for a new goal. */
  isNew: boolean;
}

/** The type of a goal, and the unit, currency, start and target that the type needs. */
export function MeasureFields({ control, isNew }: MeasureFieldsProps) {
  const { t } = useTranslation();
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: currencyField } = useController({
    control,
    name: 'currencyCode',
  });
  const unit = useWatch({ control, name: 'unit' });
  const measure = getMeasure({
    type: typeField.value,
    unit,
    currencyCode: currencyField.value,
  });
  return (
    <>
      {isNew && (
        <Field label={t('goalForm.type')} hint={t('common.permanentHint')}>
          <ChipGroup>
            {GOAL_TYPES.map(type => (
              <Chip
                key={type}
                icon={GOAL_TYPE_ICONS[type]}
                label={t(`goals.types.${type}`)}
                isSelected={type === measure.type}
                onPress={() => typeField.onChange(type)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      {measure.type === 'number' && (
        <TextField
          control={control}
          name="unit"
          label={t('goalForm.unit')}
          placeholder={t('goalForm.unitPlaceholder')}
          autoCapitalize="none"
        />
      )}
      {measure.type === 'currency' && isNew && (
        <Column gap="xs">
          <TextField
            control={control}
            name="currencyCode"
            label={t('goalForm.currency')}
            placeholder={t('goalForm.currencyPlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <ChipGroup>
            {SUGGESTED_CURRENCIES.map(code => (
              <Chip
                key={code}
                label={code}
                isSelected={code === measure.currencyCode}
                onPress={() => currencyField.onChange(code)}
              />
            ))}
          </ChipGroup>
        </Column>
      )}
      {measure.type !== 'boolean' && (
        <>
          <ValueField
            control={control}
            name="startValue"
            label={t('goalForm.startValue')}
            goal={measure}
          />
          <ValueField
            control={control}
            name="targetValue"
            label={t('goalForm.targetValue')}
            goal={measure}
          />
        </>
      )}
    </>
  );
}
