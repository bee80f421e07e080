import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@presentation/theme';
import { Column } from '../layout/Stack';
import { StateView } from './StateView';

interface FatalErrorViewProps {
  reason: 'crash' | 'storageLocked';
  onRetry(): void;
}

/** Needs neither the store nor a navigator. */
export function FatalErrorView({ reason, onRetry }: FatalErrorViewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column fill style={{ backgroundColor: colors.background }}>
      <StateView
        hue="rose"
        icon="alert-circle-outline"
        title={t('errors.titles.other')}
        message={t(`errors.${reason}`)}
        action={{ label: t('common.actions.retry'), onPress: onRetry }}
      />
    </Column>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <FatalErrorView reason="crash" onRetry={() => this.setState({ hasError: false })} />;
  }
}
