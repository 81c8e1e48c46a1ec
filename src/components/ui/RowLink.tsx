import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/theme';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

interface RowLinkProps {
  leading?: ReactNode;

  badges: ReactNode;
  children: ReactNode;
  onPress(): void;
}

/** The part of a row that opens its item, beside a control such as a checkbox. */
export function RowLink({ leading, badges, children, onPress }: RowLinkProps) {
  return (
    <Touchable style={styles.link} onPress={() => onPress()}>
      {leading}
      <RowContent aside={badges}>{children}</RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
});
