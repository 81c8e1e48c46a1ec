import { View } from 'react-native';

import { fontScales, radii, shadows, sizes, spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                centered
                maxFontSizeMultiplier={fontScales.maxCompact}
              >
                {getLabel(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.lg,
    backgroundColor: colors.input,
  },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.md },
  selected: { backgroundColor: colors.raised, boxShadow: shadows.card },
}));
