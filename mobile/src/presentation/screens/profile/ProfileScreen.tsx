import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@hooks/auth/useSession';
import { usePendingWrites } from '@hooks/pendingWrites/usePendingWrites';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useServices } from '@hooks/useServices';
import {
  Badge,
  Column,
  IconButton,
  IconTile,
  ListRow,
  RowCard,
  Screen,
  ScrollContent,
  TabHeader,
  Text,
  TitledBlock,
} from '@presentation/components';
import { IdentityCard } from '../members/IdentityCard';
import { PreferencesCard } from './PreferencesCard';
import { SignOutButton } from './SignOutButton';
import { usePhotoMenu } from './usePhotoMenu';

function DetailRows({ onEdit }: { onEdit(): void }): ReactNode {
  const { t } = useTranslation();
  const { email, phone, bio } = useSession().member;
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon="email-outline" hue="sky" />}
        title={t('members.fields.email')}
        subtitle={email}
      />
      <ListRow
        leading={<IconTile icon="phone-outline" hue="green" />}
        title={t('members.fields.phone')}
        subtitle={phone ?? t('profile.addPhone')}
        onPress={onEdit}
      />
      <ListRow
        leading={<IconTile icon="card-text-outline" hue="violet" />}
        title={t('members.fields.bio')}
        subtitle={bio || t('profile.addBio')}
        onPress={onEdit}
      />
    </RowCard>
  );
}

function PendingWritesRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = usePendingWrites();
  const hasRefusal = writes.some(write => write.refusalCode !== null);
  const unsentStatus = hasRefusal ? 'refused' : 'waiting';
  return (
    <ListRow
      leading={<IconTile icon="cloud-upload-outline" hue="amber" />}
      title={t('pendingWrites.title')}
      subtitle={t(`profile.pendingWrites.${writes.length > 0 ? unsentStatus : 'none'}`)}
      trailing={
        writes.length > 0 ? (
          <Badge hue={hasRefusal ? 'rose' : 'amber'} label={String(writes.length)} />
        ) : undefined
      }
      onPress={() => navigation.navigate('PendingWrites')}
    />
  );
}

function RecordRows(): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  const navigation = useAppNavigation();
  return (
    <RowCard>
      {member.role === 'student' && (
        <ListRow
          leading={<IconTile icon="chart-line" />}
          title={t('profile.transcript')}
          subtitle={t('profile.transcriptDescription')}
          onPress={() => navigation.navigate('Transcript')}
        />
      )}
      <ListRow
        leading={<IconTile icon="certificate-outline" hue="teal" />}
        title={t('checkIns.history.title')}
        subtitle={t('profile.activityHistoryDescription')}
        onPress={() => navigation.navigate('ActivityHistory')}
      />
      <PendingWritesRow />
    </RowCard>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  const { deviceInfo } = useServices().device;
  const navigation = useAppNavigation();
  const showPhotoMenu = usePhotoMenu();
  const editProfile = (): void => navigation.navigate('ProfileForm');

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Profile')}
          actions={
            <IconButton icon="pencil-outline" label={t('profile.edit')} onPress={editProfile} />
          }
        />
      }
    >
      <ScrollContent>
        <IdentityCard
          member={member}
          photoAction={{
            icon: 'camera-outline',
            label: t('profile.photo.change'),
            onPress: showPhotoMenu,
          }}
        />
        <DetailRows onEdit={editProfile} />
        <TitledBlock title={t('profile.records')}>
          <RecordRows />
        </TitledBlock>
        <TitledBlock title={t('profile.settings')}>
          <PreferencesCard />
        </TitledBlock>
        <Column gap="md" paddingY="sm">
          <SignOutButton />
          <Text variant="caption" align="center">
            {t('profile.version', { version: deviceInfo.getAppVersion() })}
          </Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
