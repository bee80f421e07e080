import { materialInputSchema } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '@core/deviceServices';
import {
  FileRow,
  FormTextField,
  OnlineButton,
  RowCard,
  SheetFrame,
  useValidatedForm,
} from '@presentation/components';

interface MaterialTitleSheetProps {
  file: LocalFile;
  onConfirm(title: string): void;
  onClose(): void;
}

function suggestTitle(fileName: string): string {
  return fileName.replace(/\.\w+$/, '').replace(/_+/g, ' ');
}

export function MaterialTitleSheet({
  file,
  onConfirm,
  onClose,
}: MaterialTitleSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm(materialInputSchema, { title: suggestTitle(file.name) });
  const submitForm = form.handleSubmit(({ title }) => {
    onClose();
    onConfirm(title);
  });

  return (
    <SheetFrame title={t('materials.add')} onClose={onClose}>
      <RowCard>
        <FileRow file={{ ...file, fileName: file.name }} />
      </RowCard>
      <FormTextField
        control={form.control}
        name="title"
        label={t('materials.title')}
        hint={t('materials.titleHint')}
        autoCapitalize="sentences"
      />
      <OnlineButton icon="tray-arrow-up" label={t('materials.upload')} onPress={submitForm} />
    </SheetFrame>
  );
}
