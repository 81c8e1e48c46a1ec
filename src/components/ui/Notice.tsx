import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type Tone } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { RowContent } from './RowContent';
import { Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** A tinted message within a screen or form. */
export function Notice({
  message,
  tone = 'danger',
  icon = 'alert-circle-outline',
  action,
}: NoticeProps) {
  const { tones } = useTheme();
  return (
    <Row
      role="alert"
      align="flex-start"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <View style={styles.line}>
        <Icon name={icon} color={tone} />
      </View>
      <RowContent aside={action && <Button variant="link" {...action} />}>
        <Text color={tone} style={styles.line}>
          {message}
        </Text>
      </RowContent>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    borderRadius: radii.md,
    paddingHorizontal: spacing.md,
  },
  line: { paddingVertical: spacing.md },
});
