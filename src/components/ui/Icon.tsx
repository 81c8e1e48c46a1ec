import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps } from 'react';

import {
  type ColorName,
  fontScales,
  iconSizes,
  resolveColor,
} from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 'md', color = 'textMuted' }: IconProps) {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      // The smaller sizes stand beside text, and grow with it.
      allowFontScaling={size === 'sm' || size === 'md'}
      maxFontSizeMultiplier={fontScales.maxTitle}
      color={resolveColor(theme, color)}
    />
  );
}
