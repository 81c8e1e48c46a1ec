import type { ReactNode } from 'react';

import type { ColorName } from '../../theme/theme';
import { Icon, type IconName } from '../ui/Icon';
import { rowStyle } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CompactRowProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress(): void;
}

/** A row of a ListCard in body text, at most two lines long, that opens something. */
export function CompactRow({
  icon,
  text,
  color,
  trailing,
  onPress,
}: CompactRowProps) {
  return (
    <Touchable style={rowStyle} onPress={() => onPress()}>
      <Icon name={icon} color={color} />
      <Column fill>
        <Text color={color} numberOfLines={2}>
          {text}
        </Text>
      </Column>
      {trailing ?? <Icon name="chevron-right" />}
    </Touchable>
  );
}
