import type { MemberSummary } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembersQuery } from '@hooks/members/memberQueries';
import { RowCard, TitledBlock } from '@presentation/components';
import { DirectoryRow } from './DirectoryRow';

const MAX_ROW_COUNT = 4;

/** A few members who share `member`'s unit and role. Renders nothing until there are any. */
export function SameUnitBlock({ member }: { member: MemberSummary }): ReactNode {
  const { t } = useTranslation();
  const { data: matches = [] } = useMembersQuery({
    query: member.unit,
    role: member.role,
    status: 'active',
  });
  const otherMembers = matches.filter(({ id, unit }) => id !== member.id && unit === member.unit);
  if (otherMembers.length === 0) return null;
  return (
    <TitledBlock title={t('members.sameUnit')}>
      <RowCard>
        {otherMembers.slice(0, MAX_ROW_COUNT).map(otherMember => (
          <DirectoryRow key={otherMember.id} member={otherMember} />
        ))}
      </RowCard>
    </TitledBlock>
  );
}
