import { useTranslation } from 'react-i18next';

import { isNotFound } from '../../api/errors';
import {
  PulseAnswerForm,
  useAnswerDraft,
} from '../../components/pulses/PulseAnswerForm';
import { PulseAnswers } from '../../components/pulses/PulseAnswers';
import { getPulseTitle } from '../../components/pulses/pulseLabels';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { usePulse } from '../../hooks/usePulse';
import type { ScreenProps } from '../../navigation/routes';

export function PulseDetailScreen({ route }: ScreenProps<'PulseDetail'>) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const { pulse, query } = usePulse(requestId);
  const { draft } = useAnswerDraft(requestId);

  if (
    pulse &&
    (pulse.permissions.canAnswer || draft) &&
    !isNotFound(query.error)
  ) {
    return <PulseAnswerForm key={pulse.id} pulse={pulse} />;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={pulse ? getPulseTitle(pulse) : t('pulses.titles.once')}
        />
      }
    >
      <ScreenScroll>
        <QueryState
          query={query}
          data={pulse}
          errorTitle={t('pulses.loadOneFailed')}
          skeleton={<Skeleton hasTitle />}
        >
          {loadedPulse => <PulseAnswers pulse={loadedPulse} />}
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}
