import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatLongDate } from '../../i18n/formatDates';
import { selectNow } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectSnapshot, selectToday } from '../../store/selectors';
import { selectMembership } from '../../store/sessionSlice';
import { fontScales, sizes, spacing } from '../../theme/theme';
import { getFirstName } from '../../utils/people';
import { InboxButton } from '../notifications/InboxButton';
import { OrganizationSheet } from '../OrganizationSheet';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { touchTargetStyle } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function getDayPeriod(timestamp: number) {
  const hour = new Date(timestamp).getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function DashboardHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const today = useAppSelector(selectToday);
  const dayPeriod = useAppSelector(state => getDayPeriod(selectNow(state)));
  const orgName = useAppSelector(state => selectMembership(state)?.orgName);
  const displayName = useAppSelector(
    state =>
      (selectSnapshot(state)?.member ?? state.session.user)?.displayName ?? '',
  );

  return (
    <Row gap="xs" style={styles.header}>
      <Touchable
        aria-label={t('organizations.switchFrom', { name: orgName })}
        onPress={() => setIsSwitcherOpen(true)}
        style={styles.switcher}
      >
        <Row gap="xxs">
          <Text
            variant="meta"
            maxFontSizeMultiplier={fontScales.maxCompact}
            numberOfLines={1}
            style={styles.orgName}
          >
            {orgName}
          </Text>
          <Icon name="chevron-down" size="sm" />
          <Text
            variant="meta"
            maxFontSizeMultiplier={fontScales.maxCompact}
          >{` · ${formatLongDate(today)}`}</Text>
        </Row>
        <Text
          variant="pageTitle"
          maxFontSizeMultiplier={fontScales.maxCompact}
          numberOfLines={2}
        >
          {t(`dashboard.greeting.${dayPeriod}`, {
            name: getFirstName(displayName),
          })}
        </Text>
      </Touchable>
      <InboxButton />
      <Touchable
        aria-label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
        style={touchTargetStyle}
      >
        <Avatar name={displayName} />
      </Touchable>
      {isSwitcherOpen && (
        <OrganizationSheet onClose={() => setIsSwitcherOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  switcher: { flex: 1, minHeight: sizes.touchTarget },
  orgName: { flexShrink: 1 },
});
