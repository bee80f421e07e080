import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useScreenReaderAnnouncement } from '@hooks/useScreenReaderAnnouncement';
import { spacing, useTheme } from '@presentation/theme';
import { Touchable } from '../controls/Touchable';
import { useInputStyles } from '../controls/Input';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Column } from '../layout/Stack';

interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Shares the width of a `Row`. */
  fill?: boolean;
}

/** The props of every field that is bound to a react-hook-form value. */
export interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'errorMessage'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A control between its label and its hint or error. */
export function Field({
  label,
  hint,
  errorMessage,
  fill,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  useScreenReaderAnnouncement(errorMessage && `${label}: ${errorMessage}`);
  return (
    <Column fill={fill} style={{ gap: 6 }}>
      <Text variant="label">{label}</Text>
      {children}
      {errorMessage ? (
        <Text role="alert" variant="secondary" color={colors.danger}>
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? <Text variant="secondary">{hint}</Text> : null}
    </Column>
  );
}

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  valueText: string | undefined;
  placeholder: string;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerField({
  icon,
  valueText,
  placeholder,
  onPress,
  ...field
}: PickerFieldProps): ReactNode {
  const styles = useInputStyles();
  const { colors } = useTheme();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${valueText ?? placeholder}`}
        onPress={onPress}
        style={[styles.box, Boolean(field.errorMessage) && styles.invalid]}
      >
        <Icon name={icon} />
        <Text
          fill
          numberOfLines={2}
          style={{ paddingVertical: spacing.sm }}
          color={valueText ? colors.text : colors.textSecondary}
        >
          {valueText ?? placeholder}
        </Text>
      </Touchable>
    </Field>
  );
}
