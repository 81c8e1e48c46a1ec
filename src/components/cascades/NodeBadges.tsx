import type { CascadeNode } from '../../api/generated';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Stack';
import { getNodeBadges } from './cascadeText';

export function NodeBadges({ node }: { node: CascadeNode }) {
  return (
    <Column gap="xs" align="flex-end">
      {getNodeBadges(node).map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Column>
  );
}
