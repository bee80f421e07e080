import type { GroupDetail, MemberSummary } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useInviteMemberMutation } from '@hooks/groups/groupQueries';
import { Badge, MemberPickerSheet, Notice, Text } from '@presentation/components';
import { useTheme } from '@presentation/theme';
import { describeFailure } from '@shared/failureMessages';

export function InviteSheet({
  group,
  onClose,
}: {
  group: GroupDetail;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const invitation = useInviteMemberMutation(group.id);
  // The mutation reports only its latest call, and several invitations can be in flight.
  const [failure, setFailure] = useState<{ title: string; message: string } | null>(null);

  function inviteMember(member: MemberSummary): void {
    setFailure(null);
    invitation.mutateAsync(member).catch((error: unknown) => {
      setFailure({
        title: t('groups.inviteFailed', { name: member.fullName }),
        message: describeFailure(t, error),
      });
    });
  }

  function renderStatus({ id }: MemberSummary): ReactNode {
    if (group.memberIds.includes(id)) return <Badge label={t('groups.member')} />;
    if (group.invitees.some(invitee => invitee.id === id)) {
      return <Badge hue="green" icon="check" label={t('groups.invited')} />;
    }
    const isSending = invitation.isPending && invitation.variables.id === id;
    return (
      isSending && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
    );
  }

  return (
    <MemberPickerSheet
      title={t('groups.invite')}
      renderStatus={renderStatus}
      onSelect={inviteMember}
      onClose={onClose}
    >
      {failure ? (
        <Notice tone="error" {...failure} />
      ) : (
        <Text variant="secondary">{t('groups.inviteHint')}</Text>
      )}
    </MemberPickerSheet>
  );
}
