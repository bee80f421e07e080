export interface Choice<Value extends string> {
  value: Value;
  label: string;
}

/** The props of every control that selects one of several values. */
export interface ChoiceProps<Value extends string> {
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}
