import type { ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { type ColorName, radii, sizes, spacing } from '../../theme/theme';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { createStyles, useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICONS_BY_MIME: [RegExp, IconName][] = [
  [/^image\//, 'file-image-outline'],
  [/pdf/, 'file-pdf-box'],
  [/excel|spreadsheet/, 'file-excel-outline'],
  [/powerpoint|presentation/, 'file-powerpoint-outline'],
  [/word/, 'file-word-outline'],
];

export function getFileIcon(mime: string): IconName {
  return (
    ICONS_BY_MIME.find(([pattern]) => pattern.test(mime))?.[1] ?? 'file-outline'
  );
}

/** Three tiles to a line, or two with large text. */
export function TileGrid({ children }: { children: ReactNode }) {
  return <View style={useStyles().grid}>{children}</View>;
}

interface TileProps {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  color?: ColorName;
  /** Covers the icon and the label. */
  imageUri?: string;
  isBusy?: boolean;
  /** An action that adds an attachment. */
  isDashed?: boolean;
  /** A strip along the bottom edge. */
  status?: ReactNode;
  onPress(): void;
}

export function Tile({
  label,
  accessibilityLabel = label,
  icon,
  color = 'primary',
  imageUri,
  isBusy,
  isDashed,
  status,
  onPress,
}: TileProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.wideCell : styles.cell}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={isBusy}
        onPress={isBusy ? undefined : () => onPress()}
        style={[styles.tile, isDashed && styles.dashed]}
      >
        <View style={styles.content}>
          {isBusy ? (
            <ActivityIndicator color={tones.primary.text} />
          ) : (
            <Icon name={icon} size="lg" color={color} />
          )}
          <Text variant="meta" centered numberOfLines={status ? 1 : 2}>
            {label}
          </Text>
          {imageUri ? (
            <Image
              source={{ uri: imageUri }}
              resizeMethod="resize"
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </View>
        {status ? <View style={styles.status}>{status}</View> : null}
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  wideCell: { width: '50%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: sizes.tile,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  dashed: { borderStyle: 'dashed', borderColor: tones.neutral.solid },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  status: {
    padding: spacing.xs,
    alignItems: 'center',
    backgroundColor: tones.neutral.tint,
  },
}));
