import { ListCard } from './Card';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

/** Shows the value of a field whose choices open in a sheet. */
export function SelectCard(row: ListRowProps) {
  return (
    <ListCard>
      <ListRow {...row} trailing={<Icon name="chevron-down" />} />
    </ListCard>
  );
}
