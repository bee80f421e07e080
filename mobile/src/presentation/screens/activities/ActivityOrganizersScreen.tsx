import type { ActivityDetail, MemberSummary } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import {
  useActivityQuery,
  useAddCoOrganizerMutation,
  useRemoveCoOrganizerMutation,
} from '@hooks/activities/activityQueries';
import { useSession } from '@hooks/auth/useSession';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  Badge,
  IconButton,
  MemberPickerSheet,
  MemberRow,
  Notice,
  OnlineButton,
  QueryFallbackScreen,
  RowCard,
  Screen,
  ScreenHeader,
  ScrollContent,
  TitledBlock,
  useConfirmation,
} from '@presentation/components';
import { joinDetails } from '@shared/formatter';

function CoOrganizerPicker({
  activity,
  onClose,
}: {
  activity: ActivityDetail;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const addCoOrganizer = useAddCoOrganizerMutation(activity.id);

  function renderStatus({ id }: MemberSummary): ReactNode {
    const isAdded = [activity.organizer, ...activity.coOrganizers].some(member => member.id === id);
    return isAdded && <Badge hue="green" icon="check" label={t('activities.organizers.added')} />;
  }

  return (
    <MemberPickerSheet
      title={t('activities.organizers.add')}
      renderStatus={renderStatus}
      onSelect={member => addCoOrganizer.mutateAsync(member.id)}
      onClose={onClose}
    />
  );
}

function CoOrganizerRow({
  activity,
  member,
}: {
  activity: ActivityDetail;
  member: MemberSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showConfirmation = useConfirmation();
  const removeCoOrganizer = useRemoveCoOrganizerMutation(activity.id);
  const isSelf = useSession().member.id === member.id;
  const name = member.fullName;

  function confirmRemoval(): void {
    showConfirmation({
      icon: 'account-remove-outline',
      tone: 'danger',
      title: t('activities.organizers.removeTitle', { name }),
      message: t(
        isSelf ? 'activities.organizers.removeSelfMessage' : 'activities.organizers.removeMessage',
      ),
      action: {
        label: t('common.actions.remove'),
        successMessage: t('activities.organizers.removed'),
        onConfirm: () => removeCoOrganizer.mutateAsync(member.id),
      },
    });
  }

  return (
    <MemberRow
      member={member}
      onPress={() => navigation.navigate('MemberProfile', { memberId: member.id })}
      action={
        activity.canManage && (
          <IconButton
            variant="plain"
            icon="minus-circle-outline"
            label={t('activities.organizers.remove', { name })}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}

export function ActivityOrganizersScreen({
  navigation,
  route,
}: ScreenProps<'ActivityOrganizers'>): ReactNode {
  const { t } = useTranslation();
  const query = useActivityQuery(route.params.activityId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t('activities.organizers.title');
  const activity = query.data;
  if (!activity) return <QueryFallbackScreen title={title} query={query} skeleton="rows" />;

  const { organizer, coOrganizers, canManage } = activity;
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={activity.title} />}
      footer={
        canManage && (
          <OnlineButton
            icon="plus"
            label={t('activities.organizers.add')}
            onPress={() => setIsPickerOpen(true)}
          />
        )
      }
    >
      <ScrollContent query={query}>
        <RowCard>
          <MemberRow
            member={organizer}
            subtitle={joinDetails(t('activities.organizers.organizer'), organizer.unit)}
            onPress={() => navigation.navigate('MemberProfile', { memberId: organizer.id })}
          />
        </RowCard>
        {coOrganizers.length > 0 && (
          <TitledBlock title={t('activities.organizers.coOrganizersTitle')}>
            <RowCard>
              {coOrganizers.map(member => (
                <CoOrganizerRow key={member.id} activity={activity} member={member} />
              ))}
            </RowCard>
          </TitledBlock>
        )}
        {canManage && <Notice message={t('activities.organizers.notice')} />}
      </ScrollContent>
      {isPickerOpen && (
        <CoOrganizerPicker activity={activity} onClose={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  );
}
