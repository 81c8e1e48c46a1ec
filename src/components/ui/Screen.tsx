import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sizes, spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';
import { Row } from './Stack';
import { OfflineBanner, RejectedChangesBanner } from './SyncBanners';

interface ScreenProps {
  header?: ReactNode;
  /** Buttons pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, the offline banner and keyboard avoidance. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTabScreen ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so that is not added above it.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <OfflineBanner />
      {isTabScreen && <RejectedChangesBanner />}
      {header}
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>
        {children}
      </View>
      {footer ? (
        <Row
          wrap
          gap="md"
          style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}
        >
          {footer}
        </Row>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface ScreenScrollProps {
  children: ReactNode;
  /** Pull to refresh is on, except in forms. */
  isForm?: boolean;
}

/** The scrolling body of a Screen, with the page margin and the gap between blocks. */
export function ScreenScroll({ children, isForm }: ScreenScrollProps) {
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={isForm ? undefined : refreshControl}
      contentContainerStyle={[
        contentStyles.page,
        isForm ? contentStyles.form : contentStyles.blocks,
      ]}
    >
      {children}
    </ScrollView>
  );
}

export const contentStyles = StyleSheet.create({
  page: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  blocks: { gap: spacing.md },
  form: { gap: spacing.lg },
  /** Lets the last row scroll clear of a FloatingButton. */
  list: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: sizes.floatingButton + spacing.xxl,
  },
  /** Filters between the header and a list. */
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
