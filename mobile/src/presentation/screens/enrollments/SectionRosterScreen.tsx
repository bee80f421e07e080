import type { Enrollment, Section } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSectionTitle, matchesMemberSearch } from '@core/names';
import type { ScreenProps } from '@core/routes';
import { useSession } from '@hooks/auth/useSession';
import {
  useDropEnrollmentMutation,
  useRosterQuery,
  useSectionQuery,
} from '@hooks/courses/sectionQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  Card,
  IconButton,
  MemberRow,
  OnlineButton,
  QueryFallbackScreen,
  QueryList,
  RefusalScreen,
  Screen,
  ScreenHeader,
  SearchField,
  useConfirmation,
} from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { AddStudentsSheet } from './AddStudentsSheet';
import { SeatsSummary } from './RosterPreview';

interface RosterRowProps {
  enrollment: Enrollment;
  onRemove?(enrollment: Enrollment): void;
}

function RosterRow({ enrollment, onRemove }: RosterRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { student } = enrollment;
  return (
    <MemberRow
      member={student}
      subtitle={joinDetails(
        student.memberNumber,
        student.active ? student.unit : t('common.formerMember'),
      )}
      onPress={() => navigation.navigate('MemberProfile', { memberId: student.id })}
      action={
        onRemove && (
          <IconButton
            variant="plain"
            icon="account-minus-outline"
            label={t('enrollments.removeNamed', { name: student.fullName })}
            onPress={() => onRemove(enrollment)}
          />
        )
      }
    />
  );
}

function SectionRoster({ section }: { section: Section }): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useSession().member.role === 'admin';
  const rosterQuery = useRosterQuery(section.id);
  const dropEnrollment = useDropEnrollmentMutation();
  const showConfirmation = useConfirmation();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);

  function confirmRemoval({ id, student }: Enrollment): void {
    showConfirmation({
      icon: 'account-minus-outline',
      tone: 'danger',
      title: t('enrollments.removeTitle', { name: student.fullName }),
      message: t('enrollments.removeMessage'),
      action: {
        label: t('enrollments.remove'),
        successMessage: t('enrollments.removed'),
        onConfirm: () => dropEnrollment.mutateAsync(id),
      },
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('enrollments.roster')} subtitle={getSectionTitle(section)}>
          <SearchField placeholder={t('enrollments.rosterSearch')} onSearch={setSearchText} />
        </ScreenHeader>
      }
      footer={
        isAdmin && (
          <OnlineButton
            icon="account-plus-outline"
            label={t('enrollments.addStudents')}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <QueryList
        query={rosterQuery}
        items={rosterQuery.data?.filter(({ student }) => matchesMemberSearch(student, searchText))}
        getKey={enrollment => enrollment.id}
        searchText={searchText}
        header={
          !searchText && (
            <Card padding="none">
              <SeatsSummary section={section} />
            </Card>
          )
        }
        renderItem={enrollment => (
          <RosterRow enrollment={enrollment} onRemove={isAdmin ? confirmRemoval : undefined} />
        )}
        empty={{
          icon: 'account-multiple-outline',
          title: t('enrollments.emptyRosterTitle'),
          message: t(
            isAdmin ? 'enrollments.emptyRosterForAdmin' : 'enrollments.emptyRosterForLecturer',
          ),
        }}
      />
      {isAdding && <AddStudentsSheet section={section} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

export function SectionRosterScreen({ route }: ScreenProps<'SectionRoster'>): ReactNode {
  const { t } = useTranslation();
  const sectionQuery = useSectionQuery(route.params.sectionId);
  const section = sectionQuery.data;
  if (!section)
    return (
      <QueryFallbackScreen title={t('enrollments.roster')} query={sectionQuery} skeleton="rows" />
    );
  return section.canManage ? (
    <SectionRoster section={section} />
  ) : (
    <RefusalScreen code="forbidden" />
  );
}
