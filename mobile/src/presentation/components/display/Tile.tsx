import type { ReactNode } from 'react';
import { useFormatter } from '@hooks/useFormatter';
import { radius, useTheme, type Hue } from '@presentation/theme';
import { Column } from '../layout/Stack';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TileProps {
  hue?: Hue;
  size?: number;
}

/** A rounded square in a hue's container color. */
export function Tile({
  hue = 'indigo',
  size = 40,
  children,
}: TileProps & { children: ReactNode }): ReactNode {
  const backgroundColor = useTheme().hues[hue].container;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.tile, backgroundColor }}
    >
      {children}
    </Column>
  );
}

export function IconTile({
  icon,
  hue = 'indigo',
  size = 40,
}: TileProps & { icon: IconName }): ReactNode {
  const { text } = useTheme().hues[hue];
  return (
    <Tile hue={hue} size={size}>
      <Icon name={icon} size={size / 2} color={text} />
    </Tile>
  );
}

/** `date` is a `YYYY-MM-DD` date or a timestamp. */
export function DateTile({ date, hue = 'indigo' }: { date: string; hue?: Hue }): ReactNode {
  const { text } = useTheme().hues[hue];
  const { formatDate } = useFormatter();
  return (
    <Tile hue={hue} size={48}>
      <Text variant="tab" color={text} maxFontSizeMultiplier={1}>
        {formatDate(date, 'monthAbbreviation').toUpperCase()}
      </Text>
      <Text variant="title" color={text} maxFontSizeMultiplier={1} style={{ lineHeight: 24 }}>
        {formatDate(date, 'day')}
      </Text>
    </Tile>
  );
}
