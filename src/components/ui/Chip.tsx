import { radii, sizes, spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label?: string;
  icon?: IconName;
  accessibilityLabel?: string;
  /** `radio` is one of a set of choices; `checkbox` toggles by itself. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  icon,
  accessibilityLabel = label,
  role = 'radio',
  isSelected = false,
  onPress,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onSolid' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} color={color} />}
        {label ? (
          <Text variant="label" color={color} style={styles.label}>
            {label}
          </Text>
        ) : null}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  label: { flexShrink: 1, paddingVertical: spacing.xs },
  selected: {
    backgroundColor: tones.primary.solid,
    borderColor: tones.primary.solid,
  },
}));
