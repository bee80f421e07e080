import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TermSelection } from '@hooks/courses/useTermSelection';
import { Dropdown } from '@presentation/components';

export function TermPicker({ termsQuery, term, selectTerm }: TermSelection): ReactNode {
  const { t } = useTranslation();
  if (!termsQuery.data?.length) return null;
  return (
    <Dropdown
      variant="pill"
      label={t('courses.term')}
      choices={termsQuery.data.map(({ id, name }) => ({ value: id, label: name }))}
      value={term?.id}
      onChange={selectTerm}
    />
  );
}
