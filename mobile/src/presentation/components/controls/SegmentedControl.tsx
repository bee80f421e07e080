import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, shadows, sizes, spacing, useTheme } from '@presentation/theme';
import { Text } from '../display/Text';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  choices,
  value,
  onChange,
  label,
}: ChoiceProps<Value> & { label?: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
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
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? colors.text : colors.textSecondary}
                align="center"
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.tile, backgroundColor: colors.muted },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: 10,
  },
  selected: { backgroundColor: colors.raisedSurface, boxShadow: shadows.raised },
  label: { fontSize: 14 },
}));
