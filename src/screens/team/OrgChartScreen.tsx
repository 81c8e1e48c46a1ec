import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isNotFound } from '../../api/errors';
import type { OrgChartNode } from '../../api/generated';
import { useOrgChartPagesInfiniteQuery } from '../../api/teamPages';
import { Breadcrumb } from '../../components/team/Breadcrumb';
import { OrgChartTree } from '../../components/team/OrgChartTree';
import { ZoomView } from '../../components/team/ZoomView';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Column } from '../../components/ui/Stack';
import { usePagedItems } from '../../hooks/usePagedItems';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectMembership } from '../../store/sessionSlice';
import { spacing } from '../../theme/theme';

/** Each level is its own screen, so that Back goes up one level. */
export function OrgChartScreen({ route, navigation }: ScreenProps<'OrgChart'>) {
  const { t } = useTranslation();
  const { leadId } = route.params;
  const orgName = useAppSelector(state => selectMembership(state)?.orgName);
  const query = useOrgChartPagesInfiniteQuery(leadId);
  const { items: reports = [], loadNextPage } = usePagedItems(query);
  const level = query.currentData?.pages[0];

  function openNode({ id, displayName, directReportCount }: OrgChartNode) {
    if (id !== leadId && directReportCount > 0) {
      navigation.navigate('OrgChart', { leadId: id });
    } else {
      navigation.navigate('Person', {
        person: { id, displayName },
        section: 'goals',
      });
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('orgChart.title')} />}>
      <Column style={styles.queryState}>
        <QueryState
          query={query}
          data={level}
          errorTitle={t('orgChart.loadFailed')}
        />
      </Column>
      {level && !isNotFound(query.error) && (
        <>
          <Breadcrumb
            organizationName={orgName}
            people={level.breadcrumb}
            onPress={({ id }) => navigation.popTo('OrgChart', { leadId: id })}
          />
          <ZoomView>
            <OrgChartTree
              lead={level.lead}
              reports={reports}
              isLoadingMore={query.isFetchingNextPage}
              onEndReached={loadNextPage}
              onPressNode={openNode}
            />
          </ZoomView>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  queryState: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
