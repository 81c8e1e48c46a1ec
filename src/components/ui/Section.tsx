import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/theme';
import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number | string;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({ title, count, action }: SectionHeaderProps) {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {count ? `${title} · ${count}` : title}
      </Text>
      {action && (
        <Button
          variant="link"
          {...action}
          accessibilityLabel={`${action.label}, ${title}`}
        />
      )}
    </Row>
  );
}

export function Section({
  children,
  ...header
}: SectionHeaderProps & { children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionHeader {...header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The header's touch height already holds most of the gap to the previous block.
  section: { marginTop: -spacing.sm },
  header: { minHeight: sizes.touchTarget, rowGap: 0, alignContent: 'center' },
  title: { flexShrink: 1, paddingVertical: spacing.md },
});
