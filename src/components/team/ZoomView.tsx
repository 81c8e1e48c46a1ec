import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { radii, shadows, sizes, spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

const MIN_SCALE = 0.5;
const MAX_SCALE = 2;
const ZOOM_STEP = 1.3;
const PAN_THRESHOLD = 12;

function clampOffset(offset: number, width: number, scale: number): number {
  'worklet';
  const overflow = (width * Math.max(scale - 1, 0)) / 2;
  return clamp(offset, -overflow, overflow);
}

/** Adds pinch, horizontal panning and zoom buttons to a child that scrolls vertically by itself. */
export function ZoomView({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = useSharedValue(0);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pinch().onChange(event => {
          scale.value = clamp(
            scale.value * event.scaleChange,
            MIN_SCALE,
            MAX_SCALE,
          );
        }),
        Gesture.Pan()
          .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
          .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
          .onChange(event => {
            offsetX.value = clampOffset(
              offsetX.value + event.changeX,
              width.value,
              scale.value,
            );
          }),
      ),
    [offsetX, scale, width],
  );

  // The height offsets the scale, so that the child always fills the viewport.
  const contentStyle = useAnimatedStyle(() => ({
    height: `${100 / scale.value}%`,
    transform: [
      { translateX: clampOffset(offsetX.value, width.value, scale.value) },
      { scale: scale.value },
    ],
  }));

  function zoomTo(nextScale: number) {
    const clampedScale = clamp(nextScale, MIN_SCALE, MAX_SCALE);
    scale.value = withTiming(clampedScale);
    offsetX.value = withTiming(
      clampOffset(offsetX.value, width.value, clampedScale),
    );
  }

  return (
    <View
      style={styles.viewport}
      onLayout={event => width.set(event.nativeEvent.layout.width)}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.content, contentStyle]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="xxs" style={styles.controls}>
        <IconButton
          icon="minus"
          label={t('orgChart.zoomOut')}
          onPress={() => zoomTo(scale.value / ZOOM_STEP)}
        />
        <IconButton
          icon="fit-to-screen-outline"
          label={t('orgChart.resetZoom')}
          onPress={() => zoomTo(1)}
        />
        <IconButton
          icon="plus"
          label={t('orgChart.zoomIn')}
          onPress={() => zoomTo(scale.value * ZOOM_STEP)}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ scheme, colors }) => ({
  viewport: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: scheme === 'dark' ? colors.page : colors.input,
  },
  content: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    transformOrigin: 'top',
  },
  controls: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
