import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '@presentation/theme';
import { Icon, type IconName } from '../display/Icon';

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<InputHandle>;
}

/** The bare text box. Forms use `FormTextField`, which adds the visible label and the error. */
export function Input({
  label,
  icon,
  trailing,
  isInvalid,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const styles = useInputStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        isFocused && !isInvalid && styles.focused,
        isInvalid && styles.invalid,
        boxStyle,
      ]}
    >
      {icon && <Icon name={icon} color={isFocused ? colors.primary : undefined} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        {...props}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.text, props.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

// iOS misplaces the text of a single-line input that has a lineHeight.
const { lineHeight, ...singleLineText } = typography.body;

export const useInputStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  text: {
    ...singleLineText,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 0,
    color: colors.text,
  },
  multiline: {
    lineHeight,
    minHeight: 120,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
}));
