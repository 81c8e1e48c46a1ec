import { trigger } from 'react-native-haptic-feedback';

export interface Haptics {
  playTick(): void;
}

export const nativeHaptics: Haptics = {
  playTick: () => trigger('impactLight'),
};
