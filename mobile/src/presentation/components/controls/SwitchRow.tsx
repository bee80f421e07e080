import type { ReactNode } from 'react';
import { Pressable, Switch } from 'react-native';
import { brandColors, useTheme } from '@presentation/theme';
import { Card } from '../display/Card';
import { Text } from '../display/Text';
import { Column, Row } from '../layout/Stack';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, isDisabled }: SwitchRowProps): ReactNode {
  const { hues } = useTheme();
  return (
    // The switch alone is lower than a touch target. Screen readers use the switch itself.
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <Card>
        <Row gap="md">
          <Column fill>
            <Text variant="bodyStrong">{label}</Text>
            {hint ? <Text variant="secondary">{hint}</Text> : null}
          </Column>
          <Switch
            accessibilityLabel={label}
            value={value}
            onValueChange={onChange}
            disabled={isDisabled}
            trackColor={{ true: hues.indigo.solid, false: hues.gray.solid }}
            thumbColor={brandColors.onHero}
          />
        </Row>
      </Card>
    </Pressable>
  );
}
