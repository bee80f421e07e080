import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeQuery, usePendingTasks } from '@hooks/home/homeQueries';
import { QueryList, Screen, ScreenHeader } from '@presentation/components';
import { TaskRow } from './TaskRow';

export function PendingTasksScreen(): ReactNode {
  const { t } = useTranslation();
  const homeQuery = useHomeQuery();
  return (
    <Screen header={<ScreenHeader title={t('home.tasks.title')} />}>
      <QueryList
        query={homeQuery}
        items={usePendingTasks(homeQuery.data)}
        getKey={task => task.key}
        renderItem={task => <TaskRow task={task} />}
        empty={{
          icon: 'check-all',
          hue: 'green',
          title: t('home.tasks.emptyTitle'),
          message: t('home.tasks.emptyMessage'),
        }}
      />
    </Screen>
  );
}
