import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@shared/failureMessages';
import { Button } from '../controls/Button';
import { OnlineButton } from '../controls/OnlineButton';
import type { IconName } from '../display/Icon';
import { Notice } from '../display/Notice';
import { Text } from '../display/Text';
import { IconTile } from '../display/Tile';
import { Column } from '../layout/Stack';
import { useSheet } from './Sheet';
import { SheetFrame } from './SheetFrame';
import { useToast } from './ToastProvider';

interface ConfirmedAction {
  label: string;
  /** The sheet shows progress until this settles, and stays open with the reason if it rejects. */
  onConfirm(): unknown;
  /** Shown as a toast once `onConfirm` has resolved. */
  successMessage?: string;
  worksOffline?: boolean;
}

interface Confirmation {
  icon: IconName;
  title: string;
  /** States the consequence. */
  message: string;
  tone?: 'danger' | 'warning' | 'primary';
  /** Shown under the message. */
  details?: ReactNode;
  /** Without an action, the sheet only informs. */
  action?: ConfirmedAction;
  cancelLabel?: string;
}

const hueByTone = { danger: 'rose', warning: 'amber', primary: 'indigo' } as const;

function ConfirmationSheet({
  icon,
  title,
  message,
  tone = 'primary',
  details,
  action,
  cancelLabel,
  onClose,
}: Confirmation & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const [failureMessage, setFailureMessage] = useState('');
  const ActionButton = action?.worksOffline ? Button : OnlineButton;

  async function runAction({ onConfirm, successMessage }: ConfirmedAction): Promise<void> {
    setIsBusy(true);
    try {
      await onConfirm();
      onClose();
      if (successMessage) showSuccess(successMessage);
    } catch (error) {
      setFailureMessage(describeFailure(t, error));
      setIsBusy(false);
    }
  }

  return (
    <SheetFrame title={title} isTitleHidden onClose={() => isBusy || onClose()}>
      <IconTile icon={icon} hue={hueByTone[tone]} size={52} />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text>{message}</Text>
      </Column>
      {details}
      {failureMessage ? <Notice tone="error" message={failureMessage} /> : null}
      <Column gap="sm">
        {action && (
          <ActionButton
            variant={tone === 'danger' ? 'danger' : 'primary'}
            label={action.label}
            isBusy={isBusy}
            onPress={() => runAction(action)}
          />
        )}
        <Button
          variant="neutral"
          label={cancelLabel ?? t(action ? 'common.actions.cancel' : 'common.actions.close')}
          isDisabled={isBusy}
          onPress={onClose}
        />
      </Column>
    </SheetFrame>
  );
}

export function useConfirmation(): (confirmation: Confirmation) => void {
  const openSheet = useSheet();
  return confirmation =>
    openSheet(closeSheet => <ConfirmationSheet {...confirmation} onClose={closeSheet} />);
}
