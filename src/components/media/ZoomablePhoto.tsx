import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';
import { IconButton } from '../ui/IconButton';

const MAX_SCALE = 5;
const STEP_SCALE = 2.5;

/** Zooms by pinch, by double tap and by a button, and pans while zoomed. */
export function ZoomablePhoto({ uri, label }: { uri: string; label: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x: number, y: number) {
    'worklet';
    const maxX = (size.value.width * (scale.value - 1)) / 2;
    const maxY = (size.value.height * (scale.value - 1)) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  function toggleZoom() {
    'worklet';
    offset.value = withTiming({ x: 0, y: 0 });
    scale.value = withTiming(scale.value > 1 ? 1 : STEP_SCALE);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.value = clamp(scale.value * scaleChange, 1, MAX_SCALE);
      offset.value = clampOffset(
        offset.value.x * scaleChange,
        offset.value.y * scaleChange,
      );
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offset.value = clampOffset(
        offset.value.x + changeX,
        offset.value.y + changeY,
      );
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => toggleZoom()),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.value.x },
      { translateY: offset.value.y },
      { scale: scale.value },
    ],
  }));

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        (size.value = { width: layout.width, height: layout.height })
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              resizeMethod="scale"
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <IconButton
          icon="magnify-plus-outline"
          label={t('viewer.zoom')}
          onPress={toggleZoom}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden' },
  zoomButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.input,
  },
}));
