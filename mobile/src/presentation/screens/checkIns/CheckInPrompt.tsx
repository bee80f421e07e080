import type { ReactNode } from 'react';
import { Column, Hero, Icon, Row, Text, type IconName } from '@presentation/components';
import { brandColors, radius } from '@presentation/theme';

interface CheckInPromptProps {
  title: string;
  hint: string;
  trailingIcon?: IconName;
}

export function CheckInPrompt({ title, hint, trailingIcon }: CheckInPromptProps): ReactNode {
  return (
    <Hero padding="lg" style={{ borderRadius: radius.card }}>
      <Row gap="md">
        <Icon name="qrcode-scan" size={32} color={brandColors.accent} />
        <Column fill>
          <Text variant="heading" color={brandColors.onHero}>
            {title}
          </Text>
          <Text variant="secondary" color={brandColors.onHeroSecondary}>
            {hint}
          </Text>
        </Column>
        {trailingIcon && <Icon name={trailingIcon} color={brandColors.onHero} />}
      </Row>
    </Hero>
  );
}
