import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PulseRead } from '../../api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectUnsentPulsesById } from '../../store/pulseSelectors';
import { selectMembershipId } from '../../store/selectors';
import { spacing } from '../../theme/theme';
import { ConfidenceBadge } from '../goals/ConfidenceBadge';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { describeTiming, getStatusBadge } from './pulseLabels';
import { SummaryText } from './SummaryText';

/** The summary lies outside the button, so that a screen reader reaches its links. */
export function PulseRow({ pulse: listedPulse }: { pulse: PulseRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsentPulse = useAppSelector(
    state => selectUnsentPulsesById(state)[listedPulse.id],
  );
  const pulse = unsentPulse ?? listedPulse;
  const { recipient, summary } = pulse;
  const isOwn = useAppSelector(selectMembershipId) === recipient.id;
  const badge = unsentPulse
    ? { label: t('sync.waiting'), icon: 'cloud-upload-outline' as const }
    : getStatusBadge(pulse);
  return (
    <View>
      <ListRow
        leading={<Avatar name={recipient.displayName} />}
        title={isOwn ? t('common.you') : recipient.displayName}
        subtitle={describeTiming(pulse)}
        aside={
          summary?.confidence ? (
            <ConfidenceBadge confidence={summary.confidence} />
          ) : (
            <Badge {...badge} />
          )
        }
        onPress={() =>
          navigation.navigate('PulseDetail', { requestId: pulse.id })
        }
      />
      {summary && (
        <View style={styles.summary}>
          <SummaryText summary={summary} numberOfLines={3} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
