import { range } from 'lodash-es';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';
import { ListCard } from './Card';
import { rowStyle } from './ListRow';
import { Column } from './Stack';

const PULSE_DURATION_MS = 800;

/** A card of placeholder rows. Reanimated skips the pulse when the system reduces motion. */
export function Skeleton({
  rowCount = 3,
  hasTitle,
}: {
  rowCount?: number;
  hasTitle?: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(0.5, { duration: PULSE_DURATION_MS }),
      -1,
      true,
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      {hasTitle && <View style={styles.title} />}
      <ListCard>
        {range(rowCount).map(index => (
          <View key={index} style={[rowStyle, styles.row]}>
            <View style={styles.circle} />
            <Column fill gap="sm">
              <View
                style={[
                  styles.line,
                  index % 2 ? styles.mediumLine : styles.longLine,
                ]}
              />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </View>
        ))}
      </ListCard>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => {
  const shape = { borderRadius: radii.round, backgroundColor: colors.border };
  return {
    title: {
      ...shape,
      width: '70%',
      height: spacing.xl,
      marginVertical: spacing.lg,
    },
    row: { paddingVertical: spacing.lg },
    circle: { ...shape, width: spacing.xl, height: spacing.xl },
    line: { ...shape, height: spacing.md },
    longLine: { width: '75%' },
    mediumLine: { width: '55%' },
    shortLine: { width: '35%' },
  };
});
