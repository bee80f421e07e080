import type { Transcript, TranscriptGrade, TranscriptTerm } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTranscriptQuery } from '@hooks/grades/gradeQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import {
  Badge,
  Card,
  Column,
  Hero,
  ListRow,
  Notice,
  QueryContent,
  Row,
  RowCard,
  Screen,
  ScreenHeader,
  Stat,
  StateView,
  Text,
} from '@presentation/components';
import { brandColors, radius } from '@presentation/theme';
import { joinDetails } from '@shared/formatter';
import { LetterTile } from './GradeBadges';
import { IpsChart } from './IpsChart';

function TranscriptHero({ transcript }: { transcript: Transcript }): ReactNode {
  const { t } = useTranslation();
  const { formatFixedDecimal, formatNumber } = useFormatter();
  const { ipk, credits, terms } = transcript;
  const countedGrades = terms.flatMap(term => term.grades).filter(grade => !grade.isSuperseded);
  return (
    <Hero gap="md" padding="xl" style={{ borderRadius: radius.hero }}>
      <Column accessible>
        <Text variant="label" color={brandColors.onHeroSecondary}>
          {t('grades.transcript.ipkLabel')}
        </Text>
        <Row gap="xs" align="baseline">
          <Text variant="hero" color={brandColors.onHero} maxFontSizeMultiplier={1.3}>
            {formatFixedDecimal(ipk ?? 0)}
          </Text>
          <Text color={brandColors.onHeroSecondary}>/ {formatFixedDecimal(4)}</Text>
        </Row>
      </Column>
      <Row gap="sm" align="flex-start">
        <Stat isOnHero value={formatNumber(credits)} label={t('grades.transcript.creditCount')} />
        <Stat
          isOnHero
          value={formatNumber(countedGrades.length)}
          label={t('grades.transcript.courseCount', { count: countedGrades.length })}
        />
        <Stat
          isOnHero
          value={formatNumber(terms.length)}
          label={t('grades.transcript.termCount', { count: terms.length })}
        />
      </Row>
    </Hero>
  );
}

function GradeRow({ grade }: { grade: TranscriptGrade }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatter();
  return (
    <ListRow
      title={grade.courseTitle}
      subtitle={joinDetails(grade.courseCode, t('courses.credits', { credits: grade.credits }))}
      trailing={
        <Row gap="md">
          <Text variant="label">{formatNumber(grade.finalScore)}</Text>
          <LetterTile letterGrade={grade.letterGrade} />
        </Row>
      }
      onPress={() => navigation.push('CourseDetail', { sectionId: grade.sectionId, tab: 'grades' })}
    >
      {grade.isSuperseded && <Text variant="caption">{t('grades.transcript.superseded')}</Text>}
    </ListRow>
  );
}

function TermGrades({ term }: { term: TranscriptTerm }): ReactNode {
  const { t } = useTranslation();
  const { formatFixedDecimal } = useFormatter();
  return (
    <Column>
      <Row gap="sm" paddingY="sm">
        <Column fill>
          <Text role="heading" variant="heading">
            {term.termName}
          </Text>
          <Text variant="secondary">{t('courses.credits', { credits: term.credits })}</Text>
        </Column>
        <Badge
          hue="indigo"
          label={t('grades.transcript.ips', { value: formatFixedDecimal(term.ips ?? 0) })}
        />
      </Row>
      <RowCard>
        {term.grades.map(grade => (
          <GradeRow key={grade.sectionId} grade={grade} />
        ))}
      </RowCard>
    </Column>
  );
}

function TranscriptContent({ transcript }: { transcript: Transcript }): ReactNode {
  const { t } = useTranslation();
  const { terms } = transcript;
  if (terms.length === 0) {
    return (
      <StateView
        icon="chart-line"
        title={t('grades.transcript.emptyTitle')}
        message={t('grades.transcript.emptyMessage')}
      />
    );
  }
  return (
    <>
      <TranscriptHero transcript={transcript} />
      <Card gap="xs">
        <Text role="heading" variant="bodyStrong">
          {t('grades.transcript.chartTitle')}
        </Text>
        <IpsChart terms={terms} />
      </Card>
      {[...terms].reverse().map(term => (
        <TermGrades key={term.termId} term={term} />
      ))}
      <Notice tone="neutral" message={t('grades.transcript.unofficialNotice')} />
    </>
  );
}

export function TranscriptScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('grades.transcript.title')}
          actions={<Badge hue="amber" label={t('grades.transcript.unofficial')} />}
        />
      }
    >
      <QueryContent query={useTranscriptQuery()}>
        {transcript => <TranscriptContent transcript={transcript} />}
      </QueryContent>
    </Screen>
  );
}
