import type { GroupDetail, MemberSummary } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupMembersQuery } from '@hooks/groups/groupQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  Badge,
  FooterLayout,
  IconButton,
  MemberRow,
  Notice,
  OnlineButton,
  QueryList,
  RowCard,
  TitledBlock,
} from '@presentation/components';
import { InviteSheet } from './InviteSheet';
import { useMemberActions } from './useMemberActions';

export function GroupMembersTab({ group }: { group: GroupDetail }): ReactNode {
  const { owner, invitees, canManage } = group;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const membersQuery = useGroupMembersQuery(group.id);
  const { openMemberMenu, confirmWithdrawal } = useMemberActions(group.id);
  const [isInviting, setIsInviting] = useState(false);
  const otherMembers = membersQuery.data?.filter(member => member.id !== owner.id);

  function renderMember(member: MemberSummary): ReactNode {
    const isOwner = member.id === owner.id;
    const openProfile = (): void => navigation.navigate('MemberProfile', { memberId: member.id });
    return (
      <MemberRow
        member={member}
        subtitle={member.active ? member.unit : t('common.formerMember')}
        trailing={isOwner ? <Badge hue="amber" label={t('groups.owner')} /> : undefined}
        onPress={member.active ? openProfile : undefined}
        action={
          canManage &&
          !isOwner && (
            <IconButton
              variant="plain"
              icon="dots-horizontal"
              label={t('groups.optionsFor', { name: member.fullName })}
              onPress={() => openMemberMenu(member)}
            />
          )
        }
      />
    );
  }

  function renderInvitee(invitee: MemberSummary): ReactNode {
    return (
      <MemberRow
        key={invitee.id}
        member={invitee}
        subtitle={invitee.unit}
        action={
          canManage && (
            <IconButton
              variant="plain"
              icon="close"
              label={`${t('groups.withdraw')}: ${invitee.fullName}`}
              onPress={() => confirmWithdrawal(invitee)}
            />
          )
        }
      />
    );
  }

  return (
    <FooterLayout
      footer={
        <OnlineButton
          icon="account-plus-outline"
          label={t('groups.invite')}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <QueryList
        query={membersQuery}
        items={otherMembers && [owner, ...otherMembers]}
        getKey={member => member.id}
        renderItem={renderMember}
        header={
          !owner.active && (
            <Notice
              tone="warning"
              message={t(canManage ? 'groups.chooseNewOwner' : 'groups.askForNewOwner')}
            />
          )
        }
        footer={
          invitees.length > 0 && (
            <TitledBlock title={t('groups.awaitingAnswer')}>
              <RowCard>{invitees.map(renderInvitee)}</RowCard>
            </TitledBlock>
          )
        }
      />
      {isInviting && <InviteSheet group={group} onClose={() => setIsInviting(false)} />}
    </FooterLayout>
  );
}
