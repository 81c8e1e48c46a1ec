import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../theme/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the free space of the parent, and lets long text shrink or wrap. */
  fill?: boolean;
  wrap?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({
  gap,
  fill,
  wrap,
  align,
  justify,
  style,
  ...props
}: StackProps) {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, style]} />;
}

const horizontal: ViewStyle = { flexDirection: 'row' };

export function Row({
  gap = 'sm',
  align = 'center',
  style,
  ...props
}: StackProps) {
  return (
    <Column {...props} gap={gap} align={align} style={[horizontal, style]} />
  );
}
