import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OrganizationSheet } from '../../components/OrganizationSheet';
import { AccountSection } from '../../components/settings/AccountSection';
import { MeetingSettingsSection } from '../../components/settings/MeetingSettingsSection';
import { NotificationSection } from '../../components/settings/NotificationSection';
import { Avatar } from '../../components/ui/Avatar';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { appearanceChanged, APPEARANCES } from '../../store/preferencesSlice';
import { selectOrganizationWrites } from '../../store/selectors';
import { selectMembership } from '../../store/sessionSlice';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { appVersion } = useServices();
  const user = useAppSelector(state => state.session.user);
  const membership = useAppSelector(selectMembership);
  const appearance = useAppSelector(state => state.preferences.appearance);
  const count = useAppSelector(selectOrganizationWrites).length;
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  if (!user || !membership) {
    return null;
  }
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScreenScroll isForm>
        <ListCard>
          <ListRow
            title={user.displayName}
            subtitle={user.email}
            leading={<Avatar name={user.displayName} size="lg" />}
          />
          <ListRow
            icon="domain"
            title={membership.orgName}
            subtitle={t(`organizations.roles.${membership.role}`)}
            onPress={() => setIsSwitcherOpen(true)}
          />
          <ListRow
            icon="cloud-sync-outline"
            title={t('sync.title')}
            subtitle={
              count > 0
                ? t('sync.unsentCount', { count })
                : t('sync.emptyTitle')
            }
            onPress={() => navigation.navigate('UnsentChanges')}
          />
        </ListCard>
        <Section title={t('settings.appearance')}>
          <SegmentedControl
            values={APPEARANCES}
            selectedValue={appearance}
            getLabel={value => t(`settings.appearances.${value}`)}
            onChange={value => dispatch(appearanceChanged(value))}
          />
        </Section>
        <MeetingSettingsSection />
        <NotificationSection />
        <AccountSection />
        <Text variant="meta" centered>
          {t('settings.version', { version: appVersion })}
        </Text>
      </ScreenScroll>
      {isSwitcherOpen && (
        <OrganizationSheet onClose={() => setIsSwitcherOpen(false)} />
      )}
    </Screen>
  );
}
