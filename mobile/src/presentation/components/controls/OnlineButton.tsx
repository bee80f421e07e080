import type { ReactNode } from 'react';
import { useIsOffline } from '@hooks/useAppStore';
import { Column } from '../layout/Stack';
import { OfflineHint } from '../states/OfflineHint';
import { Button, type ButtonProps } from './Button';

/** A button for an action that needs the server. Offline, it is disabled and says why. */
export function OnlineButton({ isDisabled, fill, ...props }: ButtonProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <Column gap="xs" fill={fill}>
      <Button {...props} isDisabled={isDisabled || isOffline} />
      <OfflineHint />
    </Column>
  );
}
