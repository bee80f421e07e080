import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvitationsQuery } from '@hooks/groups/groupQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  QueryFallbackScreen,
  RefusalScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
  StateView,
} from '@presentation/components';
import { getTextHue } from '@presentation/theme';
import { InvitationActions } from './InvitationActions';

/** Stands in for a group that the member has not joined: their invitation, or else the refusal. */
export function InvitationScreen({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const invitationsQuery = useInvitationsQuery();
  const invitation = invitationsQuery.data?.find(candidate => candidate.groupId === groupId);

  if (!invitation) {
    return invitationsQuery.isSuccess && !invitationsQuery.isFetching ? (
      <RefusalScreen code="forbidden" />
    ) : (
      <QueryFallbackScreen title={t('groups.group')} query={invitationsQuery} />
    );
  }
  const { groupName, inviterName, memberCount } = invitation;
  return (
    <Screen
      header={<ScreenHeader title={t('groups.invitation')} />}
      footer={<InvitationActions groupId={groupId} onDeclined={navigation.goBack} />}
    >
      <ScrollContent>
        <StateView
          icon="account-group-outline"
          hue={getTextHue(groupName)}
          title={groupName}
          message={t('groups.invitationMessage', { name: inviterName, count: memberCount })}
        />
      </ScrollContent>
    </Screen>
  );
}
