import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, useTheme, type Hue } from '@presentation/theme';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

/** Underlined tabs that scroll sideways and keep the selected tab centered. */
export function TabStrip<Value extends string>({
  choices,
  value,
  onChange,
  hue,
}: ChoiceProps<Value> & { hue: Hue }): ReactNode {
  const { solid, text } = useTheme().hues[hue];
  const { width: windowWidth } = useWindowDimensions();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [centerByValue, setCenterByValue] = useState<Record<string, number>>({});
  const selectedCenter = centerByValue[value ?? ''] ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({
      x: Math.max(0, selectedCenter - windowWidth / 2),
      animated: false,
    });
  }, [selectedCenter, windowWidth]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <Row role="tablist" gap="lg" paddingX="lg">
        {choices.map(choice => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(choice.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setCenterByValue(centers => ({
                  ...centers,
                  [choice.value]: layout.x + layout.width / 2,
                }))
              }
              style={styles.tab}
            >
              <Text
                variant={isSelected ? 'labelStrong' : 'label'}
                color={text}
                style={styles.label}
              >
                {choice.label}
              </Text>
              {isSelected && <View style={[styles.underline, { backgroundColor: solid }]} />}
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 14 },
  underline: { position: 'absolute', right: 0, bottom: 0, left: 0, height: 3, borderRadius: 2 },
});
