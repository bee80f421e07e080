import { roleSchema, type MemberListQuery, type Role } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembersQuery } from '@hooks/members/memberQueries';
import { useIsKeyboardShown } from '@hooks/useIsKeyboardShown';
import { Column, FilterChips, QueryList, SearchField } from '@presentation/components';
import { spacing } from '@presentation/theme';
import { DirectoryRow } from './DirectoryRow';

const ROLE_FILTERS = ['all', ...roleSchema.options] as const;

/** The searchable member list of the Community tab and of member administration. */
export function MemberDirectory({ status }: Pick<MemberListQuery, 'status'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [roleFilter, setRoleFilter] = useState<Role | 'all'>('all');
  // Unused chips would take the height of a match above a small phone's keyboard.
  const showsRoleFilters = !useIsKeyboardShown() || roleFilter !== 'all';
  const membersQuery = useMembersQuery({
    status,
    query: searchText || undefined,
    role: roleFilter === 'all' ? undefined : roleFilter,
  });

  return (
    <>
      <Column gap="md" paddingX="lg" paddingY="xs" style={{ marginBottom: spacing.xs }}>
        <SearchField placeholder={t('common.search.memberPlaceholder')} onSearch={setSearchText} />
        {showsRoleFilters && (
          <FilterChips
            choices={ROLE_FILTERS.map(value => ({
              value,
              label: t(`members.roleFilters.${value}`),
            }))}
            value={roleFilter}
            onChange={setRoleFilter}
          />
        )}
      </Column>
      <QueryList
        // A new filter starts at the top of its list.
        key={`${status}:${roleFilter}`}
        query={membersQuery}
        items={membersQuery.data}
        getKey={member => member.id}
        renderItem={member => <DirectoryRow member={member} showsRole={roleFilter === 'all'} />}
        searchText={searchText}
        empty={{
          icon: 'account-search-outline',
          title: t('members.emptyTitle'),
          message: t('members.emptyMessage'),
        }}
      />
    </>
  );
}
