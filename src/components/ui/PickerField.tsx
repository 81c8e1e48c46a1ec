import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { type ColorName, radii, sizes, spacing } from '../../theme/theme';
import { createStyles, useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { RowContent } from './RowContent';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  color?: ColorName;
}

interface PickerFieldProps<Value> {
  label: string;
  options: PickerOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Shows the chosen option. iOS unfolds its wheel below; Android's dialog opens from an overlay. */
export function PickerField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PickerFieldProps<Value>) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const hasWheel = Platform.OS === 'ios';
  const selected = options.find(option => option.value === value);

  function toggleWheel() {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }

  const summary = (
    <Row style={styles.summary}>
      {selected?.icon && <Icon name={selected.icon} color={selected.color} />}
      <RowContent aside={<Text variant="meta">{label}</Text>}>
        <Text variant="rowTitle">{selected?.label}</Text>
      </RowContent>
      <Icon name={isWheelOpen ? 'chevron-up' : 'chevron-down'} />
    </Row>
  );

  return (
    <View style={styles.frame}>
      {hasWheel ? (
        <Touchable aria-expanded={isWheelOpen} onPress={toggleWheel}>
          {summary}
        </Touchable>
      ) : (
        <View aria-hidden>{summary}</View>
      )}
      {(!hasWheel || isWheelOpen) && (
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={selectedValue => onChange(selectedValue)}
          itemStyle={{ color: colors.text }}
          style={hasWheel ? undefined : styles.overlay}
        >
          {options.map(option => (
            <Picker.Item
              key={option.value}
              label={option.label}
              value={option.value}
            />
          ))}
        </Picker>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  summary: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  // Not fully transparent, because screen readers skip a view with no opacity.
  overlay: { ...StyleSheet.absoluteFill, opacity: 0.01 },
}));
