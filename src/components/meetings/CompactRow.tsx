import type { ReactNode } from 'react';

import { Icon, type IconName } from '../ui/Icon';
import { rowStyle } from '../ui/ListRow';
import { RowContent } from '../ui/RowContent';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CompactRowProps {
  icon: IconName;
  text: string;
  badge?: ReactNode;
  trailingIcon?: IconName;
  onPress(): void;
}

/** A row of a ListCard in body text, at most two lines long, that opens something. */
export function CompactRow({
  icon,
  text,
  badge,
  trailingIcon = badge ? undefined : 'chevron-right',
  onPress,
}: CompactRowProps) {
  return (
    <Touchable style={rowStyle} onPress={() => onPress()}>
      <Icon name={icon} />
      <RowContent aside={badge}>
        <Text numberOfLines={2}>{text}</Text>
      </RowContent>
      {trailingIcon && <Icon name={trailingIcon} />}
    </Touchable>
  );
}
