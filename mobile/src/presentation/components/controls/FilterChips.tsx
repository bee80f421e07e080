import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '@presentation/theme';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

/** Scrolls sideways to the screen's edges, so it belongs inside the standard screen margin. */
export function FilterChips<Value extends string>({
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="radiogroup" gap="sm" paddingX="lg">
        {choices.map(choice => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selected]}>
                <Text variant="label" color={isSelected ? colors.onPrimary : undefined}>
                  {choice.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
