import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { radii, sizes, spacing, typography } from '../../theme/theme';
import { createStyles, ThemeContext, useTheme } from '../../theme/useTheme';
import { Confirmation } from './Confirmation';
import { IconButton } from './IconButton';
import { useHiddenScreens } from './SheetHost';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** While text is typed, gestures do not close the sheet, and closing it asks first. */
  hasTypedText?: boolean;
  /** Focus a field here: `autoFocus` raises the keyboard before the sheet has its position. */
  onOpened?(): void;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  hasTypedText,
  onOpened,
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(true);
  const [isDiscarding, setIsDiscarding] = useState(false);
  useHiddenScreens();

  const requestClose = useCallback(() => {
    if (hasTypedText) {
      Keyboard.dismiss();
      setIsDiscarding(!isDiscarding);
    } else {
      onClose();
    }
  }, [hasTypedText, isDiscarding, onClose]);

  useEffect(() => {
    isMountedRef.current = true;
    // An earlier toast would cover the sheet's text.
    Toast.hide();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          requestClose();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [requestClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={hasTypedText ? 'none' : 'close'}
        accessible={false}
      />
    ),
    [hasTypedText],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      enablePanDownToClose={!hasTypedText}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onChange={index => index === 0 && !isDiscarding && onOpened?.()}
      // The closing animation outlives this component, and another sheet may be open by then.
      onDismiss={() => isMountedRef.current && onClose()}
    >
      {/* The content renders in a portal, outside the ThemeContext of a MediaScreen. */}
      <ThemeContext value={theme}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Column
            role="dialog"
            aria-modal
            aria-label={title}
            gap="md"
            style={[
              styles.content,
              { paddingBottom: spacing.lg + insets.bottom },
            ]}
          >
            <Row align="flex-start" style={styles.header}>
              <Column fill gap="xxs" style={styles.title}>
                <Text role="heading" variant="header" numberOfLines={2}>
                  {isDiscarding ? t('common.discardTitle') : title}
                </Text>
                {subtitle && !isDiscarding ? (
                  <Text variant="meta">{subtitle}</Text>
                ) : null}
              </Column>
              <IconButton
                icon="close"
                color="textMuted"
                label={t('common.close')}
                onPress={requestClose}
              />
            </Row>
            {isDiscarding ? (
              <Confirmation
                message={t('common.discardMessage')}
                confirmLabel={t('common.discard')}
                onConfirm={onClose}
                onClose={() => setIsDiscarding(false)}
              />
            ) : (
              children
            )}
          </Column>
        </BottomSheetScrollView>
      </ThemeContext>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  background: {
    backgroundColor: colors.page,
    borderRadius: radii.xl,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  handle: { backgroundColor: tones.neutral.solid },
  content: { paddingHorizontal: spacing.lg },
  header: { marginRight: -spacing.sm },
  title: { paddingTop: (sizes.touchTarget - typography.header.lineHeight) / 2 },
}));
