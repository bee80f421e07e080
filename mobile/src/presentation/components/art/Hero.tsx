import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';
import type { RectProps } from 'react-native-svg';
import { brandColors } from '@presentation/theme';
import { Column, type StackProps } from '../layout/Stack';

export type Motif = keyof typeof brandColors.gradients;

const TILE_SIZE = 44;

const tilePathByMotif: Record<Motif, string> = {
  // A circle, crossed by the quarter circles of its four diagonal neighbours, and a center dot.
  kawung:
    'M0 22a22 22 0 1 0 44 0a22 22 0 1 0-44 0M22 0A22 22 0 0 1 0 22A22 22 0 0 1 22 44A22 22 0 0 1 44 22A22 22 0 0 1 22 0M21 22a1 1 0 1 0 2 0a1 1 0 1 0-2 0',
  // Nested triangles on a base line.
  tumpal: 'M0 44L22 0L44 44M11 44L22 22L33 44M0 43.5H44M21 36a1 1 0 1 0 2 0a1 1 0 1 0-2 0',
  // Nested diamonds.
  ikat: 'M22 0L44 22L22 44L0 22ZM22 10L34 22L22 34L10 22ZM22 19L25 22L22 25L19 22Z',
};

/** A `Column` on a gradient under a batik line motif that fades toward the lower left. */
export function Hero({
  motif = 'kawung',
  style,
  children,
  ...props
}: StackProps & { motif?: Motif }): ReactNode {
  const id = useId();
  // Android resolves a shape's percentages once, so a hero that resizes needs measured values.
  const [size, setSize] = useState<Pick<RectProps, 'width' | 'height'>>({
    width: '100%',
    height: '100%',
  });
  const { from, to } = brandColors.gradients[motif];
  return (
    <Column {...props} style={[{ overflow: 'hidden', backgroundColor: from }, style]}>
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={`${id}motif`}
              patternUnits="userSpaceOnUse"
              width={TILE_SIZE}
              height={TILE_SIZE}
            >
              <Path
                d={tilePathByMotif[motif]}
                fill="none"
                stroke={brandColors.onHero}
                strokeOpacity={0.3}
              />
            </Pattern>
            <LinearGradient id={`${id}fade`} x1="0" y1="1" x2="1" y2="0">
              <Stop offset={0} stopColor={from} stopOpacity={1} />
              <Stop offset={0.5} stopColor={from} stopOpacity={0.6} />
              <Stop offset={1} stopColor={from} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect {...size} fill={to} />
          <Rect {...size} fill={`url(#${id}motif)`} />
          <Rect {...size} fill={`url(#${id}fade)`} />
        </Svg>
      </View>
      {children}
    </Column>
  );
}
