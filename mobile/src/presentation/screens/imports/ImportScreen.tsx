import {
  importKindSchema,
  importTemplateHeaders,
  SPREADSHEET_MIME_TYPES,
  type ImportKind,
} from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTemplateFile } from '@data/api/imports';
import { useTermSelection } from '@hooks/courses/useTermSelection';
import { useLanguage } from '@hooks/useLanguage';
import {
  Card,
  Column,
  Icon,
  IconTile,
  ListRow,
  OnlineButton,
  Row,
  RowCard,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
  TitledBlock,
  Touchable,
  useFileDownload,
  useFilePicker,
} from '@presentation/components';
import { useTheme } from '@presentation/theme';
import { TermPicker } from '../courses/TermPicker';
import { ColumnBadges } from './ColumnBadges';
import { useImportUpload } from './uploads';

const tileByKind = {
  members: { icon: 'account-multiple-outline', hue: 'indigo' },
  courses: { icon: 'book-open-page-variant-outline', hue: 'teal' },
  sections: { icon: 'calendar-range-outline', hue: 'amber' },
  enrollments: { icon: 'account-plus-outline', hue: 'sky' },
} as const;

interface KindRowProps {
  kind: ImportKind;
  isSelected: boolean;
  onSelect(kind: ImportKind): void;
}

function KindRow({ kind, isSelected, onSelect }: KindRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect(kind)}>
      <ListRow
        leading={<IconTile {...tileByKind[kind]} />}
        title={t(`imports.kinds.${kind}.title`)}
        subtitle={t(`imports.kinds.${kind}.description`)}
        trailing={
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            size={24}
            color={isSelected ? colors.primary : undefined}
          />
        }
      />
    </Touchable>
  );
}

function TemplateCard({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { saveFile } = useFileDownload();
  const fileName = t('imports.templateFileName', { kind: t(`imports.kinds.${kind}.title`) });
  return (
    <Card gap="md">
      <ColumnBadges headers={importTemplateHeaders[kind][language]} hue={tileByKind[kind].hue} />
      <Text variant="secondary">{t(`imports.kinds.${kind}.hint`)}</Text>
      <OnlineButton
        variant="tonal"
        size="medium"
        icon="tray-arrow-down"
        label={t('imports.downloadTemplate')}
        onPress={() => saveFile(getTemplateFile(kind, language, fileName))}
      />
    </Card>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ImportKind>('members');
  const termSelection = useTermSelection();
  const { pickDocument } = useFilePicker();
  const uploadFile = useImportUpload();
  const termId = kind === 'sections' || kind === 'enrollments' ? termSelection.term?.id : undefined;

  function chooseFile(): Promise<void> {
    return pickDocument(SPREADSHEET_MIME_TYPES, file =>
      uploadFile({ kind, file, termId, dryRun: true, overrideConflict: false }),
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('imports.title')} />}
      footer={
        <OnlineButton icon="tray-arrow-up" label={t('imports.chooseFile')} onPress={chooseFile} />
      }
    >
      <ScrollContent gap="lg">
        <TitledBlock title={t('imports.kindHeading')}>
          <Column role="radiogroup" aria-label={t('imports.kindHeading')}>
            <RowCard>
              {importKindSchema.options.map(option => (
                <KindRow
                  key={option}
                  kind={option}
                  isSelected={option === kind}
                  onSelect={setKind}
                />
              ))}
            </RowCard>
          </Column>
        </TitledBlock>
        {termId !== undefined && (
          <Row wrap gap="sm" justify="space-between">
            <Text variant="heading">{t('courses.term')}</Text>
            <TermPicker {...termSelection} />
          </Row>
        )}
        <TitledBlock title={t('imports.columnsHeading')}>
          <TemplateCard kind={kind} />
        </TitledBlock>
        <Text variant="secondary" align="center">
          {t('imports.fileLimits')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
