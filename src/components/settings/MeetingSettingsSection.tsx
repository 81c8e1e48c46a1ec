import { useTranslation } from 'react-i18next';

import { CalendarSettings } from '../meetings/CalendarSettings';
import { NotesLanguageSetting } from '../meetings/NotesLanguageSetting';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';

export function MeetingSettingsSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('calendar.settingsTitle')}>
      <Column gap="md">
        <CalendarSettings />
        <NotesLanguageSetting />
      </Column>
    </Section>
  );
}
