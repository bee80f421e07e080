import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type Spacing } from '@presentation/theme';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  paddingX?: Spacing;
  paddingY?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

export function Column({
  gap = 'none',
  padding = 'none',
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  fill,
  style,
  ...props
}: StackProps): ReactNode {
  const layout: ViewStyle = {
    gap: spacing[gap],
    paddingHorizontal: spacing[paddingX],
    paddingVertical: spacing[paddingY],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

/** Centers its children vertically, unless `align` differs. */
export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  const direction: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align="center" {...props} style={[direction, style]} />;
}
