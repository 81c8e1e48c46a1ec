import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { type ColorName, resolveColor, typography } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

const MUTED_VARIANTS = ['meta', 'section'];

export function Text({
  variant = 'body',
  color,
  centered,
  style,
  ...props
}: TextProps) {
  const theme = useTheme();
  const colorName =
    color ?? (MUTED_VARIANTS.includes(variant) ? 'textMuted' : 'text');
  const textAlign = centered ? 'center' : undefined;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        { color: resolveColor(theme, colorName), textAlign },
        style,
      ]}
    />
  );
}
