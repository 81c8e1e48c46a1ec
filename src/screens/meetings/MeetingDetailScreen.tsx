import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { isNotFound } from '../../api/errors';
import { AgendaSection } from '../../components/meetings/AgendaSection';
import { CallActions } from '../../components/meetings/CallActions';
import { MeetingHeading } from '../../components/meetings/MeetingHeading';
import { MeetingMenu } from '../../components/meetings/MeetingMenu';
import { NotesSections } from '../../components/meetings/NotesSections';
import { NotetakerStatus } from '../../components/meetings/NotetakerStatus';
import { PrepSection } from '../../components/meetings/PrepSection';
import { Notice } from '../../components/ui/Notice';
import { QueryState } from '../../components/ui/QueryState';
import { contentStyles, Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { RejectedChangesBanner } from '../../components/ui/SyncBanners';
import { useMeeting } from '../../hooks/useMeeting';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ScreenProps } from '../../navigation/routes';
import { selectNow } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { isUpcoming, type MeetingView } from '../../utils/meetings';

export function MeetingDetailScreen({ route }: ScreenProps<'MeetingDetail'>) {
  const { t } = useTranslation();
  const { meeting, query } = useMeeting(route.params.meetingId);
  const now = useAppSelector(selectNow);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const refreshControl = useRefreshControl();
  const canChange =
    meeting?.permissions.canChange &&
    isUpcoming(meeting, now) &&
    !isNotFound(query.error);

  /** Preparation leads until the call is over; then the notes do. */
  function renderMeeting(loadedMeeting: MeetingView) {
    const isPreparing =
      isUpcoming(loadedMeeting, now) && !loadedMeeting.generatedNotes;
    return (
      <>
        <MeetingHeading meeting={loadedMeeting} />
        {loadedMeeting.cancelledAt && (
          <Notice
            tone="neutral"
            icon="calendar-remove-outline"
            message={t('meetings.cancelledNotice')}
          />
        )}
        {canChange && <CallActions meeting={loadedMeeting} />}
        <NotetakerStatus meeting={loadedMeeting} />
        {isPreparing ? (
          <PrepSection meetingId={loadedMeeting.id} />
        ) : (
          <NotesSections meeting={loadedMeeting} />
        )}
        <AgendaSection meeting={loadedMeeting} scrollRef={scrollRef} />
        {isPreparing && <NotesSections meeting={loadedMeeting} />}
      </>
    );
  }

  return (
    <Screen
      header={
        <>
          <RejectedChangesBanner />
          <ScreenHeader title={t('meetings.detailTitle')}>
            {canChange && <MeetingMenu meeting={meeting} />}
          </ScreenHeader>
        </>
      }
    >
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[contentStyles.page, contentStyles.blocks]}
      >
        <QueryState
          query={query}
          data={meeting}
          errorTitle={t('meetings.loadOneFailed')}
          skeleton={<Skeleton hasTitle />}
        >
          {renderMeeting}
        </QueryState>
      </Animated.ScrollView>
    </Screen>
  );
}
