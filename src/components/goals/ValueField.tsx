import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { formatValue, formatValueWithUnit } from '../../i18n/formatGoalValues';
import { spacing } from '../../theme/theme';
import type { GoalMeasure } from '../../utils/goals';
import { findValueError, parseValidValue } from '../../utils/goalValueRules';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Field, TextField } from '../ui/Field';
import { Text } from '../ui/Text';

// The decimal pad of iOS has no minus sign.
const SIGNED_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Needs no preview, because it cannot be misread. */
const SHORT_INTEGER_PATTERN = /^\d{1,3}$/;

interface ValueFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  goal: GoalMeasure;
}

/** The input that suits the goal's type. It shows how the typed number will be saved. */
export function ValueField<Values extends FieldValues>({
  goal,
  ...fieldProps
}: ValueFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: fieldProps.control,
    name: fieldProps.name,
  });

  if (goal.type === 'boolean') {
    return (
      <Field label={fieldProps.label} error={fieldState.error?.message}>
        <ChipGroup>
          {['1', '0'].map(value => (
            <Chip
              key={value}
              icon={value === '1' ? 'check' : 'close'}
              label={formatValue(goal, value)}
              isSelected={field.value === value}
              onPress={() => field.onChange(value)}
            />
          ))}
        </ChipGroup>
      </Field>
    );
  }
  const unit = goal.type === 'percent' ? '%' : (goal.currencyCode ?? goal.unit);
  const hint =
    SHORT_INTEGER_PATTERN.test(field.value) ||
    findValueError(goal.type, field.value)
      ? undefined
      : t('goals.values.preview', {
          value: formatValueWithUnit(goal, parseValidValue(field.value)),
        });
  return (
    <TextField
      {...fieldProps}
      hint={hint}
      autoCorrect={false}
      keyboardType={goal.type === 'percent' ? 'decimal-pad' : SIGNED_KEYBOARD}
      accessory={
        unit ? (
          <Text color="textMuted" numberOfLines={1} style={styles.unit}>
            {unit}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  unit: { maxWidth: '40%', paddingRight: spacing.md },
});
