import { IMAGE_MIME_TYPES } from '@sivitas/contract';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '@core/deviceServices';
import type { RemoteFile } from '@data/http/httpClient';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useServices } from '@hooks/useServices';
import { useToast } from '../overlays/ToastProvider';
import { useConfirmation } from '../overlays/useConfirmation';
import { useTransfer } from './useTransfer';

interface FileDownload {
  /** Shows an image in the app, and any other file in the system's viewer. */
  openFile(file: RemoteFile): void;
  /** Lets the member choose where to keep the file. */
  saveFile(file: RemoteFile): void;
}

export function useFileDownload(): FileDownload {
  const { t } = useTranslation();
  const { http, device } = useServices();
  const navigation = useAppNavigation();
  const runTransfer = useTransfer();
  const showConfirmation = useConfirmation();
  const { showSuccess, showFailure } = useToast();

  async function saveLocalFile(file: LocalFile): Promise<void> {
    if ((await device.localFiles.saveFile(file)) === 'saved') showSuccess(t('files.saved'));
  }

  async function openLocalFile(file: LocalFile): Promise<void> {
    if (IMAGE_MIME_TYPES.includes(file.mimeType)) {
      navigation.navigate('ImageViewer', { uri: file.uri, title: file.name });
    } else if ((await device.localFiles.openFile(file)) === 'noViewer') {
      showConfirmation({
        icon: 'file-question-outline',
        title: t('files.noViewerTitle'),
        message: t('files.noViewerMessage'),
        action: {
          label: t('files.saveFile'),
          worksOffline: true,
          onConfirm: () => saveLocalFile(file),
        },
      });
    }
  }

  function downloadFile(
    file: RemoteFile,
    handleFile: (localFile: LocalFile) => Promise<void>,
  ): void {
    runTransfer({
      direction: 'download',
      fileName: file.fileName,
      transferFile: controls => http.downloadFile(file, controls),
      onSuccess: localFile => handleFile(localFile).catch(showFailure),
    });
  }

  return {
    openFile: file => downloadFile(file, openLocalFile),
    saveFile: file => downloadFile(file, saveLocalFile),
  };
}
