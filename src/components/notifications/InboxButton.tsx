import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectSnapshot } from '../../store/selectors';
import { iconSizes, radii, spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { touchTargetStyle } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_SHOWN_COUNT = 99;

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const count = useAppSelector(
    state => selectSnapshot(state)?.unreadNotificationCount ?? 0,
  );
  return (
    <Touchable
      aria-label={
        count > 0 ? t('inbox.titleWithUnread', { count }) : t('inbox.title')
      }
      onPress={() => navigation.navigate('Inbox')}
      style={touchTargetStyle}
    >
      <Icon name="bell-outline" size="lg" color="text" />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="tab" color="onSolid" centered allowFontScaling={false}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  count: {
    position: 'absolute',
    top: spacing.xxs,
    right: 0,
    minWidth: iconSizes.md,
    height: iconSizes.md,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    borderWidth: spacing.xxs,
    borderColor: colors.page,
    backgroundColor: tones.danger.solid,
  },
}));
