import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiMutation } from '@hooks/api/useApiMutation';
import { useIsOffline } from '@hooks/useAppStore';
import { IconButton, useToast } from '@presentation/components';

interface MarkAllReadButtonProps {
  items: { readAt: string | null }[] | undefined;
  mutation: ApiMutation<void, void>;
}

/** Renders nothing unless one of `items` is unread. */
export function MarkAllReadButton({ items, mutation }: MarkAllReadButtonProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showFailure } = useToast();
  const isOffline = useIsOffline();
  if (!items?.some(item => item.readAt === null)) return null;
  return (
    <IconButton
      icon="check-all"
      label={t('announcements.markAllRead')}
      isDisabled={isOffline || mutation.isPending}
      onPress={() =>
        mutation.mutate(undefined, {
          onSuccess: () => showSuccess(t('announcements.allMarkedRead')),
          onError: showFailure,
        })
      }
    />
  );
}
