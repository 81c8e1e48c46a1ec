import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type CascadeNode, useGetTaskQuery } from '../../api/generated';
import { formatDate, formatTimestamp } from '../../i18n/formatDates';
import { sizes, spacing } from '../../theme/theme';
import { AttachmentTiles } from '../media/AttachmentTiles';
import { TileGrid } from '../media/Tile';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { touchTargetStyle } from '../ui/IconButton';
import { MetaLine } from '../ui/MetaLine';
import { RowLink } from '../ui/RowLink';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ApprovalButtons } from './ApprovalButtons';
import { countTasks, describeProgress } from './cascadeText';
import { NodeBadges } from './NodeBadges';

function NodeMeta({ node }: { node: CascadeNode }) {
  const { t } = useTranslation();
  const { latestApproval, photoCount, completedAt } = node;
  const fileCount = node.attachmentCount - photoCount;
  const decision = latestApproval?.decision;
  const date = completedAt
    ? formatTimestamp(completedAt)
    : t('cascades.due', { date: formatDate(node.dueDate) });
  return (
    <MetaLine
      items={[
        decision && decision !== 'pending' && t(`approvals.${decision}`),
        describeProgress(node.totals) ?? date,
        photoCount > 0 && t('attachments.photoCount', { count: photoCount }),
        fileCount > 0 && t('attachments.fileCount', { count: fileCount }),
      ]}
    />
  );
}

function ProofTiles({ taskId }: { taskId: string }) {
  const { currentData: task } = useGetTaskQuery({ taskId });
  return (
    task && (
      <TileGrid>
        <AttachmentTiles attachments={task.attachments} />
      </TileGrid>
    )
  );
}

interface NodeRowProps {
  node: CascadeNode;
  depth: number;
  isExpanded: boolean;
  onToggle(): void;
}

export function NodeRow({ node, depth, isExpanded, onToggle }: NodeRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = node.owner.displayName;
  return (
    <View style={{ paddingLeft: depth * spacing.lg }}>
      <Row style={styles.row}>
        {countTasks(node.totals) > 0 ? (
          <Touchable
            aria-label={t('cascades.teamOf', { name })}
            aria-expanded={isExpanded}
            onPress={onToggle}
            style={touchTargetStyle}
          >
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} />
          </Touchable>
        ) : (
          <View style={touchTargetStyle} />
        )}
        <RowLink
          leading={<Avatar name={name} size="sm" />}
          badges={<NodeBadges node={node} />}
          onPress={() => navigation.navigate('TaskDetail', { taskId: node.id })}
        >
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <NodeMeta node={node} />
        </RowLink>
      </Row>
      {node.permissions.canApprove && (
        <Column key={node.id} gap="md" style={styles.approval}>
          {node.attachmentCount > 0 && <ProofTiles taskId={node.id} />}
          <Row wrap>
            <ApprovalButtons compact task={node} />
          </Row>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  approval: {
    paddingLeft: sizes.touchTarget,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
});
