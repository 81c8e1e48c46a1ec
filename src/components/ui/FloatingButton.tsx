import { radii, shadows, sizes, spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name="plus" size="lg" color="onSolid" />
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radii.xl,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.primary.solid,
    boxShadow: shadows.floating,
  },
}));
