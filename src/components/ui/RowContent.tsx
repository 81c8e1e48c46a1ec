import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/theme';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { Column, Row } from './Stack';

interface RowContentProps {
  /** The lines of text. */
  children: ReactNode;
  /** Badges, a time or a button. It moves below the text when that would become too narrow. */
  aside?: ReactNode;
}

/** The part of a row between its leading and trailing icons. */
export function RowContent({ children, aside }: RowContentProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row fill wrap style={styles.content}>
      <Column gap="xxs" style={[styles.text, isLargeText && styles.largeText]}>
        {children}
      </Column>
      {aside}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { rowGap: spacing.xs, columnGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.minRowText },
  largeText: { flexBasis: '100%' },
});
