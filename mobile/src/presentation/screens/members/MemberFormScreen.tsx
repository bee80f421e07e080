import {
  memberInputSchema,
  roleSchema,
  type MemberInput,
  type VisibleMember,
} from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { useMemberQuery, useSaveMemberMutation } from '@hooks/members/memberQueries';
import {
  EditLoader,
  FormChoiceField,
  FormScreen,
  FormSwitchField,
  FormTextField,
  getNextFieldProps,
  Notice,
  useValidatedForm,
} from '@presentation/components';

// Deactivation has its own confirmation, so saving this form never changes `active`.
const memberFormSchema = memberInputSchema.omit({ active: true });

const NEW_MEMBER_VALUES: MemberInput = {
  fullName: '',
  memberNumber: '',
  email: '',
  role: 'student',
  unit: '',
  canOrganize: false,
};

function MemberForm({ member }: { member?: VisibleMember }): ReactNode {
  const { t } = useTranslation();
  const saveMember = useSaveMemberMutation();
  const form = useValidatedForm(memberFormSchema, member ?? NEW_MEMBER_VALUES);
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const { dirtyFields } = useFormState({ control });
  const isIdentifierEdited = dirtyFields.email || dirtyFields.memberNumber;

  return (
    <FormScreen
      title={t(member ? 'members.editTitle' : 'members.newTitle')}
      subtitle={member?.fullName}
      submitLabel={member ? undefined : t('members.create')}
      successMessage={member ? undefined : t('members.created')}
      form={form}
      onSubmit={(input, changes) => saveMember.mutateAsync({ id: member?.id, input, changes })}
    >
      <FormTextField
        control={control}
        name="fullName"
        icon="account-outline"
        label={t('members.fields.fullName')}
        hint={t('members.hints.fullName')}
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps(form, 'memberNumber')}
      />
      <FormTextField
        control={control}
        name="memberNumber"
        icon="card-account-details-outline"
        label={t('members.fields.memberNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...getNextFieldProps(form, 'email')}
      />
      <FormTextField
        control={control}
        name="email"
        icon="email-outline"
        label={t('members.fields.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        {...getNextFieldProps(form, 'unit')}
      />
      {member && isIdentifierEdited && (
        <Notice tone="warning" message={t('members.signInNotice')} />
      )}
      <FormTextField
        control={control}
        name="unit"
        icon="school-outline"
        label={t('common.form.optional', { label: t('members.fields.unit') })}
        hint={t('members.hints.unit')}
        autoCapitalize="words"
      />
      <FormChoiceField
        control={control}
        name="role"
        variant="dropdown"
        label={t('members.fields.role')}
        choices={roleSchema.options.map(value => ({ value, label: t(`common.roles.${value}`) }))}
      />
      {role === 'admin' ? (
        <Notice icon="shield-crown-outline" message={t('members.adminNotice')} />
      ) : (
        <FormSwitchField
          control={control}
          name="canOrganize"
          label={t('members.fields.canOrganize')}
          hint={t('members.hints.canOrganize')}
        />
      )}
    </FormScreen>
  );
}

function MemberEditor({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EditLoader title={t('members.editTitle')} query={useMemberQuery(memberId)}>
      {member => <MemberForm member={member} />}
    </EditLoader>
  );
}

export function MemberFormScreen({ route }: ScreenProps<'MemberForm'>): ReactNode {
  const { memberId } = route.params;
  return memberId ? <MemberEditor memberId={memberId} /> : <MemberForm />;
}
