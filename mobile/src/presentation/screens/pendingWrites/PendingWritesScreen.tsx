import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingWrites } from '@hooks/pendingWrites/usePendingWrites';
import { useNow } from '@hooks/useNow';
import {
  Column,
  Screen,
  ScreenHeader,
  ScrollContent,
  StateView,
  useScrollProps,
} from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { PendingWriteCard } from './PendingWriteCard';

function CardSeparator(): ReactNode {
  return <Column paddingY="xs" />;
}

export function PendingWritesScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const scrollProps = useScrollProps();
  const writes = usePendingWrites();
  const refusedWrites = writes.filter(write => write.refusalCode);
  const waitingWrites = writes.filter(write => !write.refusalCode);
  const subtitle = joinDetails(
    refusedWrites.length > 0 &&
      t('pendingWrites.refusedCount', { writeCount: refusedWrites.length }),
    waitingWrites.length > 0 &&
      t('pendingWrites.waitingCount', { writeCount: waitingWrites.length }),
  );

  return (
    <Screen header={<ScreenHeader title={t('pendingWrites.title')} subtitle={subtitle} />}>
      {writes.length === 0 ? (
        <ScrollContent>
          <StateView
            hue="green"
            icon="cloud-check-outline"
            title={t('pendingWrites.emptyTitle')}
            message={t('pendingWrites.emptyMessage')}
          />
        </ScrollContent>
      ) : (
        <FlashList
          {...scrollProps}
          data={[...refusedWrites, ...waitingWrites]}
          keyExtractor={write => write.id}
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={CardSeparator}
          renderItem={({ item: write }) => (
            <PendingWriteCard
              write={write}
              now={now}
              isBlocked={refusedWrites.some(({ id }) => id === write.parentId)}
            />
          )}
        />
      )}
    </Screen>
  );
}
