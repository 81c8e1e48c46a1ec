import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  type ColorName,
  fontScales,
  resolveColor,
  typography,
} from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

type TextVariant = keyof typeof typography;

const MUTED_VARIANTS: TextVariant[] = ['meta', 'section'];
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  numeral: fontScales.maxTitle,
  pageTitle: fontScales.maxTitle,
  badge: fontScales.maxTitle,
  tab: fontScales.maxCompact,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? fontScales.maxBody}
      {...props}
      style={[
        typography[variant],
        { color: resolveColor(theme, colorName), textAlign },
        style,
      ]}
    />
  );
}
