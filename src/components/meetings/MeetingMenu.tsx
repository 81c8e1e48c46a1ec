import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeetingRead } from '../../api/generated';
import { MenuButton } from '../ui/MenuButton';
import { CallLinkSheet } from './CallLinkSheet';
import { CancelMeetingSheet } from './CancelMeetingSheet';
import { MoveMeetingSheet } from './MoveMeetingSheet';

export function MeetingMenu({ meeting }: { meeting: MeetingRead }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'move' | 'link' | 'cancel'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      <MenuButton
        title={t('meetings.withPartner', {
          name: meeting.partner.displayName,
        })}
        items={[
          {
            icon: 'calendar-arrow-right',
            label: t('meetings.move'),
            onPress: () => setOpenSheet('move'),
          },
          {
            icon: 'link-variant',
            label: meeting.callUrl
              ? t('meetings.changeLink')
              : t('meetings.addLink'),
            onPress: () => setOpenSheet('link'),
          },
          {
            icon: 'calendar-remove-outline',
            label: t('meetings.cancel'),
            isDestructive: true,
            onPress: () => setOpenSheet('cancel'),
          },
        ]}
      />
      {openSheet === 'move' && (
        <MoveMeetingSheet meeting={meeting} onClose={closeSheet} />
      )}
      {openSheet === 'link' && (
        <CallLinkSheet meeting={meeting} onClose={closeSheet} />
      )}
      {openSheet === 'cancel' && (
        <CancelMeetingSheet meeting={meeting} onClose={closeSheet} />
      )}
    </>
  );
}
