import type { Member } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResetSignInMutation, useSetMemberActiveMutation } from '@hooks/members/memberQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import { IconTile, ListRow, RowCard, TitledBlock, useConfirmation } from '@presentation/components';

const appearanceByAction = {
  resetSignIn: { icon: 'lock-reset', hue: 'amber', tone: 'warning' },
  deactivate: { icon: 'account-off-outline', hue: 'rose', tone: 'danger' },
  reactivate: { icon: 'account-check-outline', hue: 'green', tone: 'primary' },
} as const;

/** What an admin can do to a member's access. */
export function AccountBlock({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const showConfirmation = useConfirmation();
  const resetSignIn = useResetSignInMutation();
  const setMemberActive = useSetMemberActiveMutation();

  function renderActionRow(
    action: keyof typeof appearanceByAction,
    onConfirm: () => Promise<Member>,
  ): ReactNode {
    const { icon, hue, tone } = appearanceByAction[action];
    const label = t(`members.${action}.label`);
    return (
      <ListRow
        leading={<IconTile icon={icon} hue={hue} />}
        title={label}
        subtitle={t(`members.${action}.description`)}
        onPress={() =>
          showConfirmation({
            icon,
            tone,
            title: t(`members.${action}.title`),
            message: t(`members.${action}.message`, { name: member.fullName }),
            action: { label, onConfirm, successMessage: t(`members.${action}.success`) },
          })
        }
      />
    );
  }

  return (
    <TitledBlock title={t('members.account')}>
      <RowCard>
        {member.canOrganize && (
          <ListRow
            leading={<IconTile icon="ticket-confirmation-outline" hue="orange" />}
            title={t('members.fields.canOrganize')}
            subtitle={t('members.hints.canOrganize')}
          />
        )}
        <ListRow
          leading={<IconTile icon="history" hue="gray" />}
          title={t('audit.recordTitle')}
          subtitle={t('members.addedOn', { date: formatDate(member.createdAt, 'long') })}
          onPress={() => navigation.navigate('AuditLog', { entityId: member.id })}
        />
        {member.hasSsoSubject ? (
          renderActionRow('resetSignIn', () => resetSignIn.mutateAsync(member.id))
        ) : (
          <ListRow
            leading={<IconTile icon="link-variant-off" hue="gray" />}
            title={t('members.unlinkedTitle')}
            subtitle={t('members.unlinkedDescription')}
          />
        )}
        {renderActionRow(member.active ? 'deactivate' : 'reactivate', () =>
          setMemberActive.mutateAsync({ memberId: member.id, active: !member.active }),
        )}
      </RowCard>
    </TitledBlock>
  );
}
