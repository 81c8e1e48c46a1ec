import { sortBy } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScreenList } from '../../components/ui/ScreenList';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { describeError } from '../../i18n/describeError';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { writeDismissed } from '../../store/queueSlice';
import { selectOrganizationWrites } from '../../store/selectors';
import { getWriteDefinition } from '../../sync/writeDefinitions';
import type { QueuedWrite } from '../../sync/writeTypes';
import { spacing } from '../../theme/theme';

function WriteCard({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { title, typedText } = getWriteDefinition(write).describe(
    write.payload,
  );
  return (
    <View style={styles.item}>
      <Card stripe={write.rejection && 'danger'}>
        <Row>
          {write.rejection ? (
            <Badge tone="danger" label={t('sync.rejected')} />
          ) : (
            <Badge icon="cloud-upload-outline" label={t('sync.waiting')} />
          )}
        </Row>
        <Text variant="rowTitle">{title}</Text>
        {typedText ? (
          <Text selectable color="textSecondary">
            {typedText}
          </Text>
        ) : null}
        {write.rejection && (
          <>
            <Text color="danger">{describeError(write.rejection)}</Text>
            <Button
              variant="secondary"
              compact
              label={t('sync.dismiss')}
              onPress={() => dispatch(writeDismissed(write.id))}
            />
          </>
        )}
      </Card>
    </View>
  );
}

export function UnsentChangesScreen() {
  const { t } = useTranslation();
  const writes = useAppSelector(selectOrganizationWrites);
  return (
    <Screen header={<ScreenHeader title={t('sync.title')} />}>
      <ScreenList
        data={sortBy(writes, write => !write.rejection)}
        keyExtractor={write => write.id}
        renderItem={({ item }) => <WriteCard write={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
