import {
  activityCategorySchema,
  canCreateActivities,
  type ActivityCategory,
  type ActivityView,
} from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOrganizer } from '@hooks/activities/activityQueries';
import { useSession } from '@hooks/auth/useSession';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  FilterChips,
  IconButton,
  Screen,
  SearchField,
  SegmentedControl,
  TabHeader,
  type StateViewProps,
} from '@presentation/components';
import { ActivityList } from './ActivityList';

export function ActivitiesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreate = canCreateActivities(useSession().member);
  const isOrganizer = useIsOrganizer();
  const [view, setView] = useState<ActivityView>('discover');
  const [category, setCategory] = useState<ActivityCategory | 'all'>('all');
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');

  const views: ActivityView[] =
    isOrganizer || view === 'organizing'
      ? ['discover', 'mine', 'organizing']
      : ['discover', 'mine'];
  const filter = { view, category: category === 'all' ? undefined : category, query: searchText };

  function openForm(): void {
    navigation.navigate('ActivityForm', {});
  }

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    setSearchText('');
  }

  function getEmptyAction(): StateViewProps['action'] {
    if (category !== 'all')
      return { label: t('common.actions.seeAll'), onPress: () => setCategory('all') };
    if (view === 'mine')
      return { label: t('activities.empty.browse'), onPress: () => setView('discover') };
    return canCreate ? { label: t('activities.empty.create'), onPress: openForm } : undefined;
  }

  const header = (
    <TabHeader
      title={t('common.tabs.Activities')}
      actions={
        <>
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            label={t(isSearching ? 'activities.closeSearch' : 'common.actions.search')}
            onPress={toggleSearch}
          />
          {canCreate && (
            <IconButton
              variant="primary"
              icon="plus"
              label={t('activities.form.newTitle')}
              onPress={openForm}
            />
          )}
        </>
      }
    >
      {isSearching && (
        <SearchField
          autoFocus
          placeholder={t('activities.searchPlaceholder')}
          onSearch={setSearchText}
        />
      )}
      <SegmentedControl
        choices={views.map(value => ({ value, label: t(`activities.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <FilterChips
        choices={[
          { value: 'all', label: t('common.all') },
          ...activityCategorySchema.options.map(value => ({
            value,
            label: t(`activities.categoryFilters.${value}`),
          })),
        ]}
        value={category}
        onChange={setCategory}
      />
    </TabHeader>
  );

  const emptyReason = category === 'all' ? view : 'category';
  return (
    <Screen header={header}>
      <ActivityList
        // A new filter starts at the top of its list.
        key={JSON.stringify(filter)}
        filter={filter}
        empty={{
          icon: 'ticket-confirmation-outline',
          title: t(`activities.empty.${emptyReason}.title`),
          message: t(`activities.empty.${emptyReason}.message`),
          action: getEmptyAction(),
        }}
      />
    </Screen>
  );
}
