import { useTranslation } from 'react-i18next';

import type { ManualNotesRead } from '../../api/generated';
import { formatTimestamp } from '../../i18n/formatDates';
import { useAppSelector } from '../../store/hooks';
import { selectMembershipId } from '../../store/selectors';
import { Card } from '../ui/Card';
import { MetaLine } from '../ui/MetaLine';
import { Text } from '../ui/Text';

export function ManualNotesCard({ notes }: { notes: ManualNotesRead }) {
  const { t } = useTranslation();
  const isEditor = useAppSelector(selectMembershipId) === notes.editor.id;
  return (
    <Card>
      <MetaLine
        items={[
          {
            icon: 'pencil-outline',
            text: isEditor ? t('common.you') : notes.editor.displayName,
          },
          formatTimestamp(notes.updatedAt),
        ]}
      />
      <Text selectable>{notes.text}</Text>
    </Card>
  );
}
