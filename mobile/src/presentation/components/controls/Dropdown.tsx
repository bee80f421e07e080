import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { Dropdown as ElementDropdown } from 'react-native-element-dropdown';
import {
  createThemedStyles,
  radius,
  shadows,
  sizes,
  spacing,
  typography,
  useTheme,
} from '@presentation/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import type { ChoiceProps } from './choice';
import { useInputStyles } from './Input';

interface DropdownProps<Value extends string> extends ChoiceProps<Value> {
  /** The placeholder, and the name that screen readers announce before the value. */
  label: string;
  variant?: 'input' | 'pill';
  isInvalid?: boolean;
}

export function Dropdown<Value extends string>({
  choices,
  value,
  onChange,
  label,
  variant = 'input',
  isInvalid,
}: DropdownProps<Value>): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors, hues } = useTheme();
  const selectedLabel = choices.find(choice => choice.value === value)?.label;

  return (
    <ElementDropdown
      // The library mutates its items.
      data={choices.map(choice => ({ ...choice }))}
      labelField="label"
      valueField="value"
      value={value}
      onChange={choice => onChange(choice.value)}
      placeholder={label}
      accessibilityLabel={selectedLabel ? `${label}: ${selectedLabel}` : label}
      autoScroll={false}
      style={[styles[variant], isInvalid && inputStyles.invalid]}
      containerStyle={styles.menu}
      placeholderStyle={styles.placeholder}
      selectedTextStyle={variant === 'pill' ? styles.pillText : styles.inputText}
      selectedTextProps={{ numberOfLines: 1 }}
      activeColor={hues.indigo.container}
      renderRightIcon={() => <Icon name="chevron-down" />}
      renderItem={(choice, isSelected) => (
        <Row gap="sm" paddingX="lg" paddingY="md">
          <Text fill color={colors.text}>
            {choice.label}
          </Text>
          {isSelected && <Icon name="check" size={18} color={colors.primary} />}
        </Row>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const box = { borderWidth: 1, backgroundColor: colors.surface };
  return {
    input: {
      ...box,
      height: sizes.input,
      paddingHorizontal: spacing.md,
      borderRadius: radius.tile,
      borderColor: colors.inputBorder,
    },
    pill: {
      ...box,
      width: 196,
      height: sizes.touchTarget,
      paddingLeft: spacing.lg,
      paddingRight: spacing.md,
      borderRadius: radius.pill,
      borderColor: colors.border,
    },
    menu: {
      ...box,
      // The library adds Android's status bar height, which edge-to-edge coordinates already include.
      top: -(StatusBar.currentHeight ?? 0),
      overflow: 'hidden',
      borderRadius: radius.button,
      borderColor: colors.border,
      boxShadow: shadows.floating,
    },
    placeholder: { ...typography.body, color: colors.textSecondary },
    inputText: { ...typography.body, color: colors.text },
    pillText: { ...typography.labelStrong, color: colors.text },
  };
});
