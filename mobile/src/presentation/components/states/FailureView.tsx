import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FailureCode } from '@core/apiError';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { StateView } from './StateView';

interface FailureViewProps {
  code: FailureCode;
  onRetry?(): void;
}

/** Explains why there is no content. A refusal offers a way back, and a failure offers Retry. */
export function FailureView({ code, onRetry }: FailureViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const message = t(`errors.codes.${code}`);
  const retryAction = onRetry && { label: t('common.actions.retry'), onPress: onRetry };

  switch (code) {
    case 'forbidden':
    case 'not_found':
      return (
        <StateView
          hue="amber"
          icon={code === 'forbidden' ? 'lock-outline' : 'compass-off-outline'}
          title={t(`errors.titles.${code}`)}
          message={message}
          action={{ label: t('common.actions.goBack'), onPress: navigation.goBack }}
        />
      );
    case 'offline':
      // Loading resumes by itself when the connection returns.
      return (
        <StateView
          hue="gray"
          icon="cloud-off-outline"
          title={t('errors.titles.offline')}
          message={message}
        />
      );
    case 'timeout':
      return (
        <StateView
          hue="rose"
          icon="timer-sand"
          title={t('errors.titles.timeout')}
          message={message}
          action={retryAction}
        />
      );
    default:
      return (
        <StateView
          hue="rose"
          icon="alert-circle-outline"
          title={t('errors.titles.other')}
          message={message}
          action={retryAction}
        />
      );
  }
}
