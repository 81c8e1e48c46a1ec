import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { rowStyle } from './ListRow';
import { Row } from './Stack';
import { Text } from './Text';

interface DetailRowProps {
  icon: IconName;
  label: string;
  /** Shown before `value`. */
  children?: ReactNode;
  value?: string;
}

/** An icon, a label and a value on the right, inside a ListCard. A long value wraps below. */
export function DetailRow({ icon, label, children, value }: DetailRowProps) {
  return (
    <View style={[rowStyle, styles.row]}>
      <Icon name={icon} />
      <Row fill wrap justify="space-between" style={styles.content}>
        <Text color="textSecondary" style={styles.text}>
          {label}
        </Text>
        <Row style={styles.value}>
          {children}
          {value ? (
            <Text variant="input" style={styles.text}>
              {value}
            </Text>
          ) : null}
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  content: { rowGap: 0 },
  value: { maxWidth: '100%' },
  text: { flexShrink: 1, paddingVertical: spacing.xs },
});
