import type { GroupDetail, MemberSummary } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteMemberMutation } from '@hooks/groups/groupQueries';
import { Badge, MemberPickerSheet, Text } from '@presentation/components';

export function InviteSheet({
  group,
  onClose,
}: {
  group: GroupDetail;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const inviteMember = useInviteMemberMutation(group.id);

  function renderStatus({ id }: MemberSummary): ReactNode {
    if (group.memberIds.includes(id)) return <Badge label={t('groups.member')} />;
    const isInvited = group.invitees.some(invitee => invitee.id === id);
    return isInvited && <Badge hue="green" icon="check" label={t('groups.invited')} />;
  }

  return (
    <MemberPickerSheet
      title={t('groups.invite')}
      renderStatus={renderStatus}
      onSelect={member => inviteMember.mutateAsync(member)}
      onClose={onClose}
    >
      <Text variant="secondary">{t('groups.inviteHint')}</Text>
    </MemberPickerSheet>
  );
}
