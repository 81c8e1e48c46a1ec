import { startTransition } from 'react';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = 5_000;

export interface ToastAction {
  label: string;
  onPress(): void;
}

/** The toast renders in a transition, after the change that it reports. */
export function showToast(message: string, action?: ToastAction): void {
  startTransition(() =>
    Toast.show({
      type: 'message',
      text1: message,
      props: { action },
      visibilityTime: VISIBILITY_MS,
    }),
  );
}
