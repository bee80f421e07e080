import type { ActivityHistoryEntry } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { useActivityHistoryQuery } from '@hooks/checkIns/checkInQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import {
  Badge,
  DateTile,
  FilterChips,
  Hero,
  ListRow,
  QueryList,
  Row,
  Screen,
  ScreenHeader,
  Stat,
  Text,
} from '@presentation/components';
import { brandColors, radius } from '@presentation/theme';
import { joinDetails } from '@shared/formatter';

function OutcomeBadge({ entry }: { entry: ActivityHistoryEntry }): ReactNode {
  const { t } = useTranslation();
  if (entry.certificateNumber) {
    return <Badge hue="amber" icon="certificate-outline" label={t('checkIns.certificate.title')} />;
  }
  if (entry.checkedInAt) return <Badge hue="green" icon="check" label={t('checkIns.checkedIn')} />;
  return <Badge label={t('checkIns.notCheckedIn')} />;
}

function HistoryRow({ entry }: { entry: ActivityHistoryEntry }): ReactNode {
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const routeName = entry.certificateNumber ? 'Certificate' : 'ActivityDetail';
  return (
    <ListRow
      leading={<DateTile date={entry.startAt} hue={entry.checkedInAt ? 'indigo' : 'gray'} />}
      title={entry.activityTitle}
      subtitle={joinDetails(formatDate(entry.startAt, 'medium'), entry.place)}
      onPress={() => navigation.navigate(routeName, { activityId: entry.activityId })}
    >
      <Row paddingY="xs">
        <OutcomeBadge entry={entry} />
      </Row>
    </ListRow>
  );
}

export function ActivityHistoryScreen({ navigation }: ScreenProps<'ActivityHistory'>): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const query = useActivityHistoryQuery();
  const [filter, setFilter] = useState<'all' | 'certificates'>('all');
  const entries = query.data ?? [];
  const certifiedEntries = entries.filter(entry => entry.certificateNumber !== null);
  const attendedCount = entries.filter(entry => entry.checkedInAt !== null).length;

  const header = entries.length > 0 && (
    <>
      <Hero gap="md" padding="xl" style={{ borderRadius: radius.hero }}>
        <Row gap="md" align="flex-start">
          <Stat
            isOnHero
            value={formatNumber(attendedCount)}
            label={t('checkIns.history.attended')}
          />
          <Stat
            isOnHero
            value={formatNumber(certifiedEntries.length)}
            label={t('checkIns.history.certificates.total', { count: certifiedEntries.length })}
          />
        </Row>
        <Text variant="secondary" color={brandColors.onHero}>
          {t('checkIns.history.supplementHint')}
        </Text>
      </Hero>
      <FilterChips
        choices={[
          { value: 'all', label: t('common.all') },
          { value: 'certificates', label: t('checkIns.history.certificates.label') },
        ]}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('checkIns.history.title')} />}>
      <QueryList
        query={query}
        items={filter === 'all' ? query.data : certifiedEntries}
        getKey={entry => entry.activityId}
        renderItem={entry => <HistoryRow entry={entry} />}
        header={header}
        empty={{
          icon: 'certificate-outline',
          title: t(`checkIns.history.${filter}.emptyTitle`),
          message: t(`checkIns.history.${filter}.emptyMessage`),
          action: {
            label: t('checkIns.history.findActivities'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Activities' }),
          },
        }}
      />
    </Screen>
  );
}
