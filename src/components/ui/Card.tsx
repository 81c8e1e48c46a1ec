import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { radii, shadows, sizes, spacing, type Tone } from '../../theme/theme';
import { createStyles, useTheme } from '../../theme/useTheme';
import { Touchable } from './Touchable';

/** Marks the row or card that needs attention. Its parent must clip it. */
export function Stripe({ tone }: { tone: Tone }) {
  const { tones } = useTheme();
  return (
    <View
      style={[useStyles().stripe, { backgroundColor: tones[tone].solid }]}
    />
  );
}

interface CardProps {
  children: ReactNode;
  stripe?: Tone;
  onPress?(): void;
}

/** A padded card whose children form a column. */
export function Card({ children, stripe, onPress }: CardProps) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.card, styles.padded]}>
      {stripe && <Stripe tone={stripe} />}
      {children}
    </Container>
  );
}

/** A card of rows, with a divider between them. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as { key: string }).key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface ListCardItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a ListCard, for a virtualized list. */
export function ListCardItem({ children, isFirst, isLast }: ListCardItemProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => {
  const surface = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    overflow: 'hidden',
  } as const;
  return {
    card: { ...surface, borderRadius: radii.lg, boxShadow: shadows.card },
    padded: { padding: spacing.lg, gap: spacing.sm },
    divider: { height: sizes.border, backgroundColor: colors.border },
    item: { ...surface, borderBottomWidth: 0 },
    firstItem: {
      borderTopLeftRadius: radii.lg,
      borderTopRightRadius: radii.lg,
    },
    lastItem: {
      borderBottomWidth: sizes.border,
      borderBottomLeftRadius: radii.lg,
      borderBottomRightRadius: radii.lg,
    },
    stripe: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      width: sizes.stripe,
    },
  };
});
