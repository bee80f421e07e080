import type { Term } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { useActivateTermMutation, useTermsQuery } from '@hooks/terms/termQueries';
import {
  OnlineButton,
  QueryList,
  Screen,
  ScreenHeader,
  useConfirmation,
  useMenu,
} from '@presentation/components';
import { TermRow } from './TermRow';

export function TermsScreen({ navigation }: ScreenProps<'Terms'>): ReactNode {
  const { t } = useTranslation();
  const termsQuery = useTermsQuery();
  const activateTerm = useActivateTermMutation();
  const showMenu = useMenu();
  const showConfirmation = useConfirmation();

  function confirmActivation({ id, name }: Term): void {
    showConfirmation({
      icon: 'calendar-check-outline',
      title: t('terms.activateTitle', { name }),
      message: t('terms.activateMessage'),
      action: {
        label: t('terms.activate'),
        successMessage: t('terms.activated', { name }),
        onConfirm: () => activateTerm.mutateAsync(id),
      },
    });
  }

  function openTerm(term: Term): void {
    const editTerm = (): void => navigation.navigate('TermForm', { termId: term.id });
    if (term.isActive) {
      editTerm();
      return;
    }
    showMenu({
      title: term.name,
      items: [
        {
          icon: 'calendar-check-outline',
          label: t('terms.activate'),
          needsConnection: true,
          onPress: () => confirmActivation(term),
        },
        {
          icon: 'pencil-outline',
          label: t('terms.editTitle'),
          needsConnection: true,
          onPress: editTerm,
        },
      ],
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('terms.title')} />}
      footer={
        <OnlineButton
          icon="plus"
          label={t('terms.newTitle')}
          onPress={() => navigation.navigate('TermForm', {})}
        />
      }
    >
      <QueryList
        query={termsQuery}
        items={termsQuery.data}
        getKey={term => term.id}
        renderItem={term => <TermRow term={term} onPress={() => openTerm(term)} />}
        empty={{
          icon: 'calendar-range-outline',
          title: t('terms.emptyTitle'),
          message: t('terms.emptyMessage'),
        }}
      />
    </Screen>
  );
}
