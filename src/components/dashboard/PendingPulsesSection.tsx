import { useTranslation } from 'react-i18next';

import { EmptyCard } from '../ui/EmptyState';
import { Section } from '../ui/Section';

export function PendingPulsesSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('dashboard.pendingPulses')}>
      <EmptyCard icon="pulse" message={t('dashboard.noPendingPulses')} />
    </Section>
  );
}
