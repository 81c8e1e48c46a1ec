import { compact } from 'lodash-es';

import { ListCard } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface MenuItem {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

export interface MenuSheetProps {
  title: string;
  items: (MenuItem | false | null | undefined)[];
  onClose(): void;
}

/** A list of actions. It closes before the chosen one runs. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {compact(items).map(({ icon, label, isDestructive, onPress }) => (
          <ListRow
            key={label}
            icon={icon}
            title={label}
            color={isDestructive ? 'danger' : undefined}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
