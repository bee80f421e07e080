import type { LetterGrade } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@hooks/useFormatter';
import { Badge, Text, Tile } from '@presentation/components';
import { useTheme, type Hue } from '@presentation/theme';

export const hueByLetterGrade: Record<LetterGrade, Hue> = {
  A: 'green',
  AB: 'teal',
  B: 'sky',
  BC: 'indigo',
  C: 'amber',
  D: 'orange',
  E: 'rose',
};

export function LetterTile({ letterGrade }: { letterGrade: LetterGrade }): ReactNode {
  const hue = hueByLetterGrade[letterGrade];
  const { text } = useTheme().hues[hue];
  return (
    <Tile hue={hue}>
      <Text variant="bodyStrong" color={text} maxFontSizeMultiplier={1.3}>
        {letterGrade}
      </Text>
    </Tile>
  );
}

export function PublicationBadge({ publishedAt }: { publishedAt: string | null }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (!publishedAt) return <Badge icon="eye-off-outline" label={t('grades.notPublished')} />;
  const date = formatDate(publishedAt, 'dayMonth');
  return <Badge hue="green" icon="check" label={t('grades.publishedOn', { date })} />;
}

export function WeightTotalBadge({ weightTotal }: { weightTotal: number }): ReactNode {
  const { t } = useTranslation();
  const label = t('grades.weightTotal', { weightTotal });
  return weightTotal === 100 ? (
    <Badge hue="green" icon="check" label={label} />
  ) : (
    <Badge hue="amber" icon="alert-outline" label={label} />
  );
}
