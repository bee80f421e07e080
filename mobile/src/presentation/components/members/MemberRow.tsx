import type { MemberSummary, Role } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hue } from '@presentation/theme';
import { joinDetails } from '@shared/formatter';
import { Badge } from '../display/Badge';
import { ListRow, type ListRowProps } from '../display/ListRow';
import { Avatar } from './Avatar';

const hueByRole: Record<Role, Hue> = { student: 'indigo', lecturer: 'teal', admin: 'violet' };

export function RoleBadge({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  return <Badge hue={hueByRole[role]} label={t(`common.roles.${role}`)} />;
}

/** The subtitle defaults to the member number and the unit. */
export function MemberRow({
  member,
  ...props
}: { member: MemberSummary } & Omit<ListRowProps, 'title' | 'leading'>): ReactNode {
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.fullName}
      subtitle={joinDetails(member.memberNumber, member.unit)}
      {...props}
    />
  );
}
