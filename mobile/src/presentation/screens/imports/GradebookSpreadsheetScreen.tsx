import { SPREADSHEET_MIME_TYPES, type Gradebook } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getGradebookTitle } from '@core/gradebook';
import type { ScreenProps } from '@core/routes';
import { getGradebookFile } from '@data/api/imports';
import { useUnsavedScores } from '@hooks/grades/useScoreDrafts';
import {
  Card,
  Column,
  Notice,
  OnlineButton,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  StateView,
  Text,
  Tile,
  useFileDownload,
  useFilePicker,
} from '@presentation/components';
import { useTheme } from '@presentation/theme';
import { GradebookLoader, type GradebookScreenProps } from '../grades/GradebookLoader';
import { useEmptyGradebookState } from '../grades/useEmptyGradebookState';
import { ColumnBadges } from './ColumnBadges';
import { useGradebookUpload } from './uploads';

const STEPS = ['download', 'fill', 'import'] as const;

function StepCard({
  step,
  children,
}: {
  step: (typeof STEPS)[number];
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { hues } = useTheme();
  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <Tile hue="green">
          <Text variant="heading" color={hues.green.text}>
            {STEPS.indexOf(step) + 1}
          </Text>
        </Tile>
        <Column fill gap="xxs">
          <Text role="heading" variant="bodyStrong">
            {t(`imports.gradebook.${step}Title`)}
          </Text>
          <Text variant="secondary">{t(`imports.gradebook.${step}Message`)}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

function RoundTripSteps({ gradebook }: { gradebook: Gradebook }): ReactNode {
  const { t } = useTranslation();
  const { saveFile } = useFileDownload();
  const hasUnsavedScores = useUnsavedScores(gradebook).length > 0;
  const { sectionId, courseCode, sectionName, components } = gradebook;
  const fileName = t('imports.gradesFileName', { name: `${courseCode} ${sectionName}` });
  return (
    <>
      {hasUnsavedScores && <Notice tone="warning" message={t('imports.gradebook.unsavedNotice')} />}
      <StepCard step="download">
        <OnlineButton
          variant="tonal"
          size="medium"
          icon="tray-arrow-down"
          label={t('imports.gradebook.download')}
          onPress={() => saveFile(getGradebookFile(sectionId, fileName))}
        />
      </StepCard>
      <StepCard step="fill">
        <ColumnBadges hue="green" headers={components.map(({ name }) => name)} />
      </StepCard>
      <StepCard step="import" />
    </>
  );
}

function GradebookSpreadsheet({ gradebook, query }: GradebookScreenProps): ReactNode {
  const { t } = useTranslation();
  const { pickDocument } = useFilePicker();
  const uploadFile = useGradebookUpload(gradebook.sectionId);
  const emptyState = useEmptyGradebookState(gradebook);
  const canBeScored = gradebook.components.length > 0 && gradebook.students.length > 0;
  return (
    <Screen
      header={
        <ScreenHeader title={t('grades.spreadsheet')} subtitle={getGradebookTitle(gradebook)} />
      }
      footer={
        canBeScored && (
          <OnlineButton
            icon="tray-arrow-up"
            label={t('imports.chooseFile')}
            onPress={() =>
              pickDocument(SPREADSHEET_MIME_TYPES, file => uploadFile({ file, dryRun: true }))
            }
          />
        )
      }
    >
      <ScrollContent query={query}>
        {canBeScored ? <RoundTripSteps gradebook={gradebook} /> : <StateView {...emptyState} />}
      </ScrollContent>
    </Screen>
  );
}

export function GradebookSpreadsheetScreen({
  route,
}: ScreenProps<'GradebookSpreadsheet'>): ReactNode {
  const { t } = useTranslation();
  return (
    <GradebookLoader title={t('grades.spreadsheet')} sectionId={route.params.sectionId}>
      {props => <GradebookSpreadsheet {...props} />}
    </GradebookLoader>
  );
}
