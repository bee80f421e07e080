import { SPREADSHEET_MIME_TYPES, type ImportReport } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '@core/deviceServices';
import { getImportOutcome } from '@core/imports';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { Button, OnlineButton, useFilePicker } from '@presentation/components';

interface ReportButtonProps {
  report: ImportReport;
  saveLabel: string;
  onSave(): void;
  onReplaceFile(file: LocalFile): void;
}

/** The next step after a report: save, choose a corrected file, or leave. */
export function ReportButton({
  report,
  saveLabel,
  onSave,
  onReplaceFile,
}: ReportButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { pickDocument } = useFilePicker();
  switch (getImportOutcome(report)) {
    case 'ready':
      return <OnlineButton label={saveLabel} onPress={onSave} />;
    case 'refused':
      return (
        <OnlineButton
          icon="tray-arrow-up"
          label={t('imports.chooseCorrectedFile')}
          onPress={() => pickDocument(SPREADSHEET_MIME_TYPES, onReplaceFile)}
        />
      );
    case 'applied':
    case 'upToDate':
      return <Button label={t('imports.finish')} onPress={() => navigation.goBack()} />;
  }
}
