import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectRejectedCount } from '../../store/selectors';
import { fontScales, sizes, spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) {
    return null;
  }
  return (
    <Row role="alert" style={[styles.banner, styles.offline]}>
      <Icon name="cloud-off-outline" size="sm" color="warning" />
      <Text
        variant="label"
        maxFontSizeMultiplier={fontScales.maxCompact}
        color="warning"
        style={styles.text}
      >
        {t('sync.offlineBanner')}
      </Text>
    </Row>
  );
}

export function RejectedChangesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const count = useAppSelector(selectRejectedCount);
  if (count === 0) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('UnsentChanges')}
      style={[styles.banner, styles.rejected]}
    >
      <Icon name="alert-circle-outline" size="sm" color="danger" />
      <Text
        variant="label"
        maxFontSizeMultiplier={fontScales.maxCompact}
        color="danger"
        style={styles.text}
      >
        {t('sync.rejectedBanner', { count })}
      </Text>
      <Icon name="chevron-right" color="danger" />
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  offline: { backgroundColor: tones.warning.tint },
  rejected: {
    minHeight: sizes.touchTarget,
    backgroundColor: tones.danger.tint,
  },
  text: { flexShrink: 1 },
}));
