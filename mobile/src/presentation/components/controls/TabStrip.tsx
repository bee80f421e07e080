import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing, useTheme, type Hue } from '@presentation/theme';
import { Icon } from '../display/Icon';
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
  const { container, solid, text } = useTheme().hues[hue];
  const { width: windowWidth } = useWindowDimensions();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [centerByValue, setCenterByValue] = useState<Record<string, number>>({});
  const selectedCenter = centerByValue[value ?? ''] ?? 0;
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasMoreTabs = contentWidth - scrollOffset - windowWidth > spacing.lg;

  useEffect(() => {
    scrollView.current?.scrollTo({
      x: Math.max(0, selectedCenter - windowWidth / 2),
      animated: false,
    });
  }, [selectedCenter, windowWidth]);

  return (
    <View>
      <ScrollView
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        scrollEventThrottle={16}
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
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
      {/* A tab can end exactly at the screen's edge, which would hide that more follow. */}
      {hasMoreTabs && (
        <Row style={[styles.overflowHint, { backgroundColor: container }]}>
          <Icon name="chevron-right" size={18} color={text} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overflowHint: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 14 },
  underline: { position: 'absolute', right: 0, bottom: 0, left: 0, height: 3, borderRadius: 2 },
});
