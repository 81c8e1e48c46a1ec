import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { radii, sizes, type Tone } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';

/** Decorative: the figure must also be given as text. `fraction` is 0 to 1. */
export function ProgressBar({
  fraction,
  tone,
}: {
  fraction: number;
  tone: Tone;
}) {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Bar
        progress={fraction}
        animated={false}
        width={null}
        height={sizes.bar}
        borderWidth={0}
        borderRadius={radii.sm}
        color={tones[tone].solid}
        unfilledColor={colors.border}
      />
    </View>
  );
}
