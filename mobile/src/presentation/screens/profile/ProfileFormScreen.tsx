import { profileUpdateSchema, type Member } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@hooks/auth/useSession';
import { useProfileQuery, useUpdateProfileMutation } from '@hooks/profile/profileQueries';
import {
  Avatar,
  Button,
  Column,
  EditLoader,
  FormScreen,
  FormTextField,
  getNextFieldProps,
  Notice,
  useValidatedForm,
} from '@presentation/components';
import { usePhotoMenu } from './usePhotoMenu';

function PhotoEditor(): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  const showPhotoMenu = usePhotoMenu();
  return (
    <Column align="center" gap="md">
      <Avatar member={member} size={96} />
      <Button
        variant="tonal"
        size="medium"
        icon="camera-outline"
        label={t('profile.photo.change')}
        onPress={showPhotoMenu}
      />
    </Column>
  );
}

function ProfileForm({ member: { phone, bio } }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfileMutation();
  const form = useValidatedForm(profileUpdateSchema, { phone: phone ?? '', bio });
  return (
    <FormScreen
      title={t('profile.edit')}
      form={form}
      onSubmit={(_values, changes) => updateProfile.mutateAsync(changes)}
    >
      <PhotoEditor />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('members.fields.phone')}
        hint={t('profile.phoneHint')}
        keyboardType="phone-pad"
        autoComplete="tel"
        inputAccessoryViewButtonLabel={t('common.actions.next')}
        {...getNextFieldProps(form, 'bio')}
      />
      <FormTextField
        control={form.control}
        name="bio"
        label={t('members.fields.bio')}
        hint={t('profile.bioHint')}
        multiline
        autoCapitalize="sentences"
      />
      <Notice tone="neutral" message={t('profile.managedFieldsNotice')} />
    </FormScreen>
  );
}

export function ProfileFormScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <EditLoader title={t('profile.edit')} query={useProfileQuery()}>
      {member => <ProfileForm member={member} />}
    </EditLoader>
  );
}
