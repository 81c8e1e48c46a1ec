import { useTranslation } from 'react-i18next';

import { EmptyCard } from '../ui/EmptyState';
import { Section } from '../ui/Section';

export function TeamPulseSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('dashboard.teamPulse')}>
      <EmptyCard
        icon="account-group-outline"
        message={t('dashboard.noTeamPulse')}
      />
    </Section>
  );
}
