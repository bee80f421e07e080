import type { Material } from '@sivitas/contract';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '@core/deviceServices';
import {
  useRemoveMaterialMutation,
  useUploadMaterialMutation,
} from '@hooks/materials/materialQueries';
import {
  useConfirmation,
  useFilePicker,
  useSheet,
  useToast,
  useTransfer,
} from '@presentation/components';
import { MaterialTitleSheet } from './MaterialTitleSheet';

interface MaterialActions {
  /** Asks for a file and its title, then uploads it. */
  addMaterial(): void;
  confirmRemoval(material: Material): void;
}

export function useMaterialActions(sectionId: string): MaterialActions {
  const { t } = useTranslation();
  const uploadMaterial = useUploadMaterialMutation();
  const removeMaterial = useRemoveMaterialMutation();
  const { pickAttachment } = useFilePicker();
  const openSheet = useSheet();
  const runTransfer = useTransfer();
  const showConfirmation = useConfirmation();
  const { showSuccess } = useToast();

  function uploadFile(file: LocalFile, title: string): void {
    const fields = { id: createUuid(), title };
    runTransfer({
      direction: 'upload',
      fileName: file.name,
      transferFile: controls =>
        uploadMaterial.mutateAsync({ sectionId, fields, file, ...controls }),
      onSuccess: () => showSuccess(t('materials.added')),
    });
  }

  function promptForTitle(file: LocalFile): void {
    openSheet(closeSheet => (
      <MaterialTitleSheet
        file={file}
        onConfirm={title => uploadFile(file, title)}
        onClose={closeSheet}
      />
    ));
  }

  return {
    addMaterial: () => pickAttachment(promptForTitle),
    confirmRemoval: ({ id, title }) =>
      showConfirmation({
        icon: 'trash-can-outline',
        tone: 'danger',
        title: t('materials.removeTitle'),
        message: t('materials.removeMessage', { title }),
        action: {
          label: t('common.actions.remove'),
          successMessage: t('materials.removed'),
          onConfirm: () => removeMaterial.mutateAsync(id),
        },
      }),
  };
}
