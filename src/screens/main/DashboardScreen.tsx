import { useTranslation } from 'react-i18next';

import { ApprovalPrompt } from '../../components/cascades/ApprovalPrompt';
import { DashboardHeader } from '../../components/dashboard/DashboardHeader';
import { NextMeetingsSection } from '../../components/dashboard/NextMeetingsSection';
import { OpenTasksSection } from '../../components/dashboard/OpenTasksSection';
import { PendingPulsesSection } from '../../components/dashboard/PendingPulsesSection';
import { TeamPulseSection } from '../../components/dashboard/TeamPulseSection';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useSnapshot } from '../../hooks/useSnapshot';

const SKELETON = [1, 2, 1, 3].map((rowCount, index) => (
  <Skeleton key={index} rowCount={rowCount} />
));

export function DashboardScreen() {
  const { t } = useTranslation();
  const query = useSnapshot();
  return (
    <Screen header={<DashboardHeader />}>
      <ScreenScroll>
        <QueryState
          query={query}
          data={query.data}
          errorTitle={t('dashboard.loadFailed')}
          skeleton={SKELETON}
        >
          {() => (
            <>
              <PendingPulsesSection />
              <ApprovalPrompt />
              <NextMeetingsSection />
              <TeamPulseSection />
              <OpenTasksSection />
            </>
          )}
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}
