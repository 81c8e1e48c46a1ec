import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { formatDate } from '../../i18n/formatDates';
import { useAppSelector } from '../../store/hooks';
import { selectMembershipId } from '../../store/selectors';
import { sizes, spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';
import { toCalendarDate } from '../../utils/dates';
import type { AgendaItemView } from '../../utils/meetings';
import { getFirstName } from '../../utils/people';
import { Icon } from '../ui/Icon';
import { touchTargetStyle } from '../ui/IconButton';
import { MetaLine } from '../ui/MetaLine';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface AgendaRowProps {
  item: AgendaItemView;
  onToggle(): void;
  onPress(): void;
}

export function AgendaRow({ item, onToggle, onPress }: AgendaRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAuthor = useAppSelector(selectMembershipId) === item.author.id;
  const origin = item.carriedOverFrom;
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={item.discussed}
        aria-label={item.text}
        onPress={onToggle}
        style={touchTargetStyle}
      >
        <Icon
          size="lg"
          name={item.discussed ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={item.discussed ? 'primary' : 'textMuted'}
        />
      </Touchable>
      <Touchable
        accessibilityHint={t('agenda.itemHint')}
        onPress={onPress}
        style={styles.content}
      >
        <Text variant="rowTitle">{item.text}</Text>
        <MetaLine
          items={[
            isAuthor ? t('common.you') : getFirstName(item.author.displayName),
            origin &&
              t('agenda.carriedOverFrom', {
                date: formatDate(toCalendarDate(origin.startsAt)),
              }),
            item.isUnsent && {
              icon: 'cloud-upload-outline',
              text: t('sync.waiting'),
            },
          ]}
        />
      </Touchable>
      <Sortable.Handle>
        {/* Screen readers reorder with Move up and Move down in the item's menu. */}
        <View aria-hidden testID="drag-handle" style={touchTargetStyle}>
          <Icon name="drag-horizontal-variant" />
        </View>
      </Sortable.Handle>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.card,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  content: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
}));
