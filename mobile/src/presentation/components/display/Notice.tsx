import type { ReactNode } from 'react';
import { useScreenReaderAnnouncement } from '@hooks/useScreenReaderAnnouncement';
import { radius, sizes, useTheme, type Hue } from '@presentation/theme';
import { Button } from '../controls/Button';
import { Column, Row } from '../layout/Stack';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const appearanceByTone = {
  info: { hue: 'sky', icon: 'information-outline' },
  success: { hue: 'green', icon: 'check-circle-outline' },
  warning: { hue: 'amber', icon: 'alert-outline' },
  error: { hue: 'rose', icon: 'alert-circle-outline' },
  neutral: { hue: 'gray', icon: 'information-outline' },
} satisfies Record<string, { hue: Hue; icon: IconName }>;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof appearanceByTone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps): ReactNode {
  const appearance = appearanceByTone[tone];
  const { container, text } = useTheme().hues[appearance.hue];
  useScreenReaderAnnouncement(tone === 'error' ? message : undefined);
  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      gap="sm"
      paddingX="md"
      style={{
        minHeight: sizes.touchTarget,
        borderRadius: radius.tile,
        backgroundColor: container,
      }}
    >
      <Icon name={icon ?? appearance.icon} size={18} color={text} />
      <Column fill paddingY="md">
        {title ? (
          <Text variant="labelStrong" color={text}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={text}>
          {message}
        </Text>
      </Column>
      {action && <Button variant="text" size="small" {...action} />}
    </Row>
  );
}
