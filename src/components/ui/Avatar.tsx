import { sumBy } from 'lodash-es';

import { avatarSizes, radii, type Tone } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { getInitials } from '../../utils/people';
import { Column } from './Stack';
import { Text } from './Text';

const TONES: Tone[] = ['primary', 'success', 'warning'];
const TEXT_VARIANTS = { sm: 'tab', md: 'label', lg: 'header' } as const;

export function Avatar({
  name,
  size = 'md',
}: {
  name: string;
  size?: keyof typeof avatarSizes;
}) {
  const { tones } = useTheme();
  const tone =
    TONES[sumBy([...name], letter => letter.charCodeAt(0)) % TONES.length]!;
  const circle = {
    width: avatarSizes[size],
    height: avatarSizes[size],
    borderRadius: radii.round,
    backgroundColor: tones[tone].tint,
  };
  return (
    <Column aria-hidden align="center" justify="center" style={circle}>
      <Text variant={TEXT_VARIANTS[size]} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Column>
  );
}
