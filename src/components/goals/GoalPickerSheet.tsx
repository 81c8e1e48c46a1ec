import { uniqBy } from 'lodash-es';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalRow } from '../../api/generated';
import { useGoalPagesInfiniteQuery } from '../../api/goalPages';
import { MAX_TITLE_LENGTH } from '../../config/limits';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedItems } from '../../hooks/usePagedItems';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { EmptyCard } from '../ui/EmptyState';
import { Input } from '../ui/Input';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { Sheet } from '../ui/Sheet';
import { GOAL_TYPE_ICONS } from './goalIcons';

const PAGE_SIZE = 20;

interface GoalPickerSheetProps {
  title: string;
  scope: 'team' | 'public';
  isSelectable(goal: GoalRow): boolean;
  onSelect(goal: GoalRow): void;
  onClose(): void;
}

export function GoalPickerSheet({
  title,
  scope,
  isSelectable,
  onSelect,
  onClose,
}: GoalPickerSheetProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search.trim());
  const query = useGoalPagesInfiniteQuery({
    scope,
    search: debouncedSearch,
    limit: PAGE_SIZE,
  });
  const { items, loadNextPage } = usePagedItems(query);
  const goals =
    items &&
    uniqBy(
      items.flatMap<GoalRow>(goal =>
        debouncedSearch ? [goal] : [goal, ...goal.children],
      ),
      'id',
    ).filter(isSelectable);

  function selectGoal(goal: GoalRow) {
    onSelect(goal);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Input
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_TITLE_LENGTH}
        aria-label={t('goals.search')}
        placeholder={t('goals.search')}
        value={search}
        onChangeText={setSearch}
      />
      <QueryState query={query} data={goals} errorTitle={t('goals.loadFailed')}>
        {choices =>
          choices.length > 0 ? (
            <ListCard>
              {choices.map(goal => (
                <ListRow
                  key={goal.id}
                  icon={GOAL_TYPE_ICONS[goal.type]}
                  title={goal.name}
                  subtitle={goal.owner.displayName}
                  trailing={null}
                  onPress={() => selectGoal(goal)}
                />
              ))}
            </ListCard>
          ) : (
            <EmptyCard icon="flag-outline" message={t('goals.noChoices')} />
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          isBusy={query.isFetching}
          onPress={loadNextPage}
        />
      )}
    </Sheet>
  );
}
