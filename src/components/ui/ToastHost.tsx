import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radii, shadows, sizes, spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';
import type { ToastAction } from '../../utils/toasts';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

function ToastMessage({
  message,
  action,
}: {
  message?: string;
  action?: ToastAction;
}) {
  const styles = useStyles();
  return (
    <Row role="status" aria-live="polite" style={styles.toast}>
      <Text color="onToast" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="label" color="toastAction">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

// A hidden toast renders nothing, so that a screen reader cannot reach its action.
const toastConfig: ToastConfig = {
  message: ({ isVisible, text1, props }) =>
    isVisible ? <ToastMessage message={text1} action={props.action} /> : null,
};

/** Shows toasts above the tab bar and the floating button. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const bottomOffset =
    insets.bottom + sizes.tabBar + sizes.floatingButton + spacing.xxl;
  return (
    <Toast
      type="message"
      config={toastConfig}
      position="bottom"
      bottomOffset={bottomOffset}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
