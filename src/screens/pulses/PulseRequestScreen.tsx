import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useRequestPulsesMutation } from '../../api/generated';
import { PulseForm } from '../../components/pulses/PulseForm';
import {
  type PulseFormValues,
  toPulseContent,
} from '../../components/pulses/pulseFormValues';
import { SnapshotGate } from '../../components/SnapshotGate';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../utils/toasts';

export function PulseRequestScreen({ route }: ScreenProps<'PulseRequest'>) {
  const { t } = useTranslation();
  const [batchId] = useState(() => createUuid());
  const [requestPulses] = useRequestPulsesMutation();
  const title = t('pulses.requestNow');

  async function sendRequests(values: PulseFormValues) {
    const { recipients } = await requestPulses({
      pulseBatchCreate: { ...toPulseContent(values), id: batchId },
    }).unwrap();
    showToast(t('pulseForm.sentToast', { count: recipients.length }));
  }

  return (
    <SnapshotGate title={title}>
      {({ pairs }) => (
        <PulseForm
          header={<ScreenHeader title={title} />}
          submitLabel={t('pulseForm.send')}
          pairs={pairs}
          schedule={route.params.schedule}
          renderIntro={() => (
            <Text color="textSecondary">{t('pulseForm.requestHint')}</Text>
          )}
          onSubmit={sendRequests}
        />
      )}
    </SnapshotGate>
  );
}
