import { termGradeHeaders, type Term, type TermGradeSummary } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTermGradesFile } from '@data/api/imports';
import { useTermSelection } from '@hooks/courses/useTermSelection';
import { useTermGradeSummaryQuery } from '@hooks/imports/importQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import {
  Card,
  Column,
  Hero,
  Notice,
  OnlineButton,
  ProgressBar,
  QueryContent,
  Row,
  Screen,
  ScreenHeader,
  StateView,
  Text,
  TitledBlock,
  useFileDownload,
} from '@presentation/components';
import { brandColors, radius } from '@presentation/theme';
import { TermPicker } from '../courses/TermPicker';
import { ColumnBadges } from './ColumnBadges';

function ExportSummary({
  gradeCount,
  publishedSectionCount,
  sectionCount,
}: TermGradeSummary): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (gradeCount === 0) {
    return (
      <StateView
        icon="file-export-outline"
        title={t('imports.gradeExport.emptyTitle')}
        message={t('imports.gradeExport.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Hero gap="md" padding="xl" style={{ borderRadius: radius.hero }}>
        <Column accessible>
          <Text variant="hero" color={brandColors.onHero}>
            {formatNumber(gradeCount)}
          </Text>
          <Text variant="bodyStrong" color={brandColors.onHero}>
            {t('imports.gradeExport.gradeCount', { count: gradeCount })}
          </Text>
        </Column>
        <ProgressBar hue="onHero" fraction={publishedSectionCount / sectionCount} />
        <Text variant="secondary" color={brandColors.onHeroSecondary}>
          {t('imports.gradeExport.publishedSections', {
            published: formatNumber(publishedSectionCount),
            total: formatNumber(sectionCount),
          })}
        </Text>
      </Hero>
      {publishedSectionCount < sectionCount && (
        <Notice tone="warning" message={t('imports.gradeExport.partialNotice')} />
      )}
      <TitledBlock title={t('imports.columnsHeading')}>
        <Card gap="md">
          <ColumnBadges hue="violet" headers={Object.values(termGradeHeaders)} />
          <Text variant="secondary">{t('imports.gradeExport.reportingHint')}</Text>
        </Card>
      </TitledBlock>
    </>
  );
}

function TermExport({ term, header }: { term: Term; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { saveFile } = useFileDownload();
  const query = useTermGradeSummaryQuery(term.id);
  const file = getTermGradesFile(term.id, t('imports.gradesFileName', { name: term.name }));
  return (
    <Screen
      header={header}
      footer={
        Boolean(query.data?.gradeCount) && (
          <OnlineButton
            icon="tray-arrow-down"
            label={t('imports.gradeExport.download')}
            onPress={() => saveFile(file)}
          />
        )
      }
    >
      <QueryContent query={query} skeleton="detail">
        {summary => <ExportSummary {...summary} />}
      </QueryContent>
    </Screen>
  );
}

export function GradeExportScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const termSelection = useTermSelection();
  const header = (
    <ScreenHeader title={t('admin.tools.gradeExport.title')}>
      <Row>
        <TermPicker {...termSelection} />
      </Row>
    </ScreenHeader>
  );
  if (termSelection.term) return <TermExport term={termSelection.term} header={header} />;
  return (
    <Screen header={header}>
      <QueryContent query={termSelection.termsQuery} skeleton="detail">
        {() => (
          <StateView
            icon="calendar-range-outline"
            title={t('terms.emptyTitle')}
            message={t('terms.emptyMessage')}
            action={{
              label: t('terms.create'),
              onPress: () => navigation.navigate('TermForm', {}),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
