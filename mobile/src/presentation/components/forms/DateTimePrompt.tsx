import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@hooks/useLanguage';
import { useServices } from '@hooks/useServices';
import { useTheme } from '@presentation/theme';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';

interface DateTimePromptProps {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, in campus time. */
  initialValue: string;
  confirmLabel?: string;
  onConfirm(value: string): void;
  onClose(): void;
}

/** Asks for one date or time with the phone's own picker, for as long as it is mounted. */
export function DateTimePrompt({
  title,
  mode,
  initialValue,
  confirmLabel,
  onConfirm,
  onClose,
}: DateTimePromptProps): ReactNode {
  const { t } = useTranslation();
  const { presentation, Component: Picker } = useServices().device.dateTimePicker;
  const { isDark } = useTheme();
  const locale = useLanguage();
  const [value, setValue] = useState(initialValue);
  const pickerProps = {
    mode,
    value,
    locale,
    isDark,
    accessibilityLabel: title,
    onDismiss: onClose,
  };

  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={onConfirm} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <Picker {...pickerProps} onChange={setValue} />
      <Button label={confirmLabel ?? t('common.actions.done')} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}
