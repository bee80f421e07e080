import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCode, type FailureCode } from '@core/apiError';
import type { TransferControls } from '@data/http/httpClient';
import { describeFailure } from '@shared/failureMessages';
import { Button } from '../controls/Button';
import { OnlineButton } from '../controls/OnlineButton';
import { Notice } from '../display/Notice';
import { ProgressBar } from '../display/ProgressBar';
import { Text } from '../display/Text';
import { IconTile } from '../display/Tile';
import { Column, Row } from '../layout/Stack';
import { useSheet } from '../overlays/Sheet';
import { SheetFrame } from '../overlays/SheetFrame';
import { Spinner } from '../states/Spinner';

/** Any other failure is a refusal of the file, which the server would repeat. */
const RETRYABLE_CODES: FailureCode[] = [
  'offline',
  'timeout',
  'unavailable',
  'rate_limited',
  'internal_error',
];

interface Transfer<Result> {
  direction: 'upload' | 'download';
  fileName: string;
  /** Called again for each Retry, so create any client id outside it. */
  transferFile(controls: TransferControls): Promise<Result>;
  onSuccess(result: Result): void;
  /** Called when the member cancels, or closes the sheet after a failure. */
  onAbandon?(): void;
}

function TransferSheet<Result>({
  direction,
  fileName,
  transferFile,
  onSuccess,
  onAbandon,
  onClose,
}: Transfer<Result> & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [fraction, setFraction] = useState(0);
  const [failureMessage, setFailureMessage] = useState('');
  const [canRetry, setCanRetry] = useState(false);
  const title = t(failureMessage ? `files.${direction}Failed` : `files.${direction}ing`);

  const runAttempt = useEffectEvent(async (signal: AbortSignal) => {
    setFraction(0);
    setFailureMessage('');
    try {
      const result = await transferFile({ signal, onProgress: setFraction });
      onClose();
      onSuccess(result);
    } catch (error) {
      setFailureMessage(describeFailure(t, error));
      setCanRetry(RETRYABLE_CODES.includes(getFailureCode(error)));
    }
  });

  // Closing the sheet cancels the transfer.
  useEffect(() => {
    const controller = new AbortController();
    void runAttempt(controller.signal);
    return () => controller.abort();
  }, [attemptNumber]);

  function abandonTransfer(): void {
    onClose();
    onAbandon?.();
  }

  return (
    <SheetFrame title={title} isTitleHidden onClose={abandonTransfer}>
      <Row gap="md">
        <IconTile
          icon={direction === 'upload' ? 'tray-arrow-up' : 'tray-arrow-down'}
          hue={failureMessage ? 'rose' : 'indigo'}
          size={52}
        />
        <Column fill>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {fileName}
          </Text>
        </Column>
        {/* The fraction stays 0 throughout a download of unknown size. */}
        {!failureMessage && fraction === 0 && <Spinner />}
        {!failureMessage && fraction > 0 && (
          <Text variant="bodyStrong">{`${Math.round(fraction * 100)}%`}</Text>
        )}
      </Row>
      {failureMessage ? (
        <Notice tone="error" message={failureMessage} />
      ) : (
        <ProgressBar fraction={fraction} />
      )}
      <Column gap="sm">
        {failureMessage && canRetry ? (
          <OnlineButton
            label={t('common.actions.retry')}
            onPress={() => setAttemptNumber(attemptNumber + 1)}
          />
        ) : null}
        <Button variant="neutral" label={t('common.actions.cancel')} onPress={abandonTransfer} />
      </Column>
    </SheetFrame>
  );
}

/** Returns a function that runs an upload or a download in a sheet with progress, Cancel and Retry. */
export function useTransfer(): <Result>(transfer: Transfer<Result>) => void {
  const openSheet = useSheet();
  return transfer => openSheet(closeSheet => <TransferSheet {...transfer} onClose={closeSheet} />);
}
