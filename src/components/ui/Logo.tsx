import Svg, { Circle, Polyline } from 'react-native-svg';

import { sizes, themes } from '../../theme/theme';

const { colors, tones } = themes.light;
const POINTS = [
  [21, 42],
  [34, 54],
  [58, 27],
];

export function Logo() {
  return (
    <Svg width={sizes.logo} height={sizes.logo} viewBox="0 0 80 80">
      <Circle cx={40} cy={40} r={40} fill={tones.primary.solid} />
      <Polyline
        points={POINTS.join(' ')}
        fill="none"
        stroke={colors.onSolid}
        strokeWidth={4.5}
      />
      {POINTS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={6} fill={colors.onSolid} />
      ))}
    </Svg>
  );
}
