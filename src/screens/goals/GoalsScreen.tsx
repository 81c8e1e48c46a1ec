import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { renderGoalCard } from '../../components/goals/GoalCard';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { PagedList } from '../../components/ui/PagedList';
import { contentStyles, Screen } from '../../components/ui/Screen';
import { SearchHeader } from '../../components/ui/SearchHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import {
  GOAL_SCOPES,
  type GoalScope,
  useGoalList,
} from '../../hooks/useGoalList';

export function GoalsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scope, setScope] = useState<GoalScope>('mine');
  const [search, setSearch] = useState('');
  const query = useGoalList(scope, search);
  const openForm = () => navigation.navigate('GoalForm');
  const emptyState: EmptyStateProps = search.trim()
    ? {
        icon: 'magnify',
        title: t('goals.noMatches'),
        message: t('common.tryAnotherSearch'),
      }
    : {
        icon: 'flag-outline',
        title: t(`goals.empty.${scope}`),
        message: t(`goals.emptyHints.${scope}`),
        action: { label: t('goals.addFirst'), onPress: openForm },
      };

  return (
    <Screen
      header={
        <SearchHeader
          title={t('tabs.Goals')}
          searchLabel={t('goals.search')}
          search={search}
          onChangeSearch={setSearch}
        />
      }
    >
      <View style={contentStyles.toolbar}>
        <SegmentedControl<GoalScope>
          values={GOAL_SCOPES}
          selectedValue={scope}
          getLabel={value => t(`goals.scopes.${value}`)}
          onChange={setScope}
        />
      </View>
      <PagedList
        key={scope}
        layout="cards"
        query={query}
        errorTitle={t('goals.loadFailed')}
        emptyState={emptyState}
        renderItem={renderGoalCard}
      />
      <FloatingButton label={t('goals.new')} onPress={openForm} />
    </Screen>
  );
}
