import type { ImportProgress } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFormatter } from '@hooks/useFormatter';
import {
  Hero,
  IconTile,
  ListRow,
  Notice,
  ProgressBar,
  Row,
  RowCard,
  Text,
} from '@presentation/components';
import { brandColors, radius } from '@presentation/theme';

const STEPS = ['uploading', 'checking', 'reviewing', 'saving'] as const;

const tileByStatus = {
  done: { icon: 'check', hue: 'green' },
  running: { icon: 'progress-clock', hue: 'indigo' },
  waiting: { icon: 'circle-outline', hue: 'gray' },
} as const;

function Steps({ currentStep }: { currentStep: (typeof STEPS)[number] }): ReactNode {
  const { t } = useTranslation();
  const currentIndex = STEPS.indexOf(currentStep);

  function getStatus(index: number): keyof typeof tileByStatus {
    if (index === currentIndex) return 'running';
    return index < currentIndex ? 'done' : 'waiting';
  }

  return (
    <RowCard>
      {STEPS.map((step, index) => (
        <ListRow
          key={step}
          leading={<IconTile {...tileByStatus[getStatus(index)]} />}
          title={t(`imports.steps.${step}`)}
          subtitle={t(`imports.stepStatuses.${getStatus(index)}`)}
        />
      ))}
    </RowCard>
  );
}

interface ImportProgressViewProps {
  progress: ImportProgress;
  isDryRun: boolean;
}

export function ImportProgressView({ progress, isDryRun }: ImportProgressViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { processedRowCount, totalRowCount } = progress;
  const phase = isDryRun ? 'checking' : 'saving';
  const fraction = totalRowCount === 0 ? 0 : processedRowCount / totalRowCount;
  const counts = { processed: formatNumber(processedRowCount), total: formatNumber(totalRowCount) };
  return (
    <>
      <Hero gap="md" padding="xl" style={{ borderRadius: radius.hero }}>
        <Row gap="sm">
          <Text fill role="heading" variant="heading" color={brandColors.onHero}>
            {t(`imports.progress.${phase}`)}
          </Text>
          {totalRowCount === 0 && <ActivityIndicator aria-hidden color={brandColors.onHero} />}
        </Row>
        <Text variant="hero" color={brandColors.onHero}>{`${Math.floor(fraction * 100)}%`}</Text>
        <ProgressBar hue="onHero" fraction={fraction} />
        <Text variant="secondary" color={brandColors.onHeroSecondary}>
          {totalRowCount === 0 ? t('imports.progress.reading') : t('imports.progress.rows', counts)}
        </Text>
      </Hero>
      <Steps currentStep={phase} />
      <Notice tone="neutral" message={t(`imports.progress.${phase}Hint`)} />
    </>
  );
}
