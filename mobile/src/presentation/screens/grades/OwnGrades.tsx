import type { GradeComponent, ScoredComponent, SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnGradesQuery, useTranscriptQuery } from '@hooks/grades/gradeQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import {
  Badge,
  Card,
  Column,
  IconTile,
  ListRow,
  QueryContent,
  Row,
  RowCard,
  Text,
  TitledBlock,
} from '@presentation/components';
import { useCourseHue, type Hue } from '@presentation/theme';
import { joinDetails } from '@shared/formatter';
import { ComponentProgress } from './ComponentProgress';
import { PublicationBadge } from './GradeBadges';
import { GradeRing } from './GradeRing';

interface PublishedGradesProps {
  finalScore: number;
  publishedAt: string | null;
  components: ScoredComponent[];
  hue: Hue;
}

function PublishedGrades({
  finalScore,
  publishedAt,
  components,
  hue,
}: PublishedGradesProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <>
      <Card>
        <Row accessible gap="lg">
          <GradeRing finalScore={finalScore} hue={hue} />
          <Column fill align="flex-start">
            <Text variant="secondary">{t('grades.finalScore')}</Text>
            <Row gap="xs" align="baseline">
              <Text variant="hero" maxFontSizeMultiplier={1}>
                {formatNumber(finalScore)}
              </Text>
              <Text>/ 100</Text>
            </Row>
            <PublicationBadge publishedAt={publishedAt} />
          </Column>
        </Row>
      </Card>
      <TitledBlock title={t('grades.components')}>
        <RowCard>
          {components.map(({ score, ...component }) => (
            <ComponentProgress
              key={component.id}
              component={component}
              fraction={(score ?? 0) / 100}
              hue={hue}
            >
              {score === null ? (
                <Text variant="secondary">{t('grades.student.blankScore')}</Text>
              ) : (
                <Text variant="heading">{formatNumber(score)}</Text>
              )}
            </ComponentProgress>
          ))}
        </RowCard>
      </TitledBlock>
    </>
  );
}

function UnpublishedGrades({
  components,
  hue,
}: {
  components: GradeComponent[];
  hue: Hue;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <>
      <Card>
        <Row gap="lg">
          <IconTile icon="timer-sand" hue={hue} size={56} />
          <Column fill gap="xxs">
            <Text role="heading" variant="bodyStrong">
              {t('grades.student.unpublishedTitle')}
            </Text>
            <Text variant="secondary">{t('grades.student.unpublishedMessage')}</Text>
          </Column>
        </Row>
      </Card>
      {components.length > 0 && (
        <TitledBlock title={t('grades.student.weights')}>
          <RowCard>
            {components.map(({ id, name, weightPct }) => (
              <ListRow
                key={id}
                title={name}
                trailing={<Badge hue={hue} label={`${formatNumber(weightPct)}%`} />}
              />
            ))}
          </RowCard>
        </TitledBlock>
      )}
    </>
  );
}

function TranscriptLink({ termId }: { termId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatFixedDecimal } = useFormatter();
  const transcript = useTranscriptQuery().data;
  const ips = transcript?.terms.find(term => term.termId === termId)?.ips ?? null;
  const ipk = transcript?.ipk ?? null;
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon="chart-line" />}
        title={t('grades.transcript.title')}
        subtitle={joinDetails(
          ips !== null && t('grades.transcript.ips', { value: formatFixedDecimal(ips) }),
          ipk !== null && t('grades.transcript.ipk', { value: formatFixedDecimal(ipk) }),
        )}
        onPress={() => navigation.navigate('Transcript')}
      />
    </RowCard>
  );
}

export function OwnGrades({ section }: { section: SectionDetail }): ReactNode {
  const hue = useCourseHue(section.courseId);
  return (
    <QueryContent query={useOwnGradesQuery(section.id)}>
      {({ finalScore, publishedAt, components }) => (
        <>
          {finalScore === null ? (
            <UnpublishedGrades components={components} hue={hue} />
          ) : (
            <PublishedGrades
              finalScore={finalScore}
              publishedAt={publishedAt}
              components={components}
              hue={hue}
            />
          )}
          <TranscriptLink termId={section.termId} />
        </>
      )}
    </QueryContent>
  );
}
