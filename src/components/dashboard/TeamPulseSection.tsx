import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { selectSnapshot } from '../../store/selectors';
import { PulseRow } from '../pulses/PulseRow';
import { ListCard } from '../ui/Card';
import { EmptyCard } from '../ui/EmptyState';
import { Section } from '../ui/Section';

const MAX_ROWS = 2;

export function TeamPulseSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pulses = useAppSelector(
    state => selectSnapshot(state)?.recentSummaries,
  );
  const hasPairs = useAppSelector(state =>
    Boolean(selectSnapshot(state)?.pairs.length),
  );
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('PulseHistory'),
  };
  return (
    <Section
      title={t('dashboard.teamPulse')}
      action={hasPairs || pulses?.length ? seeAll : undefined}
    >
      {pulses?.length ? (
        <ListCard>
          {pulses.slice(0, MAX_ROWS).map(pulse => (
            <PulseRow key={pulse.id} pulse={pulse} />
          ))}
        </ListCard>
      ) : (
        <EmptyCard
          icon="account-group-outline"
          message={t('dashboard.noTeamPulse')}
        />
      )}
    </Section>
  );
}
