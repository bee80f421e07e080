import type { GroupDetail, GroupFile } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '@core/deviceServices';
import { useSession } from '@hooks/auth/useSession';
import {
  useDeleteGroupFileMutation,
  useGroupFilesQuery,
  useUploadGroupFileMutation,
} from '@hooks/groups/groupQueries';
import { useFormatter } from '@hooks/useFormatter';
import { useNow } from '@hooks/useNow';
import {
  FileRow,
  FooterLayout,
  IconButton,
  OnlineButton,
  QueryList,
  Text,
  useConfirmation,
  useFileDownload,
  useFilePicker,
  useMenu,
  useToast,
  useTransfer,
} from '@presentation/components';

export function GroupFilesTab({ group }: { group: GroupDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatter();
  const now = useNow();
  const { member } = useSession();
  const filesQuery = useGroupFilesQuery(group.id);
  const uploadFile = useUploadGroupFileMutation();
  const deleteFile = useDeleteGroupFileMutation();
  const { pickAttachment } = useFilePicker();
  const { openFile, saveFile } = useFileDownload();
  const runTransfer = useTransfer();
  const showMenu = useMenu();
  const showConfirmation = useConfirmation();
  const { showSuccess } = useToast();

  function shareFile(file: LocalFile): void {
    const upload = { id: createUuid(), groupId: group.id, file };
    runTransfer({
      direction: 'upload',
      fileName: file.name,
      transferFile: controls => uploadFile.mutateAsync({ ...upload, ...controls }),
      onSuccess: () => showSuccess(t('groups.fileShared')),
    });
  }

  function confirmDeletion({ id, fileName }: GroupFile): void {
    showConfirmation({
      icon: 'file-remove-outline',
      tone: 'danger',
      title: t('groups.deleteTitle', { name: fileName }),
      message: t('groups.deleteFileMessage'),
      action: {
        label: t('groups.deleteFile'),
        successMessage: t('groups.fileDeleted'),
        onConfirm: () => deleteFile.mutateAsync(id),
      },
    });
  }

  function openFileMenu(file: GroupFile): void {
    const canDelete = group.canManage || file.uploadedBy === member.id;
    showMenu({
      title: file.fileName,
      items: [
        {
          icon: 'tray-arrow-down',
          label: t('files.saveFile'),
          needsConnection: true,
          onPress: () => saveFile(file),
        },
        canDelete && {
          icon: 'trash-can-outline',
          label: t('groups.deleteFile'),
          isDestructive: true,
          needsConnection: true,
          onPress: () => confirmDeletion(file),
        },
      ],
    });
  }

  return (
    <FooterLayout
      footer={
        <OnlineButton
          icon="paperclip"
          label={t('groups.shareFile')}
          onPress={() => pickAttachment(shareFile)}
        />
      }
    >
      <QueryList
        query={filesQuery}
        items={filesQuery.data}
        getKey={file => file.id}
        renderItem={file => (
          <FileRow
            file={file}
            detail={formatRelativeDay(file.createdAt, now)}
            onPress={() => openFile(file)}
            action={
              <IconButton
                variant="plain"
                icon="dots-horizontal"
                label={t('groups.optionsFor', { name: file.fileName })}
                onPress={() => openFileMenu(file)}
              />
            }
          >
            <Text variant="secondary" numberOfLines={1}>
              {file.uploaderName}
            </Text>
          </FileRow>
        )}
        empty={{
          icon: 'folder-open-outline',
          title: t('groups.noFilesTitle'),
          message: t('groups.noFilesMessage'),
        }}
      />
    </FooterLayout>
  );
}
