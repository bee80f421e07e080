import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { useIsKeyboardShown } from '@hooks/useIsKeyboardShown';
import {
  IconButton,
  OnlineButton,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '@presentation/components';
import { MemberDirectory } from './MemberDirectory';

const STATUS_FILTERS = ['all', 'active', 'inactive'] as const;

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactNode {
  const { t } = useTranslation();
  const [statusFilter, setStatusFilter] = useState<(typeof STATUS_FILTERS)[number]>('all');
  // On a small phone, the footer would leave no room for matches above the keyboard.
  const isKeyboardShown = useIsKeyboardShown();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('members.title')}
          actions={
            <IconButton
              icon="file-table-outline"
              label={t('imports.reviewTitle.members')}
              onPress={() => navigation.navigate('Import')}
            />
          }
        >
          <SegmentedControl
            choices={STATUS_FILTERS.map(value => ({
              value,
              label: t(`members.statusFilters.${value}`),
            }))}
            value={statusFilter}
            onChange={setStatusFilter}
          />
        </ScreenHeader>
      }
      footer={
        !isKeyboardShown && (
          <OnlineButton
            icon="plus"
            label={t('members.newTitle')}
            onPress={() => navigation.navigate('MemberForm', {})}
          />
        )
      }
    >
      <MemberDirectory status={statusFilter === 'all' ? undefined : statusFilter} />
    </Screen>
  );
}
