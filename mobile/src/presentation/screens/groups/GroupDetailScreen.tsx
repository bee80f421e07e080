import type { GroupDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '@core/apiError';
import type { ScreenProps } from '@core/routes';
import { GROUP_TABS, type GroupTab } from '@core/routes/groups';
import { useSession } from '@hooks/auth/useSession';
import { useGroupQuery } from '@hooks/groups/groupQueries';
import {
  Column,
  MenuButton,
  QueryFallbackScreen,
  Screen,
  TabStrip,
  TintedHeader,
} from '@presentation/components';
import { getTextHue, spacing, useTheme } from '@presentation/theme';
import { joinDetails } from '@shared/formatter';
import { describeMemberName } from '@shared/memberNames';
import { AnnouncementsTab } from '../announcements/AnnouncementsTab';
import { DiscussionTab } from '../discussions/DiscussionTab';
import { GroupFilesTab } from './GroupFilesTab';
import { GroupMembersTab } from './GroupMembersTab';
import { InvitationScreen } from './InvitationScreen';
import { useGroupMenu } from './useGroupMenu';

interface TabContentProps {
  group: GroupDetail;
  tab: GroupTab;
}

function TabContent({ group, tab }: TabContentProps): ReactNode {
  switch (tab) {
    case 'discussion':
      return <DiscussionTab scope="group" scopeId={group.id} scopeName={group.name} />;
    case 'announcements':
      return <AnnouncementsTab scope="group" scopeId={group.id} canPost={group.canManage} />;
    case 'files':
      return <GroupFilesTab group={group} />;
    case 'members':
      return <GroupMembersTab group={group} />;
  }
}

function GroupTabs({
  group,
  tab,
  onTabChange,
}: TabContentProps & { onTabChange(tab: GroupTab): void }): ReactNode {
  const { name, owner, memberIds } = group;
  const { t } = useTranslation();
  const { hues } = useTheme();
  const openGroupMenu = useGroupMenu(group, () => onTabChange('members'));
  const hue = getTextHue(name);
  const ownerName = describeMemberName(t, owner);

  return (
    <Screen
      headerColor={hues[hue].container}
      header={
        <TintedHeader
          hue={hue}
          overline={joinDetails(
            t('groups.group'),
            t('groups.memberCount', { count: memberIds.length }),
          )}
          title={name}
          subtitle={t('groups.ownedBy', { name: ownerName })}
          actions={<MenuButton onPress={openGroupMenu} />}
        >
          <TabStrip
            hue={hue}
            choices={GROUP_TABS.map(value => ({ value, label: t(`groups.tabs.${value}`) }))}
            value={tab}
            onChange={onTabChange}
          />
        </TintedHeader>
      }
    >
      <Column fill style={{ paddingTop: spacing.md }}>
        <TabContent group={group} tab={tab} />
      </Column>
    </Screen>
  );
}

export function GroupDetailScreen({ route, navigation }: ScreenProps<'GroupDetail'>): ReactNode {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const { member } = useSession();
  const groupQuery = useGroupQuery(groupId);
  const group = groupQuery.data;

  // The server refuses the group to every invitee except an admin.
  const isInvitedAdmin = group?.invitees.some(invitee => invitee.id === member.id);
  if (isInvitedAdmin || getFailureCode(groupQuery.error) === 'forbidden') {
    return <InvitationScreen groupId={groupId} />;
  }
  if (!group) return <QueryFallbackScreen title={t('groups.group')} query={groupQuery} />;
  return (
    <GroupTabs
      group={group}
      tab={GROUP_TABS.find(tab => tab === route.params.tab) ?? 'discussion'}
      onTabChange={tab => navigation.setParams({ tab })}
    />
  );
}
