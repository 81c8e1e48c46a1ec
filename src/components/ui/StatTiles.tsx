import { View } from 'react-native';

import { formatLocale } from '../../i18n/i18n';
import { radii, sizes, spacing, type Tone } from '../../theme/theme';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { createStyles, useTheme } from '../../theme/useTheme';
import { Row } from './Stack';
import { Text } from './Text';

export interface Stat {
  label: string;
  count: number;
  tone: Tone;
}

/** A row of counts, each under a stripe in its tone. */
export function StatTiles({ stats }: { stats: Stat[] }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row wrap gap="sm" align="stretch">
      {stats.map(({ label, count, tone }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${count}`}
          style={[
            styles.tile,
            isLargeText ? styles.wideTile : styles.narrowTile,
          ]}
        >
          <View
            style={[styles.stripe, { backgroundColor: tones[tone].solid }]}
          />
          <Text variant="numeral" numberOfLines={1} adjustsFontSizeToFit>
            {count.toLocaleString(formatLocale)}
          </Text>
          <Text variant="meta">{label}</Text>
        </View>
      ))}
    </Row>
  );
}

/** The same counts as shares of one bar. Decorative: the counts must also be given as text. */
export function StatBar({ stats }: { stats: Stat[] }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const shares = stats.filter(({ count }) => count > 0);
  return (
    <Row
      aria-hidden
      gap="xxs"
      align="stretch"
      style={[styles.bar, shares.length === 0 && styles.emptyBar]}
    >
      {shares.map(({ label, count, tone }) => (
        <View
          key={label}
          style={{ flex: count, backgroundColor: tones[tone].solid }}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  narrowTile: { flex: 1 },
  wideTile: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  tile: {
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  stripe: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: sizes.stripe,
  },
  bar: { height: sizes.bar, borderRadius: radii.round, overflow: 'hidden' },
  emptyBar: { backgroundColor: colors.border },
}));
