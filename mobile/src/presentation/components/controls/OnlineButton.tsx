import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@hooks/useAppStore';
import { Text } from '../display/Text';
import { Column } from '../layout/Stack';
import { Button, type ButtonProps } from './Button';

/** A button for an action that needs the server. Offline, it is disabled and says why. */
export function OnlineButton({ isDisabled, fill, ...props }: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Column gap="xs" fill={fill}>
      <Button {...props} isDisabled={isDisabled || isOffline} />
      {isOffline && (
        <Text variant="caption" align="center">
          {t('common.offline.needsConnection')}
        </Text>
      )}
    </Column>
  );
}
