import { calculateMeanScore, countBlankScores, type Gradebook } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listFinalScores } from '@core/gradebook';
import { useUnsavedScores } from '@hooks/grades/useScoreDrafts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import { Card, Icon, Notice, Row, Stat, Text } from '@presentation/components';
import { useTheme } from '@presentation/theme';
import { PublicationBadge } from './GradeBadges';

function UnsavedScoresNotice({ gradebook }: { gradebook: Gradebook }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unsavedScores = useUnsavedScores(gradebook);
  const componentId = unsavedScores[0]?.component.id;
  if (!componentId) return null;
  return (
    <Notice
      tone="warning"
      icon="content-save-alert-outline"
      message={t('grades.unsavedCount', { count: unsavedScores.length })}
      action={{
        label: t('common.actions.review'),
        onPress: () =>
          navigation.navigate('GradeEditor', { sectionId: gradebook.sectionId, componentId }),
      }}
    />
  );
}

interface GradebookSummaryProps {
  gradebook: Gradebook;
  /** Makes the card a link to the final grades. */
  onOpenPreview?(): void;
  /** Shown under the figures. */
  children?: ReactNode;
}

/** The publication status and the class's figures, from saved scores. */
export function GradebookSummary({
  gradebook,
  onOpenPreview,
  children,
}: GradebookSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const meanScore = calculateMeanScore(listFinalScores(gradebook));
  return (
    <>
      <UnsavedScoresNotice gradebook={gradebook} />
      <Card gap="md" onPress={onOpenPreview}>
        <Row wrap gap="sm" justify="space-between">
          <PublicationBadge publishedAt={gradebook.publishedAt} />
          {onOpenPreview && (
            <Row gap="xs">
              <Text variant="labelStrong" color={colors.primary}>
                {t('grades.preview.title')}
              </Text>
              <Icon name="chevron-right" color={colors.primary} />
            </Row>
          )}
        </Row>
        <Row gap="sm" align="flex-start">
          <Stat
            value={formatNumber(gradebook.students.length)}
            label={t('grades.summary.students')}
          />
          <Stat
            value={meanScore === null ? '–' : formatNumber(meanScore)}
            label={t('grades.summary.mean')}
          />
          <Stat
            value={formatNumber(countBlankScores(gradebook))}
            label={t('grades.summary.blanks')}
          />
        </Row>
        {children}
      </Card>
    </>
  );
}
