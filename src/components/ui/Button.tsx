import { ActivityIndicator } from 'react-native';

import {
  type ColorName,
  radii,
  resolveColor,
  sizes,
  spacing,
} from '../../theme/theme';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { createStyles, useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onSolid',
  secondary: 'text',
  tinted: 'primary',
  danger: 'danger',
  link: 'primary',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** The smaller size, for a button inside a row or card. */
  compact?: boolean;
  /** Shares the width of a wrapping Row, or with large text takes a line of it. */
  fill?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = variant === 'link',
  fill,
  isBusy,
  disabled,
  accessibilityLabel = label,
}: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const fillStyle = useIsLargeText() ? styles.fullWidth : styles.fill;
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        fill && fillStyle,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={resolveColor(theme, color)} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant={compact ? 'label' : 'button'}
        color={color}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  fullWidth: { width: '100%' },
  label: { flexShrink: 1 },
  primary: { backgroundColor: tones.primary.solid },
  secondary: {
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  tinted: { backgroundColor: tones.primary.tint },
  danger: { backgroundColor: tones.danger.tint },
  link: { paddingHorizontal: 0, paddingVertical: 0 },
}));
