import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useListAgendaTemplatesQuery } from '../../api/generated';
import { useAppDispatch } from '../../store/hooks';
import { sizes } from '../../theme/theme';
import { moveAgendaItem, toggleAgendaItem } from '../../usecases/agenda';
import type { MeetingView } from '../../utils/meetings';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { AgendaRow } from './AgendaRow';
import { type AgendaSheet, AgendaSheets } from './AgendaSheets';

interface AgendaSectionProps {
  meeting: MeetingView;
  /** The screen's scroll view, which follows a dragged item. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function AgendaSection({ meeting, scrollRef }: AgendaSectionProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<AgendaSheet>();
  // Loads the templates before they are asked for, so that they are there offline.
  useListAgendaTemplatesQuery();
  const { agenda } = meeting;
  const total = agenda.length;
  const discussed = agenda.filter(item => item.discussed).length;

  return (
    <Section
      title={t('agenda.title')}
      count={total && t('agenda.discussedCount', { discussed, total })}
      action={{
        label: t('agenda.applyTemplate'),
        onPress: () => setSheet({ name: 'templates' }),
      }}
    >
      <ListCard>
        <View>
          {total > 0 && (
            <Sortable.Grid
              data={agenda}
              customHandle
              dragActivationDelay={0}
              // A drag starts on the next frame, and by default fails after 5 points until then.
              dragActivationFailOffset={sizes.touchTarget}
              activeItemScale={1}
              overDrag="none"
              enableActiveItemSnap={false}
              itemEntering={null}
              itemExiting={null}
              scrollableRef={scrollRef}
              onDragEnd={({ data, fromIndex, toIndex }) => {
                if (fromIndex !== toIndex) {
                  dispatch(moveAgendaItem(meeting, data[toIndex]!, toIndex));
                }
              }}
              renderItem={({ item }) => (
                <AgendaRow
                  item={item}
                  onToggle={() => dispatch(toggleAgendaItem(meeting, item))}
                  onPress={() => setSheet({ name: 'menu', item })}
                />
              )}
            />
          )}
          <ListRow
            icon="plus"
            color="primary"
            title={t('agenda.add')}
            subtitle={total === 0 && t('agenda.emptyHint')}
            trailing={null}
            onPress={() => setSheet({ name: 'add' })}
          />
        </View>
      </ListCard>
      {sheet && (
        <AgendaSheets meeting={meeting} sheet={sheet} onChange={setSheet} />
      )}
    </Section>
  );
}
