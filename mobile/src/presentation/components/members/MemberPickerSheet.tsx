import type { MemberListQuery, MemberSummary } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembersQuery } from '@hooks/members/memberQueries';
import { SearchField } from '../controls/SearchField';
import { Column } from '../layout/Stack';
import { QueryList } from '../lists/QueryList';
import { Sheet } from '../overlays/Sheet';
import { MemberRow } from './MemberRow';

interface MemberPickerSheetProps {
  title: string;
  role?: MemberListQuery['role'];
  /** The sheet stays open, so that several members can be chosen in a row. */
  onSelect(member: MemberSummary): void;
  onClose(): void;
  /** Returns a badge or a spinner for a member who cannot be chosen now, such as one already added. */
  renderStatus?(member: MemberSummary): ReactNode;
  /** Shown under the search field, for example a `Notice` with a refusal. */
  children?: ReactNode;
}

/** Chooses active members by search. */
export function MemberPickerSheet({
  title,
  role,
  onSelect,
  onClose,
  renderStatus,
  children,
}: MemberPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const membersQuery = useMembersQuery({ query: searchText, role, status: 'active' });

  return (
    <Sheet title={title} onClose={onClose} isTall>
      <Column gap="md" paddingX="lg">
        <SearchField placeholder={t('common.search.memberPlaceholder')} onSearch={setSearchText} />
        {children}
      </Column>
      <QueryList
        query={membersQuery}
        items={membersQuery.data}
        getKey={member => member.id}
        searchText={searchText}
        empty={{
          icon: 'account-search-outline',
          title: t('common.search.noMembersTitle'),
          message: t('common.search.noMembersMessage'),
        }}
        renderItem={member => {
          const status = renderStatus?.(member);
          return (
            <MemberRow
              member={member}
              trailing={status || null}
              onPress={status ? undefined : () => onSelect(member)}
            />
          );
        }}
      />
    </Sheet>
  );
}
