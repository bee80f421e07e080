import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@hooks/auth/useSession';
import {
  useAcceptInvitationMutation,
  useDeleteInvitationMutation,
} from '@hooks/groups/groupQueries';
import { useIsOffline } from '@hooks/useAppStore';
import {
  Button,
  Column,
  OfflineHint,
  Row,
  useToast,
  type ButtonProps,
} from '@presentation/components';

interface InvitationActionsProps extends Pick<ButtonProps, 'size'> {
  groupId: string;
  onDeclined?(): void;
}

export function InvitationActions({
  groupId,
  size,
  onDeclined,
}: InvitationActionsProps): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  const isOffline = useIsOffline();
  const acceptance = useAcceptInvitationMutation();
  const deletion = useDeleteInvitationMutation();
  const { showSuccess, showFailure } = useToast();

  async function acceptInvitation(): Promise<void> {
    const { name } = await acceptance.mutateAsync(groupId);
    showSuccess(t('groups.joined', { name }));
  }

  async function declineInvitation(): Promise<void> {
    await deletion.mutateAsync({ groupId, memberId: member.id });
    showSuccess(t('groups.declined'));
    onDeclined?.();
  }

  return (
    <Column gap="xs">
      <Row gap="sm">
        <Button
          fill
          variant="neutral"
          size={size}
          label={t('groups.decline')}
          isBusy={deletion.isPending}
          isDisabled={isOffline || acceptance.isPending}
          onPress={() => declineInvitation().catch(showFailure)}
        />
        <Button
          fill
          size={size}
          label={t('groups.accept')}
          isBusy={acceptance.isPending}
          isDisabled={isOffline || deletion.isPending}
          onPress={() => acceptInvitation().catch(showFailure)}
        />
      </Row>
      <OfflineHint />
    </Column>
  );
}
