import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import type { TaskRead } from '../../api/generated';
import { Icon } from '../ui/Icon';
import { touchTargetStyle } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

const ICONS = {
  open: { name: 'checkbox-blank-circle-outline', color: 'textMuted' },
  pending_approval: { name: 'clock-check-outline', color: 'warning' },
  done: { name: 'check-circle', color: 'success' },
} as const;

const CHECKED_SCALE = 1.1;

export function TaskCheckbox({
  task,
  onPress,
}: {
  task: TaskRead;
  onPress(): void;
}) {
  const isChecked = task.status !== 'open';
  const scale = useSharedValue(isChecked ? CHECKED_SCALE : 1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));
  useEffect(() => {
    scale.value = withSpring(isChecked ? CHECKED_SCALE : 1, {
      dampingRatio: 0.3,
      duration: 400,
    });
  }, [isChecked, scale]);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={task.title}
      onPress={onPress}
      style={touchTargetStyle}
    >
      <Animated.View style={animatedStyle}>
        <Icon size="lg" {...ICONS[task.status]} />
      </Animated.View>
    </Touchable>
  );
}
