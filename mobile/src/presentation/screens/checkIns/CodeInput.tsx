import { CHECK_IN_CODE_LENGTH } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, Input } from '@presentation/components';
import { fonts, spacing } from '@presentation/theme';

interface CodeInputProps {
  code: string;
  errorMessage: string | undefined;
  onChange(code: string): void;
}

export function CodeInput({ code, errorMessage, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const label = t('checkIns.self.codeLabel');
  return (
    <Field label={label} hint={t('checkIns.self.scanHint')} errorMessage={errorMessage}>
      <Input
        autoFocus
        label={label}
        value={code}
        // maxLength would cut off a pasted "123 456" before its space is removed.
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CHECK_IN_CODE_LENGTH))}
        placeholder={'–'.repeat(CHECK_IN_CODE_LENGTH)}
        keyboardType="number-pad"
        autoComplete="off"
        isInvalid={errorMessage !== undefined}
        style={styles.digits}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  digits: {
    minHeight: 72,
    fontFamily: fonts.bold,
    fontSize: 32,
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
});
