import { Switch } from 'react-native';

import { themes } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Column } from './Stack';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

const passThrough = { pointerEvents: 'none' } as const;

/** The whole row is the control, so the switch itself is only its picture. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const { tones } = useTheme();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Column aria-hidden style={passThrough}>
          <Switch
            value={value}
            trackColor={{
              true: tones.primary.solid,
              false: tones.neutral.solid,
            }}
            thumbColor={themes.light.colors.page}
          />
        </Column>
      }
    />
  );
}
