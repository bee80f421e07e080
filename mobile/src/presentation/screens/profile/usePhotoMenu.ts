import { useTranslation } from 'react-i18next';
import type { LocalFile } from '@core/deviceServices';
import { useSession } from '@hooks/auth/useSession';
import { useRemovePhotoMutation, useUploadPhotoMutation } from '@hooks/profile/profileQueries';
import { useConfirmation, useFilePicker, useToast, useTransfer } from '@presentation/components';

/** Returns a function that offers to upload, replace or remove the member's own photo. */
export function usePhotoMenu(): () => void {
  const { t } = useTranslation();
  const { member } = useSession();
  const { pickImage } = useFilePicker();
  const { showSuccess } = useToast();
  const runTransfer = useTransfer();
  const showConfirmation = useConfirmation();
  const uploadPhoto = useUploadPhotoMutation();
  const removePhoto = useRemovePhotoMutation();

  function startUpload(file: LocalFile): void {
    runTransfer({
      direction: 'upload',
      fileName: file.name,
      transferFile: controls => uploadPhoto.mutateAsync({ ...controls, file }),
      onSuccess: () => showSuccess(t('profile.photo.saved')),
    });
  }

  function confirmRemoval(): void {
    showConfirmation({
      icon: 'image-remove-outline',
      tone: 'danger',
      title: t('profile.photo.removeTitle'),
      message: t('profile.photo.removeMessage'),
      action: {
        label: t('common.actions.remove'),
        successMessage: t('profile.photo.removed'),
        onConfirm: () => removePhoto.mutateAsync(),
      },
    });
  }

  return () =>
    pickImage(startUpload, [
      member.photoUrl !== null && {
        icon: 'image-remove-outline',
        label: t('profile.photo.remove'),
        isDestructive: true,
        needsConnection: true,
        onPress: confirmRemoval,
      },
    ]);
}
