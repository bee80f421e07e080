import type { MemberListQuery, MemberSummary } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembersQuery } from '@hooks/members/memberQueries';
import { describeFailure } from '@shared/failureMessages';
import { SearchField } from '../controls/SearchField';
import { Notice } from '../display/Notice';
import { Column } from '../layout/Stack';
import { QueryList } from '../lists/QueryList';
import { Sheet } from '../overlays/Sheet';
import { Spinner } from '../states/Spinner';
import { MemberRow } from './MemberRow';

interface MemberPickerSheetProps {
  title: string;
  role?: MemberListQuery['role'];
  /**
   * The sheet stays open, so that several members can be chosen in a row. It shows progress until
   * a returned promise settles, and the reason if that rejects.
   */
  onSelect(member: MemberSummary): unknown;
  onClose(): void;
  /** Returns a badge for a member who cannot be chosen now, such as one already added. */
  renderStatus?(member: MemberSummary): ReactNode;
  /** Shown under the search field. */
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
  const [busyIds, setBusyIds] = useState<string[]>([]);
  const [failure, setFailure] = useState<{ title: string; message: string } | null>(null);

  async function selectMember(member: MemberSummary): Promise<void> {
    setFailure(null);
    setBusyIds(ids => [...ids, member.id]);
    try {
      await onSelect(member);
    } catch (error) {
      setFailure({ title: member.fullName, message: describeFailure(t, error) });
    }
    setBusyIds(ids => ids.filter(id => id !== member.id));
  }

  return (
    <Sheet title={title} onClose={onClose} isTall>
      <Column gap="md" paddingX="lg">
        <SearchField placeholder={t('common.search.memberPlaceholder')} onSearch={setSearchText} />
        {children}
        {failure && <Notice tone="error" {...failure} />}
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
          const status = busyIds.includes(member.id) ? <Spinner /> : renderStatus?.(member);
          return (
            <MemberRow
              member={member}
              trailing={status || null}
              onPress={status ? undefined : () => selectMember(member)}
            />
          );
        }}
      />
    </Sheet>
  );
}
