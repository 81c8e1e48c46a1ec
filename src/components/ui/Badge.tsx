import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { tones } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size="sm" color={tone} />}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  badge: {
    maxWidth: '100%',
    borderRadius: radii.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
});
