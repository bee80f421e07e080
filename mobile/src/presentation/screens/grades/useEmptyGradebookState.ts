import type { Gradebook } from '@sivitas/contract';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@hooks/useAppNavigation';
import type { StateViewProps } from '@presentation/components';

/** Says why a list of the gradebook's students has no rows: no components, or no students. */
export function useEmptyGradebookState({ sectionId, components }: Gradebook): StateViewProps {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (components.length > 0) {
    return {
      icon: 'account-group-outline',
      title: t('grades.noStudentsTitle'),
      message: t('grades.noStudentsMessage'),
    };
  }
  return {
    icon: 'scale-balance',
    title: t('grades.noComponentsTitle'),
    message: t('grades.noComponentsMessage'),
    action: {
      label: t('grades.setUpComponents'),
      onPress: () => navigation.navigate('GradeComponents', { sectionId }),
    },
  };
}
