import type { Group } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@hooks/auth/useSession';
import { useGroupsQuery, useInvitationsQuery } from '@hooks/groups/groupQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  Badge,
  Button,
  Column,
  FilterChips,
  ListRow,
  QueryList,
  Row,
  SearchField,
  SectionHeading,
  TitledBlock,
} from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { GroupTile } from './GroupTile';
import { InvitationCard } from './InvitationCard';

const GROUP_VIEWS = ['mine', 'all'] as const;

function GroupRow({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwner = useSession().member.id === group.ownerId;
  return (
    <ListRow
      leading={<GroupTile name={group.name} />}
      title={group.name}
      subtitle={joinDetails(
        t('groups.memberCount', { count: group.memberIds.length }),
        !group.owner.active && t('groups.ownerInactive'),
      )}
      trailing={isOwner ? <Badge hue="amber" label={t('groups.owner')} /> : undefined}
      onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
    />
  );
}

export function GroupsPanel(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useSession().member.role === 'admin';
  const [view, setView] = useState<(typeof GROUP_VIEWS)[number]>('mine');
  const [searchText, setSearchText] = useState('');
  const filter = { view, query: view === 'all' && searchText ? searchText : undefined };
  const groupsQuery = useGroupsQuery(filter);
  const { data: invitations = [], refetch: refetchInvitations } = useInvitationsQuery();
  const openGroupForm = (): void => navigation.navigate('GroupForm', {});
  const newGroupAction = {
    icon: 'plus',
    label: t('groups.newGroup'),
    onPress: openGroupForm,
  } as const;

  const header = (
    <Column gap="sm">
      {invitations.length > 0 && (
        <TitledBlock title={t('groups.invitations')}>
          {invitations.map(invitation => (
            <InvitationCard key={invitation.groupId} invitation={invitation} />
          ))}
        </TitledBlock>
      )}
      {isAdmin ? (
        <Row gap="lg">
          <Column fill>
            <FilterChips
              choices={GROUP_VIEWS.map(value => ({ value, label: t(`groups.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
          </Column>
          <Button variant="text" size="small" {...newGroupAction} />
        </Row>
      ) : (
        <SectionHeading title={t('groups.views.mine')} action={newGroupAction} />
      )}
      {view === 'all' && <SearchField placeholder={t('groups.name')} onSearch={setSearchText} />}
    </Column>
  );

  return (
    <QueryList
      query={{
        ...groupsQuery,
        refetch: () => Promise.all([groupsQuery.refetch(), refetchInvitations()]),
      }}
      items={groupsQuery.data}
      getKey={group => group.id}
      renderItem={group => <GroupRow group={group} />}
      header={header}
      searchText={filter.query}
      empty={{
        icon: 'account-group-outline',
        title: t('groups.emptyTitle'),
        message: t('groups.emptyMessage'),
        action: { label: t('groups.create'), onPress: openGroupForm },
      }}
    />
  );
}
