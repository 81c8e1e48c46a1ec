import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { selectSnapshot } from '../../store/selectors';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** Leads to the approvals list while any are waiting. */
export function ApprovalPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(
    state => selectSnapshot(state)?.pendingApprovalCount,
  );
  if (!count) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        stripe="warning"
        leading={
          <Icon name="clipboard-check-outline" size="lg" color="warning" />
        }
        title={t('approvals.prompt', { count })}
        subtitle={t('approvals.promptHint')}
        onPress={() => navigation.navigate('Approvals')}
      />
    </ListCard>
  );
}
