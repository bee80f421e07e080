import type { Material, SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMaterialsQuery } from '@hooks/materials/materialQueries';
import { useFormatter } from '@hooks/useFormatter';
import { useNow } from '@hooks/useNow';
import {
  FileRow,
  FooterLayout,
  IconButton,
  OnlineButton,
  QueryList,
  useFileDownload,
  useMenu,
} from '@presentation/components';
import { useCourseHue } from '@presentation/theme';
import { useMaterialActions } from './useMaterialActions';

export function MaterialsTab({ section }: { section: SectionDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatter();
  const now = useNow();
  const hue = useCourseHue(section.courseId);
  const materialsQuery = useMaterialsQuery(section.id);
  const { addMaterial, confirmRemoval } = useMaterialActions(section.id);
  const { openFile, saveFile } = useFileDownload();
  const showMenu = useMenu();

  function showOptions(material: Material): void {
    showMenu({
      title: material.title,
      subtitle: material.fileName,
      items: [
        {
          icon: 'tray-arrow-down',
          label: t('files.saveFile'),
          needsConnection: true,
          onPress: () => saveFile(material),
        },
        section.canManage && {
          icon: 'trash-can-outline',
          label: t('materials.remove'),
          isDestructive: true,
          needsConnection: true,
          onPress: () => confirmRemoval(material),
        },
      ],
    });
  }

  return (
    <FooterLayout
      footer={
        section.canManage && (
          <OnlineButton icon="plus" label={t('materials.add')} onPress={addMaterial} />
        )
      }
    >
      <QueryList
        query={materialsQuery}
        items={materialsQuery.data}
        getKey={material => material.id}
        renderItem={material => (
          <FileRow
            file={material}
            title={material.title}
            detail={formatRelativeDay(material.createdAt, now)}
            onPress={() => openFile(material)}
            action={
              <IconButton
                variant="plain"
                icon="dots-horizontal"
                label={t('materials.options', { title: material.title })}
                onPress={() => showOptions(material)}
              />
            }
          />
        )}
        empty={{
          hue,
          icon: 'file-document-multiple-outline',
          title: t('materials.emptyTitle'),
          message: t(section.canManage ? 'materials.emptyLecturer' : 'materials.emptyStudent'),
        }}
      />
    </FooterLayout>
  );
}
