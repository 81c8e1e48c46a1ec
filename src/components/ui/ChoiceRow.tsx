import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type ChoiceRowProps = ListRowProps & { isSelected: boolean };

/** A ListRow that is one of a set of choices. */
export function ChoiceRow({
  isSelected,
  role = 'radio',
  ...row
}: ChoiceRowProps) {
  return (
    <ListRow
      {...row}
      role={role}
      aria-checked={isSelected}
      trailing={isSelected ? <Icon name="check" color="primary" /> : null}
    />
  );
}
