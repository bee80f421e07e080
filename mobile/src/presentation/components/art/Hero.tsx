import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';
import type { RectProps } from 'react-native-svg';
import { brandColors } from '@presentation/theme';
import { Column, type StackProps } from '../layout/Stack';

export type Motif = keyof typeof brandColors.gradients;

const TILE_SIZE = 56;

function drawDot(x: number, y: number): string {
  return `M${x - 1} ${y}a1 1 0 1 0 2 0a1 1 0 1 0-2 0h2`;
}

/** A diagonal ellipse around (`x`, `y`). A `slope` of 1 descends to the right. */
function drawPetal(x: number, y: number, slope: 1 | -1): string {
  const arc = `a17.6 8.6 ${45 * slope} 0 0`;
  return `M${x - 12.5} ${y - 12.5 * slope}${arc} 25 ${25 * slope}${arc} -25 ${-25 * slope}`;
}

const tilePathByMotif: Record<Motif, string> = {
  // Four petals around the center, with a dot between each two.
  kawung: [
    drawPetal(14, 14, 1),
    drawPetal(42, 14, -1),
    drawPetal(14, 42, -1),
    drawPetal(42, 42, 1),
    drawDot(28, 0),
    drawDot(0, 28),
    drawDot(56, 28),
    drawDot(28, 56),
  ].join(''),
  // Nested triangles on a base line.
  tumpal: `M0 56L28 0L56 56M14 56L28 28L42 56M0 55.25H56${drawDot(28, 46)}`,
  // Nested diamonds.
  ikat: 'M28 0L56 28L28 56L0 28ZM28 13L43 28L28 43L13 28ZM28 24L32 28L28 32L24 28Z',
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
                strokeOpacity={0.25}
                strokeWidth={1.5}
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
