import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

/** The header button that opens a screen's menu. */
export function MenuButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="dots-horizontal" label={t('common.actions.more')} onPress={onPress} />;
}
