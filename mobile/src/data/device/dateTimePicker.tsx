import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from '@core/deviceServices';

type PickerMode = DateTimePickerProps['mode'];

// Wall-clock text passes through the picker as UTC, so the phone's timezone cannot shift it.
const PICKER_TIME_ZONE = 'UTC';

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Component: InlinePicker }
    : { presentation: 'dialog', Component: DialogPicker };

function InlinePicker({
  mode,
  value,
  locale,
  isDark,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={parsePickerValue(mode, value)}
      timeZoneName={PICKER_TIME_ZONE}
      locale={locale}
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(formatPickerValue(mode, date))}
    />
  );
}

/** The library's own Android component resets the dialog whenever a callback's identity changes. */
function DialogPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps): null {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: true,
      onValueChange: (_event, date) => handleChange(formatPickerValue(mode, date)),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value]);

  return null;
}

function parsePickerValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatPickerValue(mode: PickerMode, date: Date): string {
  const isoTimestamp = date.toISOString();
  return mode === 'date' ? isoTimestamp.slice(0, 10) : isoTimestamp.slice(11, 16);
}
