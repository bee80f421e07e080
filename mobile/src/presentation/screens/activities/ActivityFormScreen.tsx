import {
  activityUpdateSchema,
  canCreateActivities,
  type ActivityDetail,
  type ActivityUpdate,
} from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@core/apiError';
import type { ScreenProps } from '@core/routes';
import {
  useActivityQuery,
  useCreateActivityMutation,
  useEditActivityMutation,
  useRemovePosterMutation,
  useUploadPosterMutation,
} from '@hooks/activities/activityQueries';
import { useSession } from '@hooks/auth/useSession';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useClientId } from '@hooks/useClientId';
import {
  EditLoader,
  FormScreen,
  RefusalScreen,
  useTransfer,
  useValidatedForm,
} from '@presentation/components';
import { ActivityFormFields } from './ActivityFormFields';
import { createFormSchema, toFormValues, type ActivityFormValues } from './formValues';
import { StatusBadge } from './indicators';

interface ActivityFormProps {
  /** The activity to edit. Without it, the form creates a draft. */
  activity?: ActivityDetail;
  /** The activity that the new draft duplicates. */
  source?: ActivityDetail;
}

function ActivityForm({ activity, source }: ActivityFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runTransfer = useTransfer();
  const clientId = useClientId();
  const activityId = activity?.id ?? clientId;
  const createActivity = useCreateActivityMutation();
  const editActivity = useEditActivityMutation(activityId);
  const uploadPoster = useUploadPosterMutation();
  const removePoster = useRemovePosterMutation();
  const [initialValues] = useState(() =>
    toFormValues(source ? { ...source, startAt: '', endAt: '' } : activity),
  );
  const form = useValidatedForm(createFormSchema(initialValues.startAt), initialValues);

  async function saveActivity(
    { poster, ...fields }: ActivityFormValues,
    changes: ActivityUpdate,
  ): Promise<void> {
    if (activity) await editActivity.mutateAsync(activityUpdateSchema.parse(changes));
    else
      await createActivity.mutateAsync({ ...fields, id: activityId, sourceActivityId: source?.id });
    if (initialValues.poster && !poster) await removePoster.mutateAsync(activityId);
  }

  function showCapacityError(error: unknown): boolean {
    if (!(error instanceof ApiError) || error.code !== 'capacity_below_minimum') return false;
    const minimum = Number(error.details.minimum);
    const message = t('activities.form.capacityBelowMinimum', { minimum });
    form.setError('capacity', { message }, { shouldFocus: true });
    return true;
  }

  function leaveForm(): void {
    if (activity) navigation.goBack();
    else navigation.replace('ActivityDetail', { activityId });
  }

  // The activity is already saved, so abandoning the upload also leaves the form.
  function uploadPosterAndLeave(): void {
    const file = form.getValues('poster')?.file;
    if (!file) {
      leaveForm();
      return;
    }
    runTransfer({
      direction: 'upload',
      fileName: file.name,
      transferFile: controls => uploadPoster.mutateAsync({ activityId, file, ...controls }),
      onSuccess: leaveForm,
      onAbandon: leaveForm,
    });
  }

  return (
    <FormScreen
      title={t(activity ? 'activities.form.editTitle' : 'activities.form.newTitle')}
      headerActions={<StatusBadge status={activity?.status ?? 'draft'} />}
      submitLabel={activity ? undefined : t('activities.form.create')}
      successMessage={activity ? undefined : t('activities.form.created')}
      form={form}
      onSubmit={saveActivity}
      onFailure={showCapacityError}
      onSaved={uploadPosterAndLeave}
    >
      <ActivityFormFields form={form} hasRegistrants={Boolean(activity?.registrationCount)} />
    </FormScreen>
  );
}

interface ActivityFormLoaderProps {
  activityId: string;
  children(activity: ActivityDetail): ReactNode;
}

function ActivityFormLoader({ activityId, children }: ActivityFormLoaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EditLoader title={t('activities.activity')} query={useActivityQuery(activityId)}>
      {activity => (activity.canManage ? children(activity) : <RefusalScreen code="forbidden" />)}
    </EditLoader>
  );
}

export function ActivityFormScreen({ route }: ScreenProps<'ActivityForm'>): ReactNode {
  const { member } = useSession();
  const { activityId, sourceActivityId } = route.params;
  if (activityId) {
    return (
      <ActivityFormLoader activityId={activityId}>
        {activity => <ActivityForm activity={activity} />}
      </ActivityFormLoader>
    );
  }
  if (!canCreateActivities(member)) return <RefusalScreen code="forbidden" />;
  if (!sourceActivityId) return <ActivityForm />;
  return (
    <ActivityFormLoader activityId={sourceActivityId}>
      {source => <ActivityForm source={source} />}
    </ActivityFormLoader>
  );
}
