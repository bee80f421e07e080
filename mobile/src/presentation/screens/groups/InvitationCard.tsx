import type { GroupInvitation } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Text } from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { GroupTile } from './GroupTile';
import { InvitationActions } from './InvitationActions';

export function InvitationCard({ invitation }: { invitation: GroupInvitation }): ReactNode {
  const { groupId, groupName, inviterName, memberCount } = invitation;
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <Row gap="md">
        <GroupTile name={groupName} />
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {groupName}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {joinDetails(
              t('groups.memberCount', { count: memberCount }),
              t('groups.invitedBy', { name: inviterName }),
            )}
          </Text>
        </Column>
      </Row>
      <InvitationActions groupId={groupId} size="medium" />
    </Card>
  );
}
