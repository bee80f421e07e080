import { groupInputSchema, type Group } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import {
  useCreateGroupMutation,
  useEditGroupMutation,
  useGroupQuery,
} from '@hooks/groups/groupQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useClientId } from '@hooks/useClientId';
import {
  EditLoader,
  FormScreen,
  FormTextField,
  Notice,
  RefusalScreen,
  useValidatedForm,
} from '@presentation/components';

function GroupForm({ group }: { group?: Group }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const clientId = useClientId();
  const createGroup = useCreateGroupMutation();
  const editGroup = useEditGroupMutation();
  const form = useValidatedForm(groupInputSchema, { name: group?.name ?? '' });

  return (
    <FormScreen
      title={t(group ? 'groups.rename' : 'groups.newGroup')}
      submitLabel={group ? undefined : t('groups.create')}
      successMessage={group ? undefined : t('groups.created')}
      form={form}
      onSubmit={({ name }) =>
        group
          ? editGroup.mutateAsync({ id: group.id, name })
          : createGroup.mutateAsync({ id: clientId, name })
      }
      onSaved={
        group
          ? undefined
          : ({ id }) => navigation.replace('GroupDetail', { groupId: id, tab: 'members' })
      }
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('groups.name')}
        hint={t('groups.nameHint')}
        autoCapitalize="words"
      />
      <Notice icon="lock-outline" message={t('groups.privacyNotice')} />
    </FormScreen>
  );
}

function GroupEditor({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EditLoader title={t('groups.rename')} query={useGroupQuery(groupId)}>
      {group =>
        group.canManage ? <GroupForm group={group} /> : <RefusalScreen code="forbidden" />
      }
    </EditLoader>
  );
}

export function GroupFormScreen({ route }: ScreenProps<'GroupForm'>): ReactNode {
  const { groupId } = route.params;
  return groupId ? <GroupEditor groupId={groupId} /> : <GroupForm />;
}
