import type { TranscriptTerm } from '@sivitas/contract';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { abbreviateTermName } from '@core/names';
import { useFormatter } from '@hooks/useFormatter';
import { Column, Row, Text } from '@presentation/components';
import { spacing, useTheme } from '@presentation/theme';

const MAX_IPS = 4;
const PLOT_HEIGHT = 104;
const VALUE_LABEL_HEIGHT = 30;
const MIN_COLUMN_WIDTH = 40;

/** The axis ends half a point under the lowest IPS, so that small differences stay visible. */
function calculatePoints(terms: TranscriptTerm[]): (TranscriptTerm & { x: string; y: number })[] {
  const axisRange = MAX_IPS - Math.min(...terms.map(({ ips }) => ips ?? 0)) + 0.5;
  return terms.map((term, index) => ({
    ...term,
    x: `${((index + 0.5) / terms.length) * 100}%`,
    y:
      VALUE_LABEL_HEIGHT +
      ((MAX_IPS - (term.ips ?? 0)) / axisRange) * (PLOT_HEIGHT - VALUE_LABEL_HEIGHT),
  }));
}

/** A line through each term's IPS. With many terms it scrolls, starting at the latest. */
export function IpsChart({ terms }: { terms: TranscriptTerm[] }): ReactNode {
  const { colors } = useTheme();
  const { formatFixedDecimal } = useFormatter();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const points = calculatePoints(terms);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
    >
      <Row align="flex-start" style={[styles.content, { width: terms.length * MIN_COLUMN_WIDTH }]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Line x1={0} x2="100%" y1={PLOT_HEIGHT} y2={PLOT_HEIGHT} stroke={colors.border} />
            {points.map(({ termId, x, y }) => (
              <Line
                key={termId}
                x1={x}
                x2={x}
                y1={y}
                y2={PLOT_HEIGHT}
                stroke={colors.inputBorder}
                strokeDasharray={[3, 4]}
              />
            ))}
            {points.map((point, index) => {
              const next = points[index + 1];
              return (
                next && (
                  <Line
                    key={point.termId}
                    x1={point.x}
                    y1={point.y}
                    x2={next.x}
                    y2={next.y}
                    stroke={colors.primary}
                    strokeWidth={3}
                  />
                )
              );
            })}
            {points.map(({ termId, x, y }) => (
              <Circle
                key={termId}
                cx={x}
                cy={y}
                r={5}
                fill={colors.surface}
                stroke={colors.primary}
                strokeWidth={3}
              />
            ))}
          </Svg>
        </View>
        {points.map(({ termId, termName, ips, y }) => (
          <Column key={termId} accessible fill>
            <View style={[styles.plot, { paddingTop: y - VALUE_LABEL_HEIGHT }]}>
              <Text variant="labelStrong" align="center" maxFontSizeMultiplier={1.3}>
                {formatFixedDecimal(ips ?? 0)}
              </Text>
            </View>
            <Text
              variant="tab"
              color={colors.textSecondary}
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1}
            >
              {abbreviateTermName(termName)}
            </Text>
          </Column>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  plot: { height: PLOT_HEIGHT + spacing.sm },
});
