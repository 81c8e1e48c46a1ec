import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Snapshot } from '../api/generated';
import { useSnapshot } from '../hooks/useSnapshot';
import { QueryStateScreen } from './ui/QueryStateScreen';

interface SnapshotGateProps {
  title: string;
  children(snapshot: Snapshot): ReactNode;
}

/** Renders a form screen once the snapshot, which holds its choices, has loaded. */
export function SnapshotGate({ title, children }: SnapshotGateProps) {
  const { t } = useTranslation();
  const query = useSnapshot();
  if (query.data) {
    return children(query.data);
  }
  return (
    <QueryStateScreen
      title={title}
      query={query}
      errorTitle={t('states.formLoadFailed')}
    />
  );
}
