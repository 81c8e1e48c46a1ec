import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useApprovalPagesInfiniteQuery } from '../../api/cascadePages';
import type { TaskRead } from '../../api/generated';
import { ApprovalButtons } from '../../components/cascades/ApprovalButtons';
import { AttachmentTiles } from '../../components/media/AttachmentTiles';
import { TileGrid } from '../../components/media/Tile';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { MetaLine } from '../../components/ui/MetaLine';
import { PagedList } from '../../components/ui/PagedList';
import { RowContent } from '../../components/ui/RowContent';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { formatTimestamp } from '../../i18n/formatDates';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { sizes } from '../../theme/theme';
import { isOverdue } from '../../utils/tasks';

const headingStyle = { minHeight: sizes.touchTarget };

function ApprovalCard({ task }: { task: TaskRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const lastRejection = task.approvals.find(
    ({ decision }) => decision === 'rejected',
  );
  return (
    <Card>
      <Column gap="md">
        <Touchable
          onPress={() =>
            navigation.navigate('TaskDetail', { taskId: task.id, task })
          }
        >
          <Row gap="md" style={headingStyle}>
            <Avatar name={task.owner.displayName} />
            <RowContent
              aside={
                isOverdue(task, today) && (
                  <Badge tone="danger" label={t('tasks.overdue')} />
                )
              }
            >
              <Text variant="rowTitle" numberOfLines={2}>
                {task.title}
              </Text>
              <MetaLine
                items={[
                  task.owner.displayName,
                  task.completedAt && formatTimestamp(task.completedAt),
                ]}
              />
            </RowContent>
            <Icon name="chevron-right" />
          </Row>
        </Touchable>
        {lastRejection && (
          <Text color="textSecondary">
            {t('approvals.earlierRejection', {
              comment: lastRejection.comment,
            })}
          </Text>
        )}
        {task.attachments.length > 0 ? (
          <TileGrid>
            <AttachmentTiles attachments={task.attachments} />
          </TileGrid>
        ) : (
          <Text variant="meta">{t('approvals.noProof')}</Text>
        )}
        <Row wrap>
          <ApprovalButtons key={task.id} compact task={task} />
        </Row>
      </Column>
    </Card>
  );
}

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const query = useApprovalPagesInfiniteQuery();
  return (
    <Screen header={<ScreenHeader title={t('approvals.title')} />}>
      <PagedList
        query={query}
        layout="cards"
        errorTitle={t('approvals.loadFailed')}
        emptyState={{
          icon: 'clipboard-check-outline',
          title: t('approvals.empty'),
          message: t('approvals.emptyHint'),
        }}
        renderItem={task => <ApprovalCard task={task} />}
      />
    </Screen>
  );
}
