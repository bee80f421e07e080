import { MAX_FILE_SIZE_BYTES, MAX_IMAGE_DIMENSION_PX, PDF_MIME_TYPE } from '@sivitas/contract';
import { useTranslation } from 'react-i18next';
import type { LocalFile, PickResult } from '@core/deviceServices';
import { useFormatter } from '@hooks/useFormatter';
import { useServices } from '@hooks/useServices';
import { useConfirmation } from '../overlays/useConfirmation';
import { useMenu, type MenuItem } from '../overlays/useMenu';

/** Called only with a file that is neither empty nor above the size limit. */
type OnPicked = (file: LocalFile) => void;

interface FilePicker {
  /** Offers a PDF file, the photo library and the camera. */
  pickAttachment(onPicked: OnPicked): void;
  /** Offers the photo library and the camera, followed by `extraItems`. */
  pickImage(onPicked: OnPicked, extraItems?: (MenuItem | false)[]): void;
  /** Opens the system's file dialog directly. */
  pickDocument(mimeTypes: readonly string[], onPicked: OnPicked): Promise<void>;
}

export function useFilePicker(): FilePicker {
  const { t } = useTranslation();
  const { pickers, links } = useServices().device;
  const { formatFileSize } = useFormatter();
  const showMenu = useMenu();
  const showConfirmation = useConfirmation();

  function showRejection(title: string, message: string): void {
    showConfirmation({ icon: 'file-alert-outline', tone: 'danger', title, message });
  }

  function acceptResult(result: PickResult, onPicked: OnPicked): void {
    if (result.status === 'cancelled') return;
    if (result.status !== 'picked') {
      showRejection(t('files.unreadableTitle'), t('files.unreadableMessage'));
    } else if (result.file.sizeBytes === 0) {
      showRejection(t('files.unreadableTitle'), t('errors.fields.empty_file'));
    } else if (result.file.sizeBytes > MAX_FILE_SIZE_BYTES) {
      const values = { name: result.file.name, size: formatFileSize(result.file.sizeBytes) };
      showRejection(t('files.tooLargeTitle'), t('files.tooLargeMessage', values));
    } else {
      onPicked(result.file);
    }
  }

  async function pickDocument(mimeTypes: readonly string[], onPicked: OnPicked): Promise<void> {
    acceptResult(await pickers.pickDocument(mimeTypes), onPicked);
  }

  async function pickImageFrom(source: 'library' | 'camera', onPicked: OnPicked): Promise<void> {
    const result = await pickers.pickImage(source, MAX_IMAGE_DIMENSION_PX);
    if (result.status !== 'permissionDenied') {
      acceptResult(result, onPicked);
      return;
    }
    showConfirmation({
      icon: 'shield-lock-outline',
      tone: 'warning',
      title: t(`files.deniedTitle.${source}`),
      message: t(`files.deniedMessage.${source}`),
      action: { label: t('files.openSettings'), worksOffline: true, onConfirm: links.openSettings },
    });
  }

  function createImageItems(onPicked: OnPicked): MenuItem[] {
    return (['library', 'camera'] as const).map(source => ({
      icon: source === 'library' ? 'image-outline' : 'camera-outline',
      label: t(`files.sources.${source}`),
      needsConnection: true,
      onPress: () => pickImageFrom(source, onPicked),
    }));
  }

  return {
    pickDocument,
    pickImage: (onPicked, extraItems = []) =>
      showMenu({
        title: t('files.imageTitle'),
        items: [...createImageItems(onPicked), ...extraItems],
      }),
    pickAttachment: onPicked =>
      showMenu({
        title: t('files.attachTitle'),
        subtitle: t('files.attachmentLimits'),
        items: [
          {
            icon: 'file-document-outline',
            label: t('files.sources.document'),
            needsConnection: true,
            // The file dialog does not resize images, so those come from the other two sources.
            onPress: () => pickDocument([PDF_MIME_TYPE], onPicked),
          },
          ...createImageItems(onPicked),
        ],
      }),
  };
}
