import { truncate } from 'lodash-es';
import { useTranslation } from 'react-i18next';

import type { AgendaItemRead, MeetingRead } from '../../api/generated';
import { useAppDispatch } from '../../store/hooks';
import { deleteAgendaItem, moveAgendaItem } from '../../usecases/agenda';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { MenuSheet } from '../ui/MenuSheet';
import { AgendaTextSheet } from './AgendaTextSheet';
import { TemplateSheet } from './TemplateSheet';

/** `item` is held by value, so that the other member's change to it is detected as a conflict. */
export type AgendaSheet =
  | { name: 'add' }
  | { name: 'templates' }
  | { name: 'menu' | 'edit' | 'delete'; item: AgendaItemRead };

interface AgendaSheetsProps {
  meeting: MeetingRead;
  sheet: AgendaSheet;
  onChange(sheet: AgendaSheet | undefined): void;
}

export function AgendaSheets({ meeting, sheet, onChange }: AgendaSheetsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeSheet = () => onChange(undefined);

  if (sheet.name === 'add') {
    return <AgendaTextSheet meeting={meeting} onClose={closeSheet} />;
  }
  if (sheet.name === 'templates') {
    return <TemplateSheet meeting={meeting} onClose={closeSheet} />;
  }
  const { item } = sheet;
  const text = truncate(item.text, { length: 80 });
  if (sheet.name === 'edit') {
    return (
      <AgendaTextSheet meeting={meeting} item={item} onClose={closeSheet} />
    );
  }
  if (sheet.name === 'delete') {
    return (
      <ConfirmSheet
        title={t('agenda.deleteTitle')}
        message={t('agenda.deleteMessage', { text })}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          dispatch(deleteAgendaItem(meeting, item));
          closeSheet();
        }}
        onClose={closeSheet}
      />
    );
  }
  const index = meeting.agenda.findIndex(({ id }) => id === item.id);
  const moveItem = (offset: number) =>
    dispatch(moveAgendaItem(meeting, item, index + offset));
  return (
    <MenuSheet
      title={text}
      onClose={closeSheet}
      items={[
        {
          icon: 'pencil-outline',
          label: t('agenda.edit'),
          onPress: () => onChange({ name: 'edit', item }),
        },
        index > 0 && {
          icon: 'arrow-up',
          label: t('agenda.moveUp'),
          onPress: () => moveItem(-1),
        },
        index < meeting.agenda.length - 1 && {
          icon: 'arrow-down',
          label: t('agenda.moveDown'),
          onPress: () => moveItem(1),
        },
        {
          icon: 'trash-can-outline',
          label: t('agenda.delete'),
          isDestructive: true,
          onPress: () => onChange({ name: 'delete', item }),
        },
      ]}
    />
  );
}
