import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PulseList } from '../../components/pulses/PulseList';
import { contentStyles, Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useAppSelector } from '../../store/hooks';
import { selectMembershipId, selectSnapshot } from '../../store/selectors';

const SCOPES = ['team', 'mine'] as const;
type PulseScope = (typeof SCOPES)[number];

export function PulseHistoryScreen() {
  const { t } = useTranslation();
  const membershipId = useAppSelector(selectMembershipId);
  const isManager = useAppSelector(
    state => selectSnapshot(state)?.member.isManager,
  );
  const [scope, setScope] = useState<PulseScope>(isManager ? 'team' : 'mine');
  return (
    <Screen header={<ScreenHeader title={t('pulses.history')} />}>
      {isManager && (
        <View style={contentStyles.toolbar}>
          <SegmentedControl<PulseScope>
            values={SCOPES}
            selectedValue={scope}
            getLabel={value => t(`pulses.scopes.${value}`)}
            onChange={setScope}
          />
        </View>
      )}
      <PulseList
        key={scope}
        recipientId={scope === 'mine' ? membershipId : undefined}
      />
    </Screen>
  );
}
