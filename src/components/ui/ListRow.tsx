import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, sizes, spacing, type Tone } from '../../theme/theme';
import { Stripe } from './Card';
import { Icon, type IconName } from './Icon';
import { RowContent } from './RowContent';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  /** Replaces the icon, for example with an Avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Replaces the chevron with content that holds text; see RowContent. */
  aside?: ReactNode;
  color?: ColorName;
  stripe?: Tone;
  onPress?(): void;
}

/** The standard row of a ListCard. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  aside,
  color,
  stripe,
  onPress,
  ...props
}: ListRowProps) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...props}
      onPress={onPress && (() => onPress())}
      style={rowStyle}
    >
      {stripe && <Stripe tone={stripe} />}
      {leading ?? (icon && <Icon name={icon} color={color} />)}
      <RowContent aside={aside}>
        <Text variant="rowTitle" color={color}>
          {title}
        </Text>
        {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
      </RowContent>
      {trailing === undefined && !aside && onPress ? (
        <Icon name="chevron-right" />
      ) : (
        trailing
      )}
    </Container>
  );
}

export const { rowStyle } = StyleSheet.create({
  rowStyle: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
