import type { Term } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTermProgress } from '@core/termProgress';
import { useCampusDate } from '@hooks/useCampusDate';
import { useFormatter } from '@hooks/useFormatter';
import { Badge, Column, IconTile, ListRow, ProgressBar, Text } from '@presentation/components';
import { spacing } from '@presentation/theme';

const tileByPhase = {
  upcoming: { icon: 'calendar-clock-outline', hue: 'sky' },
  running: { icon: 'calendar-range-outline', hue: 'amber' },
  ended: { icon: 'archive-outline', hue: 'gray' },
} as const;

export function TermRow({ term, onPress }: { term: Term; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const progress = getTermProgress(term, useCampusDate());
  return (
    <ListRow
      leading={<IconTile {...tileByPhase[progress.phase]} />}
      title={term.name}
      subtitle={`${formatDate(term.startDate, 'medium')} – ${formatDate(term.endDate, 'medium')}`}
      trailing={
        term.isActive ? <Badge hue="green" icon="check" label={t('terms.active')} /> : undefined
      }
      onPress={onPress}
    >
      {progress.phase === 'running' ? (
        <Column gap="xs" style={{ marginTop: spacing.sm }}>
          <ProgressBar hue="amber" fraction={progress.weekNumber / progress.weekCount} />
          <Text variant="label">{t('terms.phases.running', progress)}</Text>
        </Column>
      ) : (
        <Text variant="label">{t(`terms.phases.${progress.phase}`)}</Text>
      )}
    </ListRow>
  );
}
