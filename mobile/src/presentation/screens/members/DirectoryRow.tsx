import type { MemberSummary } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { Badge, MemberRow, RoleBadge } from '@presentation/components';
import { joinDetails } from '@shared/formatter';

interface DirectoryRowProps {
  member: MemberSummary;
  /** Omit it in a list of one role, where the badge would only wrap the names. */
  showsRole?: boolean;
}

export function DirectoryRow({ member, showsRole }: DirectoryRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isStudent = member.role === 'student';
  const roleBadge = showsRole && !isStudent ? <RoleBadge role={member.role} /> : undefined;
  return (
    <MemberRow
      member={member}
      // The number tells students of one name apart. A staff number's 18 digits would not fit.
      subtitle={joinDetails(isStudent && member.memberNumber, member.unit)}
      trailing={member.active ? roleBadge : <Badge label={t('members.statusFilters.inactive')} />}
      onPress={() => navigation.push('MemberProfile', { memberId: member.id })}
    />
  );
}
