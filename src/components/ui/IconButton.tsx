import { StyleSheet } from 'react-native';

import { type ColorName, sizes } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={touchTargetStyle}
    >
      <Icon name={icon} size="lg" color={color} />
    </Touchable>
  );
}

export const { touchTargetStyle } = StyleSheet.create({
  touchTargetStyle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
