import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** While text is typed, only the close button and Android's back button close the sheet. */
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
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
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
          onClose();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [onClose]);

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
      onChange={index => index === 0 && onOpened?.()}
      // The closing animation outlives this component, and another sheet may be open by then.
      onDismiss={() => isMountedRef.current && onClose()}
    >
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
          <Row style={styles.header}>
            <Column fill gap="xxs">
              <Text role="heading" variant="header" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
            </Column>
            <IconButton
              icon="close"
              color="textMuted"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  background: { backgroundColor: colors.page, borderRadius: radii.xl },
  handle: { backgroundColor: tones.neutral.solid },
  content: { paddingHorizontal: spacing.lg },
  header: { marginRight: -spacing.sm },
}));
