import { getLetterGrade } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column, Text } from '@presentation/components';
import { useTheme, type Hue } from '@presentation/theme';

const SIZE = 96;
const STROKE_WIDTH = 9;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** The letter grade inside an arc as long as the final score. */
export function GradeRing({ finalScore, hue }: { finalScore: number; hue: Hue }): ReactNode {
  const { container, solid, text } = useTheme().hues[hue];
  return (
    <Column align="center" justify="center" style={styles.frame}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.arc]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={container} />
          <Circle
            {...RING}
            stroke={solid}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * finalScore) / 100, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text variant="display" color={text} maxFontSizeMultiplier={1.3}>
        {getLetterGrade(finalScore)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE },
  // An SVG circle starts at its right. The arc starts at the top.
  arc: { transform: [{ rotate: '-90deg' }] },
});
