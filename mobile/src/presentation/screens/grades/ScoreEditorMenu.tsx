import type { Gradebook, GradeComponent } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveScoreDrafts, useUnsavedScores } from '@hooks/grades/useScoreDrafts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { MenuButton, useConfirmation, useMenu } from '@presentation/components';
import { CopyScoresSheet } from './CopyScoresSheet';

interface ScoreEditorMenuProps {
  gradebook: Gradebook;
  component: GradeComponent;
}

export function ScoreEditorMenu({ gradebook, component }: ScoreEditorMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showMenu = useMenu();
  const showConfirmation = useConfirmation();
  const removeDrafts = useRemoveScoreDrafts(gradebook);
  const unsavedCount = useUnsavedScores(gradebook).length;
  const [isCopying, setIsCopying] = useState(false);

  function confirmDiscard(): void {
    showConfirmation({
      icon: 'pencil-off-outline',
      tone: 'danger',
      title: t('grades.editor.discardTitle', { count: unsavedCount }),
      message: t('grades.editor.discardMessage'),
      action: {
        label: t('common.actions.discard'),
        worksOffline: true,
        onConfirm: () => removeDrafts(draft => draft.isUnsaved),
      },
    });
  }

  function openMenu(): void {
    showMenu({
      title: t('grades.editor.title'),
      items: [
        {
          icon: 'content-copy',
          label: t('grades.copy.action'),
          description: t('grades.copy.description', { component: component.name }),
          needsConnection: true,
          onPress: () => setIsCopying(true),
        },
        {
          icon: 'chart-bar',
          label: t('grades.preview.title'),
          description: t('grades.preview.description'),
          onPress: () => navigation.navigate('GradePreview', { sectionId: gradebook.sectionId }),
        },
        unsavedCount > 0 && {
          icon: 'pencil-off-outline',
          label: t('grades.editor.discard'),
          isDestructive: true,
          onPress: confirmDiscard,
        },
      ],
    });
  }

  return (
    <>
      <MenuButton onPress={openMenu} />
      {isCopying && (
        <CopyScoresSheet
          gradebook={gradebook}
          component={component}
          onClose={() => setIsCopying(false)}
        />
      )}
    </>
  );
}
