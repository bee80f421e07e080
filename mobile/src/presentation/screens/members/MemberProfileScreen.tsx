import type { VisibleMember } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getGivenName } from '@core/names';
import type { ScreenProps } from '@core/routes';
import { useSession } from '@hooks/auth/useSession';
import { useMemberQuery } from '@hooks/members/memberQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  Card,
  OnlineButton,
  QueryContent,
  Screen,
  ScreenHeader,
  Text,
  TitledBlock,
} from '@presentation/components';
import { AccountBlock } from './AccountBlock';
import { ContactBlock } from './ContactBlock';
import { IdentityCard } from './IdentityCard';
import { SameUnitBlock } from './SameUnitBlock';

function PublicProfile({ member }: { member: VisibleMember }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { photoUrl, fullName, bio } = member;
  return (
    <>
      <IdentityCard
        member={member}
        photoAction={
          photoUrl
            ? {
                icon: 'arrow-expand',
                label: t('members.viewPhoto'),
                onPress: () =>
                  navigation.navigate('ImageViewer', { uri: photoUrl, title: fullName }),
              }
            : undefined
        }
      />
      <TitledBlock title={t('members.about')}>
        <Card>
          <Text selectable variant={bio ? 'body' : 'secondary'}>
            {bio || t('members.noBio', { name: getGivenName(fullName) })}
          </Text>
        </Card>
      </TitledBlock>
    </>
  );
}

export function MemberProfileScreen({
  navigation,
  route,
}: ScreenProps<'MemberProfile'>): ReactNode {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const isAdmin = useSession().member.role === 'admin';
  const memberQuery = useMemberQuery(memberId);

  return (
    <Screen
      header={<ScreenHeader title={t('members.profileTitle')} />}
      footer={
        isAdmin &&
        memberQuery.data && (
          <OnlineButton
            icon="pencil-outline"
            label={t('members.editTitle')}
            onPress={() => navigation.navigate('MemberForm', { memberId })}
          />
        )
      }
    >
      <QueryContent query={memberQuery}>
        {member => (
          <>
            <PublicProfile member={member} />
            {'email' in member && <ContactBlock member={member} />}
            {'email' in member && isAdmin && <AccountBlock member={member} />}
            {!isAdmin && member.unit !== '' && <SameUnitBlock member={member} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
