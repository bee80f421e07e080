import {
  announcementInputSchema,
  type Announcement,
  type AnnouncementInput,
} from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@core/routes';
import {
  useAnnouncementQuery,
  useSaveAnnouncementMutation,
} from '@hooks/announcements/announcementQueries';
import { useSession } from '@hooks/auth/useSession';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useClientId } from '@hooks/useClientId';
import {
  EditLoader,
  FormScreen,
  FormSwitchField,
  FormTextField,
  getNextFieldProps,
  Notice,
  RefusalScreen,
  useValidatedForm,
} from '@presentation/components';

interface AnnouncementFormProps {
  defaultValues: AnnouncementInput;
  /** Set when correcting an announcement. */
  announcementId?: string;
}

function AnnouncementForm({ defaultValues, announcementId }: AnnouncementFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveAnnouncement = useSaveAnnouncementMutation();
  const form = useValidatedForm(announcementInputSchema, defaultValues);
  const { scope, sendEmail } = defaultValues;
  const isNew = announcementId === undefined;

  function openPosted({ id }: Announcement): void {
    navigation.replace('AnnouncementDetail', { announcementId: id });
  }

  return (
    <FormScreen
      title={t(isNew ? 'announcements.newTitle' : 'announcements.editTitle')}
      submitLabel={isNew ? t('announcements.post') : undefined}
      successMessage={isNew ? t('announcements.posted') : undefined}
      form={form}
      onSubmit={(input, changes) =>
        saveAnnouncement.mutateAsync({ id: announcementId, input, changes })
      }
      onSaved={isNew ? openPosted : undefined}
    >
      <Notice icon="account-multiple-outline" message={t(`announcements.audiences.${scope}`)} />
      <FormTextField
        control={form.control}
        name="title"
        label={t('announcements.titleLabel')}
        autoCapitalize="sentences"
        {...getNextFieldProps(form, 'body')}
      />
      <FormTextField
        control={form.control}
        name="body"
        label={t('announcements.bodyLabel')}
        autoCapitalize="sentences"
        multiline
        style={styles.body}
      />
      {isNew && scope === 'campus' && (
        <FormSwitchField
          control={form.control}
          name="sendEmail"
          label={t('announcements.sendEmail')}
          hint={t('announcements.sendEmailHint')}
        />
      )}
      {sendEmail && <Notice tone="warning" message={t('announcements.editEmailNotice')} />}
    </FormScreen>
  );
}

function AnnouncementEditor({ announcementId }: { announcementId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EditLoader title={t('announcements.editTitle')} query={useAnnouncementQuery(announcementId)}>
      {announcement =>
        announcement.canEdit ? (
          <AnnouncementForm defaultValues={announcement} announcementId={announcementId} />
        ) : (
          <RefusalScreen code="forbidden" />
        )
      }
    </EditLoader>
  );
}

export function AnnouncementFormScreen({ route }: ScreenProps<'AnnouncementForm'>): ReactNode {
  const { scope, scopeId, announcementId } = route.params;
  const { role } = useSession().member;
  const id = useClientId();
  if (announcementId) return <AnnouncementEditor announcementId={announcementId} />;

  // The server also checks that the member teaches the section or belongs to the group.
  const isRoleAllowed = { campus: role === 'admin', section: role !== 'student', group: true };
  if (!isRoleAllowed[scope]) return <RefusalScreen code="forbidden" />;
  return (
    <AnnouncementForm
      defaultValues={{ id, scope, scopeId, title: '', body: '', sendEmail: false }}
    />
  );
}

const styles = StyleSheet.create({ body: { minHeight: 160 } });
