import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/theme';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface RowLinkProps {
  leading?: ReactNode;
  /** They wrap below the text when it would otherwise become too narrow. */
  badges: ReactNode;
  children: ReactNode;
  onPress(): void;
}

/** The part of a row that opens its item, beside a control such as a checkbox. */
export function RowLink({ leading, badges, children, onPress }: RowLinkProps) {
  return (
    <Touchable style={styles.link} onPress={() => onPress()}>
      {leading}
      <Row fill wrap gap="xs">
        <Column gap="xxs" style={styles.text}>
          {children}
        </Column>
        {badges}
      </Row>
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
  text: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.minRowText },
});
