import {
  sectionContentCountsSchema,
  type Section,
  type SectionContentCounts,
} from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@core/apiError';
import { getSectionTitle } from '@core/names';
import { useDeleteSectionMutation } from '@hooks/courses/sectionQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  Icon,
  ListRow,
  RowCard,
  useConfirmation,
  useMenu,
  useToast,
  type IconName,
} from '@presentation/components';
import { describeSeats } from '../courses/sectionLabels';

const CONTENT_ROWS: { field: keyof SectionContentCounts; icon: IconName }[] = [
  { field: 'submissionCount', icon: 'file-upload-outline' },
  { field: 'markCount', icon: 'calendar-check-outline' },
  { field: 'postCount', icon: 'forum-outline' },
];

function ContentCounts({ counts }: { counts: SectionContentCounts }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowCard>
      {CONTENT_ROWS.filter(({ field }) => counts[field] > 0).map(({ field, icon }) => (
        <ListRow
          key={field}
          leading={<Icon name={icon} />}
          title={t(`catalog.section.${field}`, { count: counts[field] })}
        />
      ))}
    </RowCard>
  );
}

/** Asks once, and again with the counts if the server reports that the section holds content. */
function useSectionDeletion(onDeleted?: () => void): (section: Section) => void {
  const { t } = useTranslation();
  const deleteSection = useDeleteSectionMutation();
  const showConfirmation = useConfirmation();
  const { showSuccess } = useToast();

  async function requestDeletion(section: Section, confirm: boolean): Promise<void> {
    try {
      await deleteSection.mutateAsync({ sectionId: section.id, confirm });
      showSuccess(t('catalog.section.deleted'));
      onDeleted?.();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === 'section_has_grades') return explainRefusal();
      if (error.code !== 'confirmation_required') throw error;
      confirmDeletion(section, sectionContentCountsSchema.parse(error.details));
    }
  }

  function explainRefusal(): void {
    showConfirmation({
      icon: 'delete-off-outline',
      tone: 'warning',
      title: t('catalog.section.hasGradesTitle'),
      message: t('errors.codes.section_has_grades'),
    });
  }

  function confirmDeletion(section: Section, counts?: SectionContentCounts): void {
    showConfirmation({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('catalog.deleteTitle', { name: getSectionTitle(section) }),
      message: t(counts ? 'catalog.section.deleteContentMessage' : 'catalog.section.deleteMessage'),
      details: counts && <ContentCounts counts={counts} />,
      action: {
        label: t(counts ? 'catalog.section.deleteContent' : 'catalog.section.delete'),
        onConfirm: () => requestDeletion(section, counts !== undefined),
      },
    });
  }

  return confirmDeletion;
}

/** Returns a function that shows an admin's actions for a section. */
export function useSectionMenu(onDeleted?: () => void): (section: Section) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showMenu = useMenu();
  const confirmDeletion = useSectionDeletion(onDeleted);

  return section =>
    showMenu({
      title: getSectionTitle(section),
      items: [
        {
          icon: 'pencil-outline',
          label: t('catalog.section.editTitle'),
          description: t('catalog.section.editDescription'),
          needsConnection: true,
          onPress: () => navigation.navigate('SectionForm', { sectionId: section.id }),
        },
        {
          icon: 'account-multiple-plus-outline',
          label: t('enrollments.title'),
          description: describeSeats(t, section),
          onPress: () => navigation.navigate('SectionRoster', { sectionId: section.id }),
        },
        {
          icon: 'trash-can-outline',
          label: t('catalog.section.delete'),
          isDestructive: true,
          needsConnection: true,
          onPress: () => confirmDeletion(section),
        },
      ],
    });
}
