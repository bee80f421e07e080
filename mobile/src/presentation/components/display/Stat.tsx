import type { ReactNode } from 'react';
import { brandColors } from '@presentation/theme';
import { Column } from '../layout/Stack';
import { Text } from './Text';

interface StatProps {
  value: string;
  label: string;
  isOnHero?: boolean;
}

/** A figure above its label. Several share a `Row`. */
export function Stat({ value, label, isOnHero }: StatProps): ReactNode {
  return (
    <Column accessible fill>
      <Text
        variant={isOnHero ? 'title' : 'headline'}
        color={isOnHero ? brandColors.onHero : undefined}
        maxFontSizeMultiplier={1.3}
      >
        {value}
      </Text>
      <Text variant="secondary" color={isOnHero ? brandColors.onHeroSecondary : undefined}>
        {label}
      </Text>
    </Column>
  );
}
