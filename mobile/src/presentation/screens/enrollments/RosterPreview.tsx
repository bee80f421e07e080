import type { Section } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@hooks/auth/useSession';
import { useRosterQuery } from '@hooks/courses/sectionQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  Column,
  MemberRow,
  ProgressBar,
  RowCard,
  Text,
  TitledBlock,
} from '@presentation/components';
import { useCourseHue } from '@presentation/theme';
import { describeSeats } from '../courses/sectionLabels';

const PREVIEW_ROW_COUNT = 5;

export function SeatsSummary({ section }: { section: Section }): ReactNode {
  const { t } = useTranslation();
  const hue = useCourseHue(section.courseId);
  return (
    <Column gap="sm" padding="lg">
      <Text variant="bodyStrong">{describeSeats(t, section)}</Text>
      <ProgressBar hue={hue} fraction={section.enrollmentCount / section.capacity} />
    </Column>
  );
}

export function RosterPreview({ section }: { section: Section }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useSession().member.role === 'admin';
  const enrollments = useRosterQuery(section.id).data ?? [];

  return (
    <TitledBlock
      title={t('enrollments.roster')}
      action={{
        label: t(isAdmin ? 'enrollments.manage' : 'common.actions.seeAll'),
        onPress: () => navigation.navigate('SectionRoster', { sectionId: section.id }),
      }}
    >
      <RowCard>
        <SeatsSummary section={section} />
        {enrollments.slice(0, PREVIEW_ROW_COUNT).map(({ id, student }) => (
          <MemberRow
            key={id}
            member={student}
            onPress={() => navigation.navigate('MemberProfile', { memberId: student.id })}
          />
        ))}
      </RowCard>
    </TitledBlock>
  );
}
