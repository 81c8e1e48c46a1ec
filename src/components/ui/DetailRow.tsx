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

/** An icon, a label and a value on the right, inside a ListCard. */
export function DetailRow({ icon, label, children, value }: DetailRowProps) {
  return (
    <View style={[rowStyle, styles.row]}>
      <Icon name={icon} />
      <Text color="textSecondary">{label}</Text>
      <Row fill justify="flex-end">
        {children}
        {value ? (
          <Text variant="input" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  value: { flexShrink: 1, textAlign: 'right' },
});
