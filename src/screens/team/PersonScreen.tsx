import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PulseList } from '../../components/pulses/PulseList';
import { PersonGoals, PersonTasks } from '../../components/team/PersonLists';
import { Button } from '../../components/ui/Button';
import { PersonHeading } from '../../components/ui/PersonHeading';
import { contentStyles, Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectMembershipId, selectSnapshot } from '../../store/selectors';

export type PersonSection = 'tasks' | 'goals' | 'pulses';

export function PersonScreen({ route, navigation }: ScreenProps<'Person'>) {
  const { t } = useTranslation();
  const { person } = route.params;
  const [section, setSection] = useState(route.params.section ?? 'tasks');
  const isSelf = useAppSelector(selectMembershipId) === person.id;
  const pair = useAppSelector(state =>
    selectSnapshot(state)?.pairs.find(
      ({ partner }) => partner.id === person.id,
    ),
  );
  const canReadPulses = isSelf || pair?.partnerRole === 'report';
  const sections: PersonSection[] = canReadPulses
    ? ['tasks', 'goals', 'pulses']
    : ['tasks', 'goals'];

  return (
    <Screen
      header={<ScreenHeader title={t('tabs.Team')} />}
      footer={
        pair && (
          <>
            <Button
              fill
              variant="secondary"
              label={t('meetings.new')}
              onPress={() =>
                navigation.navigate('NewMeeting', { pairId: pair.id })
              }
            />
            {section === 'goals' ? (
              <Button
                fill
                label={t('goals.new')}
                onPress={() =>
                  navigation.navigate('GoalForm', { ownerId: person.id })
                }
              />
            ) : (
              <Button
                fill
                label={t('tasks.new')}
                onPress={() =>
                  navigation.navigate('NewTask', { ownerId: person.id })
                }
              />
            )}
          </>
        )
      }
    >
      <Column gap="md" style={contentStyles.toolbar}>
        <PersonHeading name={person.displayName}>
          {pair && (
            <Text variant="meta">
              {t(`common.partnerRoles.${pair.partnerRole}`)}
            </Text>
          )}
        </PersonHeading>
        <SegmentedControl<PersonSection>
          values={sections}
          selectedValue={section}
          getLabel={value => t(`team.sections.${value}`)}
          onChange={setSection}
        />
      </Column>
      {section === 'tasks' && <PersonTasks ownerId={person.id} />}
      {section === 'goals' && (
        <PersonGoals ownerId={person.id} canAdd={isSelf || Boolean(pair)} />
      )}
      {section === 'pulses' && <PulseList recipientId={person.id} />}
    </Screen>
  );
}
