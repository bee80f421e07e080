import type { MemberSummary } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { Badge, MemberRow, RoleBadge } from '@presentation/components';
import { joinDetails } from '@shared/formatter';

export function DirectoryRow({ member }: { member: MemberSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isStudent = member.role === 'student';
  const roleBadge = isStudent ? undefined : <RoleBadge role={member.role} />;
  return (
    <MemberRow
      member={member}
      // The number tells students of one name apart. A staff number's 18 digits would not fit.
      subtitle={joinDetails(member.unit, isStudent && member.memberNumber)}
      trailing={member.active ? roleBadge : <Badge label={t('members.statusFilters.inactive')} />}
      onPress={() => navigation.push('MemberProfile', { memberId: member.id })}
    />
  );
}
