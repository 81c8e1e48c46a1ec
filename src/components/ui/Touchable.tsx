import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities } from '../../theme/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const pressedStyle = { opacity: opacities.pressed };
const disabledStyle = { opacity: opacities.disabled };

/** A Pressable with the button role and the app's pressed and disabled appearance. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        props.disabled && disabledStyle,
      ]}
    />
  );
}
