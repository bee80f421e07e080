import type { ReactNode } from 'react';
import { IconTile } from '@presentation/components';
import { getTextHue } from '@presentation/theme';

export function GroupTile({ name }: { name: string }): ReactNode {
  return <IconTile icon="account-group-outline" hue={getTextHue(name)} size={48} />;
}
