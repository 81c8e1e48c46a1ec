import { useNavigation } from '@react-navigation/native';
import { compact } from 'lodash-es';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import {
  selectAwaitingPulses,
  selectUnsentPulsesById,
} from '../../store/pulseSelectors';
import { describeTiming, getPulseTitle } from '../pulses/pulseLabels';
import { PulseRow } from '../pulses/PulseRow';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { EmptyCard } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function PendingPulsesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pulses = useAppSelector(selectAwaitingPulses);
  const unsentPulses = compact(
    Object.values(useAppSelector(selectUnsentPulsesById)),
  );
  return (
    <Section title={t('dashboard.pendingPulses')} count={pulses.length}>
      {pulses.length + unsentPulses.length === 0 ? (
        <EmptyCard icon="pulse" message={t('dashboard.noPendingPulses')} />
      ) : (
        <ListCard>
          {pulses.map(pulse => (
            <ListRow
              key={pulse.id}
              stripe="primary"
              leading={<Icon name="pulse" size="lg" color="primary" />}
              title={getPulseTitle(pulse)}
              subtitle={`${describeTiming(pulse)} · ${t('pulses.questionCount', { count: pulse.questions.length })}`}
              aside={
                <Button
                  compact
                  label={t('pulses.answer')}
                  onPress={() =>
                    navigation.navigate('PulseDetail', { requestId: pulse.id })
                  }
                />
              }
            />
          ))}
          {unsentPulses.map(pulse => (
            <PulseRow key={pulse.id} pulse={pulse} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
