import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';

export function NoPairs() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="account-multiple-outline"
      title={t('meetings.noPairs')}
      message={t('meetings.noPairsHint')}
    />
  );
}
