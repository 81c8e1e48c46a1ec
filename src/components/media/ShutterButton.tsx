import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';
import { Touchable } from '../ui/Touchable';

export function ShutterButton({
  disabled,
  onPress,
}: {
  disabled: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('camera.shutter')}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.ring}
    >
      <View style={styles.disc} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    width: sizes.shutter,
    height: sizes.shutter,
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: sizes.stripe,
    borderColor: colors.text,
  },
  disc: { flex: 1, borderRadius: radii.round, backgroundColor: colors.text },
}));
