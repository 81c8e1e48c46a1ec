import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Snapshot } from '../api/generated';
import { useSnapshot } from '../hooks/useSnapshot';
import { QueryState } from './ui/QueryState';
import { Screen, ScreenScroll } from './ui/Screen';
import { ScreenHeader } from './ui/ScreenHeader';

interface SnapshotGateProps {
  title: string;
  children(snapshot: Snapshot): ReactNode;
}

/** Stands in for a form screen until the snapshot, which holds its choices, has loaded. */
export function SnapshotGate({ title, children }: SnapshotGateProps) {
  const { t } = useTranslation();
  const query = useSnapshot();
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScreenScroll>
        <QueryState
          query={query}
          data={undefined}
          errorTitle={t('states.formLoadFailed')}
        />
      </ScreenScroll>
    </Screen>
  );
}
