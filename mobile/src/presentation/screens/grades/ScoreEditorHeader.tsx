import type { Gradebook, GradeComponent } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getGradebookTitle } from '@core/gradebook';
import { useIsKeyboardShown } from '@hooks/useIsKeyboardShown';
import { FilterChips, IconButton, ScreenHeader, SearchField } from '@presentation/components';
import { ScoreEditorMenu } from './ScoreEditorMenu';

interface ScoreEditorHeaderProps {
  gradebook: Gradebook;
  component: GradeComponent;
  onSelectComponent(componentId: string): void;
  onSearch(searchText: string): void;
}

/** While the keyboard is shown, the title names the component in place of the hidden chips. */
export function ScoreEditorHeader({
  gradebook,
  component,
  onSelectComponent,
  onSearch,
}: ScoreEditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isKeyboardShown = useIsKeyboardShown();
  const [isSearching, setIsSearching] = useState(false);

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    onSearch('');
  }

  return (
    <ScreenHeader
      title={isKeyboardShown ? component.name : t('grades.editor.title')}
      subtitle={getGradebookTitle(gradebook)}
      actions={
        <>
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            label={t(isSearching ? 'grades.editor.closeSearch' : 'grades.editor.openSearch')}
            onPress={toggleSearch}
          />
          <ScoreEditorMenu gradebook={gradebook} component={component} />
        </>
      }
    >
      {isSearching && (
        <SearchField autoFocus placeholder={t('grades.editor.search')} onSearch={onSearch} />
      )}
      {!isKeyboardShown && (
        <FilterChips
          choices={gradebook.components.map(({ id, name }) => ({ value: id, label: name }))}
          value={component.id}
          onChange={onSelectComponent}
        />
      )}
    </ScreenHeader>
  );
}
