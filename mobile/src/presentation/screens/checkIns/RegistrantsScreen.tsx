import {
  canMarkCheckIns,
  getCheckInOpeningTime,
  getCheckInPhase,
  type ActivityDetail,
  type Registrant,
  type WaitlistEntry,
} from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countAttendance, isCheckedIn } from '@core/checkIns';
import { matchesMemberSearch } from '@core/names';
import type { ScreenProps } from '@core/routes';
import { useRegistrantsQuery, useWaitlistQuery } from '@hooks/checkIns/checkInQueries';
import { useCheckInWrites } from '@hooks/checkIns/useCheckInWrites';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import { useIsKeyboardShown } from '@hooks/useIsKeyboardShown';
import { useNow } from '@hooks/useNow';
import {
  FilterChips,
  IconButton,
  MemberRow,
  Notice,
  QueryList,
  Screen,
  ScreenHeader,
  SearchField,
  Stat,
} from '@presentation/components';
import { useActivityShare } from '../activities/useActivityShare';
import { RefusedWritesNotice } from '../pendingWrites/RefusedWritesNotice';
import { AttendanceTotals } from './AttendanceTotals';
import { ManagedActivityLoader } from './ManagedActivityLoader';
import { RegistrantActions } from './RegistrantActions';
import { CheckInRow, WaitlistRow } from './RegistrantRows';
import { useCheckInToggle } from './useCheckInToggle';

const CHECK_IN_FILTERS = ['all', 'notCheckedIn', 'waitlist'] as const;
const REGISTRATION_FILTERS = ['all', 'waitlist'] as const;
type Filter = (typeof CHECK_IN_FILTERS)[number];

function RegistrantList({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  const shareActivity = useActivityShare(activity);
  const isKeyboardShown = useIsKeyboardShown();
  const phase = getCheckInPhase(activity, useNow());
  const registrantsQuery = useRegistrantsQuery(activity.id, { isPolling: phase === 'open' });
  const waitlistQuery = useWaitlistQuery(activity.id);
  const writes = useCheckInWrites(activity.id);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  // These stay under "Not checked in" until the filter changes, so that a wrong tap can be undone.
  const [tappedIds, setTappedIds] = useState<string[]>([]);
  const toggleCheckIn = useCheckInToggle(activity, id => setTappedIds(ids => [...ids, id]));

  function matchesFilter(registrant: Registrant): boolean {
    if (filter === 'all') return true;
    return !isCheckedIn(registrant, writes) || tappedIds.includes(registrant.memberId);
  }

  function changeFilter(newFilter: Filter): void {
    setFilter(newFilter);
    setTappedIds([]);
  }

  function renderEntry(entry: Registrant | WaitlistEntry): ReactNode {
    const { member, memberId } = entry;
    if ('waitlistPosition' in entry) return <WaitlistRow entry={entry} />;
    if (canMarkCheckIns(phase)) {
      return (
        <CheckInRow registrant={entry} write={writes.get(memberId)} onToggle={toggleCheckIn} />
      );
    }
    return (
      <MemberRow
        member={member}
        onPress={() => navigation.navigate('MemberProfile', { memberId })}
      />
    );
  }

  const registrants = registrantsQuery.data;
  const entries: (Registrant | WaitlistEntry)[] | undefined =
    filter === 'waitlist' ? waitlistQuery.data : registrants?.filter(matchesFilter);
  const filters = canMarkCheckIns(phase) ? CHECK_IN_FILTERS : REGISTRATION_FILTERS;
  const waitlistCount = waitlistQuery.data?.length ?? activity.waitlistCount;
  const offersSharing = filter === 'all' && activity.status === 'open';
  const openingTime = formatDateTime(getCheckInOpeningTime(activity), 'short');

  // On a small phone, the totals and actions would leave no room for matches above the keyboard.
  const header = registrants && registrants.length + waitlistCount > 0 && (
    <>
      {!isKeyboardShown && (
        <>
          <AttendanceTotals {...countAttendance(registrants, writes)}>
            <Stat value={formatNumber(waitlistCount)} label={t('checkIns.waitlisted')} />
          </AttendanceTotals>
          <RegistrantActions activity={activity} phase={phase} />
          {phase === 'upcoming' && (
            <Notice icon="clock-outline" message={t('checkIns.opensAt', { time: openingTime })} />
          )}
        </>
      )}
      <RefusedWritesNotice writes={Array.from(writes.values())} />
      <SearchField placeholder={t('checkIns.registrants.search')} onSearch={setSearchText} />
      <FilterChips
        choices={filters.map(value => ({ value, label: t(`checkIns.filters.${value}.label`) }))}
        value={filter}
        onChange={changeFilter}
      />
    </>
  );

  return (
    <QueryList
      query={{
        ...(filter === 'waitlist' ? waitlistQuery : registrantsQuery),
        refetch: () => Promise.all([registrantsQuery.refetch(), waitlistQuery.refetch()]),
      }}
      items={entries?.filter(({ member }) => matchesMemberSearch(member, searchText))}
      getKey={entry => entry.memberId}
      renderItem={renderEntry}
      searchText={searchText}
      header={header}
      empty={{
        icon: 'account-multiple-outline',
        title: t(`checkIns.filters.${filter}.emptyTitle`),
        message: t(`checkIns.filters.${filter}.emptyMessage`),
        action: offersSharing
          ? { label: t('activities.detail.share'), onPress: shareActivity }
          : undefined,
      }}
    />
  );
}

export function RegistrantsScreen({ route, navigation }: ScreenProps<'Registrants'>): ReactNode {
  const { t } = useTranslation();
  const { activityId } = route.params;
  const title = t('checkIns.registrants.title');
  const unitsButton = (
    <IconButton
      icon="chart-box-outline"
      label={t('checkIns.units.title')}
      onPress={() => navigation.navigate('UnitAttendance', { activityId })}
    />
  );

  return (
    <ManagedActivityLoader activityId={activityId} title={title} skeleton="rows">
      {activity => (
        <Screen
          header={<ScreenHeader title={title} subtitle={activity.title} actions={unitsButton} />}
        >
          <RegistrantList activity={activity} />
        </Screen>
      )}
    </ManagedActivityLoader>
  );
}
