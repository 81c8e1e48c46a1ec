import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { spacing, type Tone } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Column } from '../ui/Stack';

function SwipeHint({ icon, tone }: { icon: IconName; tone: Tone }) {
  const { tones } = useTheme();
  return (
    <Column
      justify="center"
      style={[styles.hint, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size="lg" color={tone} />
    </Column>
  );
}

const renderCompleteHint = () => <SwipeHint icon="check" tone="success" />;
const renderPostponeHint = () => (
  <SwipeHint icon="calendar-arrow-right" tone="warning" />
);

interface SwipeActionsProps {
  onComplete?(): void;
  onPostpone?(): void;
  children: ReactNode;
}

/** Swiping right completes and swiping left postpones. Both also have a button. */
export function SwipeActions({
  onComplete,
  onPostpone,
  children,
}: SwipeActionsProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(direction: SwipeDirection) {
    swipeableRef.current?.close();
    (direction === SwipeDirection.RIGHT ? onComplete : onPostpone)?.();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={onComplete && renderCompleteHint}
      renderRightActions={onPostpone && renderPostponeHint}
      onSwipeableWillOpen={handleSwipe}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.xxl } });
