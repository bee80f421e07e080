import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@hooks/useAppStore';
import { RowCard } from '../display/Card';
import type { IconName } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { IconTile } from '../display/Tile';
import { useSheet } from './Sheet';
import { SheetFrame } from './SheetFrame';

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Offline, the item is disabled and says why. */
  needsConnection?: boolean;
  onPress(): void;
}

interface Menu {
  title: string;
  subtitle?: string;
  /** False entries are skipped, so an item can be conditional. */
  items: (MenuItem | false)[];
}

function MenuRow({ item, onClose }: { item: MenuItem; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline && item.needsConnection) {
    return (
      <ListRow
        leading={<IconTile icon={item.icon} hue="gray" />}
        title={item.label}
        subtitle={t('common.offline.needsConnection')}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={item.icon} hue={item.isDestructive ? 'rose' : 'indigo'} />}
      title={item.label}
      subtitle={item.description}
      trailing={null}
      onPress={() => {
        onClose();
        item.onPress();
      }}
    />
  );
}

export function useMenu(): (menu: Menu) => void {
  const openSheet = useSheet();
  return ({ items, ...heading }) =>
    openSheet(closeSheet => (
      <SheetFrame {...heading} onClose={closeSheet}>
        <RowCard>
          {items.map(item => item && <MenuRow key={item.label} item={item} onClose={closeSheet} />)}
        </RowCard>
      </SheetFrame>
    ));
}
