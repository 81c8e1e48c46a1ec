import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { fontScales, sizes, spacing } from '../../theme/theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Icon buttons on the right. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, children }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <Text
        role="heading"
        variant="header"
        maxFontSizeMultiplier={fontScales.maxTitle}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

/** The header of a tab. */
export function TabHeader({ title, children }: HeaderProps) {
  return (
    <Row gap="xs" style={[styles.header, styles.tabHeader]}>
      <Text
        role="heading"
        variant="pageTitle"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.xs },
  tabHeader: { paddingLeft: spacing.lg },
  title: { flex: 1 },
});
