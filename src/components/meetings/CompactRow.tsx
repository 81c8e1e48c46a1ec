import type { ReactNode } from 'react';

import { Icon, type IconName } from '../ui/Icon';
import { rowStyle } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CompactRowProps {
  icon: IconName;
  text: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress(): void;
}

/** A row of a ListCard in body text, at most two lines long, that opens something. */
export function CompactRow({ icon, text, trailing, onPress }: CompactRowProps) {
  return (
    <Touchable style={rowStyle} onPress={() => onPress()}>
      <Icon name={icon} />
      <Column fill>
        <Text numberOfLines={2}>{text}</Text>
      </Column>
      {trailing ?? <Icon name="chevron-right" />}
    </Touchable>
  );
}
