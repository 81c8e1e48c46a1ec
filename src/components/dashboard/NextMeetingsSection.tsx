import { useTranslation } from 'react-i18next';

import { EmptyCard } from '../ui/EmptyState';
import { Section } from '../ui/Section';

export function NextMeetingsSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('dashboard.nextMeetings')}>
      <EmptyCard icon="forum-outline" message={t('dashboard.noMeetings')} />
    </Section>
  );
}
